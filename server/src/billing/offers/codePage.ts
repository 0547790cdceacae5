import { MAX_TYPED_CODE_LENGTH, type Store } from '@preflight/core/api';
import {
  checkRedemption,
  codeLink,
  offerName,
  offerTerms,
  STORE_NAMES,
  storeRedeemLink,
  tooManyTries,
  unknownCode,
  type RefusedRedemption,
} from '@preflight/core/offers';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { addressOf, countGuesses, holdLimits } from '../../accounts/tries';
import { inTransaction, type ServerContext } from '../../context';
import type { App } from '../../http';
import { acceptForms, markup, PRIVATE, sendPage, warning, type Markup } from '../../http/page';
import { linkSettings, registerAppLinks, type LinkSettings } from './appLinks';
import { addressLimit, lookUp } from './lookup';
import { givenStoreCode, spareStoreCode, takeStoreCode } from './storeCodes';

type PageRequest = FastifyRequest<{ Params: { '*': string } }>;

const STATUS: Record<string, number> = { unknown: 404, too_many_tries: 429 };

const storeOfPhone = (agent = ''): Store | undefined =>
  /Android/.test(agent) ? 'play' : /iPhone|iPad|iPod/.test(agent) ? 'app_store' : undefined;

/** The offer in a page's address. Its wrong codes count as guesses. */
async function offerAt({ db: trx, clock, testBilling }: ServerContext, request: PageRequest) {
  const text = request.params['*'].slice(0, MAX_TYPED_CODE_LENGTH);
  const { offer, unknown } = await lookUp(trx, text, testBilling);
  const limits = [addressLimit(addressOf(request))];
  const wait = await holdLimits(trx, limits, clock());
  if (wait > 0) return tooManyTries(wait);
  await countGuesses(trx, limits, unknown, clock());
  return offer ?? unknownCode();
}

/** Only a POST spends anything, since messaging apps fetch links. `context.db` is a transaction. */
async function visit(context: ServerContext, request: PageRequest, appleId?: string) {
  const offer = await offerAt(context, request);
  if ('reason' in offer) return offer;
  const store = storeOfPhone(request.headers['user-agent']) ?? offer.store ?? undefined;
  const exchanges = store === 'app_store' && !offer.store;
  const given = exchanges && !offer.withdrawn && (await givenStoreCode(context.db, offer));
  const who = { newSubscriber: true, signedIn: false, store };
  const refused = !given && checkRedemption(offer, who, context.clock());
  if (refused) return refused;

  // A shared code is exchanged only in the app, which can tell one person from another.
  const handsOver = store === 'app_store' && !!appleId && (offer.maxUses === 1 || !exchanges);
  const isTapped = handsOver && request.method === 'POST';
  const exchange = () =>
    isTapped ? takeStoreCode(context, offer) : spareStoreCode(context.db, offer);
  const storeCode = exchanges ? given || (await exchange()) : offer.printed.replaceAll('-', '');
  return { offer, store, storeCode, handsOver, isTapped };
}

type Visit = Exclude<Awaited<ReturnType<typeof visit>>, RefusedRedemption>;

function installLink(store: Store, { STORE_APP_ID, APP_STORE_APPLE_ID }: LinkSettings): Markup {
  if (store === 'app_store' && !APP_STORE_APPLE_ID)
    return markup`<p>On an iPhone, search the App Store for Preflight.</p>`;
  const address =
    store === 'play'
      ? `https://play.google.com/store/apps/details?id=${STORE_APP_ID}`
      : `https://apps.apple.com/app/id${APP_STORE_APPLE_ID}`;
  return markup`<a class="filled" href="${address}">Get it on ${STORE_NAMES[store]}</a>`;
}

function nextSteps({ offer, store, storeCode, handsOver }: Visit, settings: LinkSettings): Markup {
  if (typeof storeCode === 'object') return warning(storeCode.message);
  if (handsOver) {
    return markup`<form method="post"><button class="filled">Redeem in the App Store</button></form>
      <small>The App Store installs Preflight, and shows the price that follows. From then on, this
        code works only on an iPhone.</small>`;
  }
  const stores: Store[] = store ? [store] : ['app_store', 'play'];
  const isOurs = store === 'play' && !offer.store;
  return markup`${stores.map((one) => installLink(one, settings))}
    <small>Install Preflight, then open this link again, or paste the code on the last step of
      setup. ${isOurs && 'Nothing is charged, now or later.'}</small>`;
}

/** `/r/CODE`, which a phone with the app installed opens there instead. */
export async function registerCodePage(app: App, context: ServerContext): Promise<void> {
  const settings = linkSettings(context.env);
  const appleId = settings.APP_STORE_APPLE_ID;
  registerAppLinks(app, settings);
  acceptForms(app);

  async function handler(request: PageRequest, reply: FastifyReply) {
    const found = await inTransaction(context, (inside) => visit(inside, request, appleId));
    if ('reason' in found) {
      reply.code(STATUS[found.reason] ?? 200);
      return sendPage(reply, 'This code cannot be used', warning(found.message));
    }
    const { offer, storeCode, isTapped } = found;
    if (isTapped && typeof storeCode === 'string')
      return reply.headers(PRIVATE).redirect(storeRedeemLink('app_store', storeCode, appleId), 303);
    // Test billing is on only where the preview is served.
    const inApp = context.testBilling ? `/?code=${offer.printed}` : codeLink(offer.printed);
    const content = markup`${offer.title && markup`<h2>${offer.title}</h2>`}
      <p>Route briefings, minimums alerts, the kneeboard and more.
        <small>${offerTerms(offer)}</small></p>
      <code>${offer.printed}</code><button id="copy">Copy the code</button>
      ${nextSteps(found, settings)}
      <a class="link" href="${inApp}">I have the app: open it</a>`;
    return sendPage(reply, offerName(offer.benefit), content);
  }

  app.route({ method: ['GET', 'POST'], url: '/r/*', schema: { hide: true }, handler });
}
