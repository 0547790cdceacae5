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
import type { ServerContext } from '../../context';
import type { App } from '../../http';
import { acceptForms, markup, PRIVATE, sendPage, warning, type Markup } from '../../http/page';
import { linkSettings, registerAppLinks, type LinkSettings } from './appLinks';
import { addressLimit, lookUp, type Offer } from './lookup';
import { givenStoreCode, spareStoreCode, takeStoreCode } from './storeCodes';

type PageRequest = FastifyRequest<{ Params: { '*': string } }>;

/** What a visitor can do with a good code. */
interface Visit {
  offer: Offer;
  /** The store of the visitor's phone, if it is known. */
  store?: Store;
  /** On an iPhone, for a code of ours: its App Store code, or why it has none. */
  storeCode?: string | RefusedRedemption;
}

const STATUS: Record<string, number> = { unknown: 404, too_many_tries: 429 };

const storeOfPhone = (agent = ''): Store | undefined =>
  /Android/.test(agent) ? 'play' : /iPhone|iPad|iPod/.test(agent) ? 'app_store' : undefined;

/** Only a POST spends anything, since messaging apps fetch links. `context.db` is a transaction. */
async function visit(
  context: ServerContext,
  request: PageRequest
): Promise<Visit | RefusedRedemption> {
  const { db: trx, clock, testBilling } = context;
  const text = request.params['*'].slice(0, MAX_TYPED_CODE_LENGTH);
  const { offer, unknown } = await lookUp(trx, text, testBilling);
  const limits = [addressLimit(addressOf(request))];
  const wait = await holdLimits(trx, limits, clock());
  if (wait > 0) return tooManyTries(wait);
  await countGuesses(trx, limits, unknown, clock());
  if (!offer) return unknownCode();

  const store = storeOfPhone(request.headers['user-agent']) ?? offer.store ?? undefined;
  const exchanges = store === 'app_store' && !offer.store;
  const given = exchanges && !offer.withdrawn && (await givenStoreCode(trx, offer));
  if (given) return { offer, store, storeCode: given };
  const refused = checkRedemption(offer, { newSubscriber: true, signedIn: false, store }, clock());
  if (refused || !exchanges) return refused ?? { offer, store };
  const takes = request.method === 'POST' && offer.maxUses === 1;
  const storeCode = await (takes ? takeStoreCode(context, offer) : spareStoreCode(trx, offer));
  return { offer, store, storeCode };
}

function installLink(store: Store, { STORE_APP_ID, APP_STORE_APPLE_ID }: LinkSettings): Markup {
  if (store === 'app_store' && !APP_STORE_APPLE_ID)
    return markup`<p>On an iPhone, search the App Store for Preflight.</p>`;
  const address =
    store === 'play'
      ? `https://play.google.com/store/apps/details?id=${STORE_APP_ID}`
      : `https://apps.apple.com/app/id${APP_STORE_APPLE_ID}`;
  return markup`<a class="filled" href="${address}">Get it on ${STORE_NAMES[store]}</a>`;
}

/** A shared code is exchanged only in the app, which can tell one person from another. */
const redeemsInStore = ({ offer, store }: Visit, { APP_STORE_APPLE_ID }: LinkSettings) =>
  store === 'app_store' && APP_STORE_APPLE_ID && (offer.maxUses === 1 || offer.store);

function nextSteps(visit: Visit, settings: LinkSettings): Markup {
  const { offer, store, storeCode } = visit;
  if (typeof storeCode === 'object') return warning(storeCode.message);
  if (redeemsInStore(visit, settings)) {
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
  registerAppLinks(app, settings);
  acceptForms(app);

  async function handler(request: PageRequest, reply: FastifyReply) {
    const found = await context.db
      .transaction()
      .execute((db) => visit({ ...context, db }, request));
    if ('reason' in found) {
      reply.code(STATUS[found.reason] ?? 200);
      return sendPage(reply, 'This code cannot be used', warning(found.message));
    }
    const { offer, storeCode = offer.printed.replaceAll('-', '') } = found;
    if (
      request.method === 'POST' &&
      redeemsInStore(found, settings) &&
      typeof storeCode === 'string'
    ) {
      const link = storeRedeemLink('app_store', storeCode, settings.APP_STORE_APPLE_ID);
      return reply.headers(PRIVATE).redirect(link, 303);
    }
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
