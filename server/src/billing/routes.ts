import {
  entitlementSchema,
  localPurchaseSchema,
  redeemReplySchema,
  redeemRequestSchema,
  storePurchaseSchema,
  type LocalPurchase,
} from '@preflight/core/api';
import { PLAN_BENEFITS } from '@preflight/core/offers';
import { MINUTE } from '@preflight/core/time';
import { requireCaller, type Caller } from '../accounts/sessions';
import { addressOf } from '../accounts/tries';
import type { ServerContext } from '../context';
import { HttpError, security, type App } from '../http';
import { addTime, readEntitlement } from './entitlements';
import { withHolding } from './holdings';
import { registerCodePage } from './offers/codePage';
import { redeem } from './offers/redeem';
import { addTestCodes } from './offers/testCodes';
import { connectStores } from './stores';
import { claimPurchase, recheckDue } from './subscriptions';

const response = { 200: entitlementSchema };

function purchaseLocally(context: ServerContext, caller: Caller, purchase: LocalPurchase) {
  const { planId, timeZone } = purchase;
  if (!context.testBilling) {
    throw new HttpError(403, 'no_test_billing', 'This server does not take test purchases.');
  }
  return withHolding(context, caller.ownerId, async (inside, held) => {
    const newSubscribersOnly = planId === 'trial';
    if (newSubscribersOnly && !held.newSubscriber) {
      throw new HttpError(409, 'not_eligible', 'The trial is for new subscribers only.');
    }
    const gift = { benefit: PLAN_BENEFITS[planId], timeZone, isTest: true, newSubscribersOnly };
    await addTime(inside, caller, held, gift);
    return readEntitlement(inside, caller);
  });
}

export async function registerBilling(app: App, context: ServerContext): Promise<void> {
  await connectStores(context);
  if (context.testBilling) await addTestCodes(context.db);
  await app.register((scope: App) => registerCodePage(scope, context));

  app.get('/billing/entitlement', { schema: { security, response } }, async (request) => {
    const caller = await requireCaller(context, request);
    await recheckDue(context, caller.ownerId, caller.installId);
    return readEntitlement(context, caller);
  });

  app.post(
    '/offers/redeem',
    { schema: { security, body: redeemRequestSchema, response: { 200: redeemReplySchema } } },
    async (request) => {
      const caller = await requireCaller(context, request);
      return redeem(context, { ...request.body, caller, address: addressOf(request) });
    }
  );

  app.post(
    '/billing/local-purchase',
    { schema: { security, body: localPurchaseSchema, response } },
    async (request) => purchaseLocally(context, await requireCaller(context, request), request.body)
  );

  app.post(
    '/billing/store-purchase',
    {
      schema: { security, body: storePurchaseSchema, response },
      // Each call spends some of the stores' own quotas.
      config: { rateLimit: { max: 120, timeWindow: MINUTE } },
    },
    async (request) => {
      const caller = await requireCaller(context, request);
      await claimPurchase(context, caller, request.body);
      return readEntitlement(context, caller);
    }
  );
}
