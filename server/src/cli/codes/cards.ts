import { offerName, offerTerms } from '@preflight/core/offers';
import QRCode from 'qrcode';
import { findCampaign } from '../../billing/offers/campaigns';
import { termsOf } from '../../billing/offers/lookup';
import { exportCodes } from '../../billing/offers/reports';
import type { Database } from '../../db';
import { htmlDocument, markup, type Markup } from '../../http/page';

const MOST_CARDS = 10_000;

/** Ten cards of 3.5 by 2 inches fit U.S. Letter and A4. One with a very long label grows. */
const STYLE = markup`
@page { margin: .4in }
* { box-sizing: border-box; margin: 0; overflow-wrap: anywhere }
body { display: grid; grid-template-columns: 3.5in 3.5in; justify-content: center;
  font: 9pt/1.3 Roboto, system-ui, sans-serif }
article { display: grid; grid-template-columns: 1fr 1.15in; align-content: space-between; gap: 4pt;
  min-height: 2in; padding: .14in; border: .5pt dashed #767B89; break-inside: avoid }
h1 { color: #303193; font-size: 13pt; line-height: 1.15; margin: 3pt 0 }
code { grid-column: span 2; font: 700 15pt ui-monospace, monospace }
small { display: block; color: #434752; font: 7.5pt Roboto, system-ui, sans-serif }`;

/** A card for each code that can still be used, in the order of their labels. */
export async function cardSheet(db: Database, typedName: string, origin?: string): Promise<string> {
  if (!origin) throw new Error("Set PUBLIC_URL to the server's address, which the cards link to.");
  const offer = termsOf(await findCampaign(db, typedName));
  const codes = [];
  for await (const page of exportCodes(db, typedName, origin))
    codes.push(...page.filter(({ uses, cap, withdrawn }) => !withdrawn && uses !== cap));
  if (codes.length === 0 || (offer.endsAt ?? Infinity) <= Date.now())
    throw new Error(`"${offer.campaign}" has no code that can still be used.`);
  if (codes.length > MOST_CARDS) throw new Error('A sheet holds up to 10,000 cards. Use "export".');

  codes.sort((a, b) => (a.label ?? '').localeCompare(b.label ?? ''));
  const cards: Markup[] = [];
  for (const { label, code, link } of codes) {
    cards.push(markup`<article>
  <div><b>${label}</b><h1>${offerName(offer.benefit)}</h1>
    <p>${offer.title}</p><small>${offerTerms(offer)}</small></div>
  ${{ html: await QRCode.toString(link, { type: 'svg' }) }}
  <code>${code}<small>${link}</small></code>
</article>`);
  }
  return htmlDocument(`Cards for ${offer.title ?? offer.campaign}`, STYLE, markup`${cards}`);
}
