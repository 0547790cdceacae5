import {
  accountIdsSchema,
  entitlementSchema,
  installReplySchema,
  passwordCheckSchema,
  recoveryCodeReplySchema,
  recoverySchema,
  signedInReplySchema,
  signInSchema,
  signUpSchema,
} from '@preflight/core/api';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { security, type App } from '../http';
import {
  accountByPassword,
  accountByRecoveryCode,
  refuseDuring,
  wrongCredentials,
} from './credentials';
import { registerDeletionPage } from './deletionPage';
import {
  deleteAccount,
  emailTaken,
  goneAccounts,
  replaceRecoveryCode,
  resetPassword,
  signIn,
  signUp,
  takeInstallPro,
} from './lifecycle';
import {
  callerOf,
  closeSession,
  createOwner,
  findCaller,
  openSession,
  requireAccount,
  requireCaller,
  SIGN_UP,
  unansweredEntry,
} from './sessions';
import { addressOf, countTry, forgetOldTries, TRY_WINDOW_MS, tryLimit } from './tries';

const MOST_SIGN_UPS_PER_ADDRESS = 100;
const response = { 200: signedInReplySchema };

export async function registerAccounts(app: App, context: ServerContext): Promise<void> {
  const { db, clock, log } = context;

  const sweep = () =>
    forgetOldTries(db, clock()).catch(() => log.warn('Old tries were not swept.'));
  const sweeper = setInterval(sweep, TRY_WINDOW_MS).unref();
  app.addHook('onClose', async () => clearInterval(sweeper));

  // Some of these calls take no body, and many clients label even an empty one as JSON.
  app.addHook('onRequest', async ({ headers }) => {
    const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
    if (isEmpty) delete headers['content-type'];
  });

  await app.register((scope: App) => registerDeletionPage(scope, context));

  async function confirmedCaller(request: FastifyRequest, password: string) {
    const caller = await requireAccount(context, request);
    const { email } = await db
      .selectFrom('accounts')
      .select('email')
      .where('id', '=', caller.accountId)
      .executeTakeFirstOrThrow();
    const ifWrong = wrongCredentials('That is not your password.');
    await accountByPassword(context, request, { email, password }, ifWrong);
    return caller;
  }

  app.post('/auth/anonymous', { schema: { response: { 200: installReplySchema } } }, async () => ({
    token: await openSession(db, callerOf(await createOwner(db, clock()), null)),
    demo: context.demo,
  }));

  app.post('/auth/sign-up', { schema: { body: signUpSchema, response } }, async (request) => {
    const { email, movePro } = request.body;
    const from = await findCaller(db, request);
    if ((await unansweredEntry(db, email, from)) === SIGN_UP) {
      // The first reply was lost, and the only copy of its recovery code with it.
      const account = await accountByPassword(context, request, request.body, emailTaken());
      const { recoveryCode } = await replaceRecoveryCode(context, account.id);
      const entry = { account, from, takesPro: movePro, openedBy: SIGN_UP };
      return { ...(await signIn(context, entry)), recoveryCode };
    }
    const limit = tryLimit('sign-up', addressOf(request), MOST_SIGN_UPS_PER_ADDRESS);
    refuseDuring(await countTry(db, [limit], clock()), 'new accounts');
    return signUp(context, request.body, from);
  });

  app.post('/auth/sign-in', { schema: { body: signInSchema, response } }, async (request) => {
    const account = await accountByPassword(context, request, request.body);
    const from = await findCaller(db, request);
    return signIn(context, { account, from, takesPro: request.body.movePro });
  });

  app.post('/auth/recover', { schema: { body: recoverySchema, response } }, async (request) => {
    const from = await findCaller(db, request);
    const spentHash = await unansweredEntry(db, request.body.email, from);
    const account = await accountByRecoveryCode(context, request, request.body, spentHash);
    return resetPassword(context, account, request.body, from);
  });

  app.post(
    '/auth/move-pro',
    { schema: { security, response: { 200: entitlementSchema } } },
    async (request) => takeInstallPro(context, await requireAccount(context, request))
  );

  app.post(
    '/auth/gone',
    { schema: { security, body: accountIdsSchema, response: { 200: accountIdsSchema } } },
    async (request) => {
      await requireCaller(context, request);
      return { ids: await goneAccounts(context, request.body.ids) };
    }
  );

  app.post('/auth/sign-out', { schema: { security } }, async (request) => {
    await closeSession(db, request);
    return {};
  });

  app.post(
    '/auth/recovery-code',
    { schema: { security, body: passwordCheckSchema, response: { 200: recoveryCodeReplySchema } } },
    async (request) => {
      const { accountId } = await confirmedCaller(request, request.body.password);
      return replaceRecoveryCode(context, accountId);
    }
  );

  app.post(
    '/auth/delete-account',
    { schema: { security, body: passwordCheckSchema } },
    async (request) => {
      const { accountId, installId } = await confirmedCaller(request, request.body.password);
      await deleteAccount(context, accountId, installId);
      return {};
    }
  );
}
