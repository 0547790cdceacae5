import { HISTORY_LIMITS } from '@preflight/core/api';
import { DAY } from '@preflight/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createPostgresDatabase, hasPostgres, startStack } from '../support';
import { PASSWORD, proToken, signIn, signUp } from '../support/callers';
import { copiesOf, historyOf, savedBriefing } from '../support/history';

const idsOf = (items) => items.map(({ id }) => id);

describe.each(hasPostgres() ? ['PGlite', 'PostgreSQL'] : ['PGlite'])('on %s', (engine) => {
  let stack, database, briefing;
  let ahead = 0;
  beforeAll(async () => {
    database = engine === 'PostgreSQL' ? await createPostgresDatabase() : undefined;
    stack = await startStack({
      clock: () => Date.now() + ahead,
      env: { DATABASE_URL: database?.url },
    });
    briefing = await savedBriefing(stack);
  });
  afterAll(async () => {
    await stack.close();
    await database?.drop();
  });

  async function pilot() {
    const session = await signUp(stack, await proToken(stack));
    return { ...session, ...historyOf(stack, session) };
  }
  const setTotals = ({ account }, totals) =>
    stack.context.db
      .updateTable('histories')
      .set(totals)
      .where('account_id', '=', account.id)
      .execute();

  test('a phone still hears of new briefings after the database is restored from a backup', async () => {
    const phone = await pilot();
    await phone.upload(copiesOf(briefing, 3));
    const { revision } = (await phone.changes()).body;
    await stack.context.db
      .deleteFrom('histories')
      .where('account_id', '=', phone.account.id)
      .execute();
    ahead += 60_000;
    const later = copiesOf(briefing, 1);
    await phone.upload(later);
    expect(idsOf((await phone.changes(revision)).body.saved)).toEqual(idsOf(later));
  });

  test('another phone gets a briefing whole, once, however often it was sent', async () => {
    const phone = await pilot();
    const sent = {
      ...briefing,
      aiText: 'Nul \u0000, half \ud83d, <b>ünïcode</b>',
      addedLater: [1],
    };
    await Promise.all([phone.upload([sent, sent]), phone.upload([sent])]);
    await phone.upload([{ ...sent, goNoGo: 'NO_GO' }]);

    const tablet = historyOf(stack, await signIn(stack, phone.account.email));
    const { body: changes } = await tablet.changes();
    expect(changes).toMatchObject({
      saved: [{ id: sent.id }],
      deleted: [],
      more: false,
    });
    expect((await tablet.download([sent.id])).body.briefings).toEqual([sent]);
    expect((await tablet.changes(changes.revision)).body).toEqual({
      saved: [],
      deleted: [],
      revision: changes.revision,
      more: false,
    });
  });

  test('a deletion is passed on, can be repeated, and outlasts a late upload', async () => {
    const phone = await pilot();
    await phone.upload([briefing]);
    const { revision } = (await phone.changes()).body;
    await phone.remove([briefing.id]);
    await phone.remove([briefing.id]);
    await phone.upload([briefing]);
    expect((await phone.changes(revision)).body).toMatchObject({
      saved: [],
      deleted: [briefing.id],
    });
    expect((await phone.download([briefing.id])).body.briefings).toEqual([]);
  });

  test('changes come in pages that miss nothing sent at the same time', async () => {
    const phone = await pilot();
    const batches = Array.from({ length: 12 }, () => copiesOf({ ...briefing, snapshot: {} }, 50));
    await Promise.all(batches.map(phone.upload));
    const { body: first } = await phone.changes();
    const { body: second } = await phone.changes(first.revision);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(idsOf([...first.saved, ...second.saved]).sort()).toEqual(idsOf(batches.flat()).sort());
  });

  test('an account sees and deletes only its own', async () => {
    const [owner, other] = [await pilot(), await pilot()];
    await owner.upload([briefing]);
    await other.remove([briefing.id]);
    expect((await other.changes()).body.saved).toEqual([]);
    expect((await other.download([briefing.id])).body.briefings).toEqual([]);
    expect((await owner.download([briefing.id])).body.briefings).toHaveLength(1);

    const switched = historyOf(stack, { token: other.token, account: owner.account });
    expect((await switched.upload([briefing])).body.code).toBe('other_account');
    expect((await switched.changes()).body.code).toBe('other_account');
  });

  test('every call needs a session and an account, and all but deleting need Pro', async () => {
    const free = await signUp(stack);
    for (const [token, code] of [
      [undefined, 'no_session'],
      [free.token, 'pro_required'],
      [await proToken(stack), 'sign_in_required'],
    ]) {
      const { upload, remove, download, changes } = historyOf(stack, {
        token,
        account: free.account,
      });
      const replies = await Promise.all([
        upload([briefing]),
        remove([briefing.id]),
        download([briefing.id]),
        changes(),
      ]);
      const ofDeletion = code === 'pro_required' ? undefined : code;
      expect(replies.map(({ body }) => body.code)).toEqual([code, ofDeletion, code, code]);
    }
  });

  test('a live backend refuses demo briefings and malformed ones', async () => {
    const phone = await pilot();
    expect((await phone.upload([{ ...briefing, demo: true }])).body.code).toBe('demo_mismatch');
    expect((await phone.upload([{ ...briefing, id: '../x' }])).status).toBe(400);
    expect((await phone.changes(2 ** 40)).status).toBe(400);
    expect((await phone.changes()).body.saved).toEqual([]);
  });

  test('refuses only the briefings past a limit, and a deletion makes room', async () => {
    const phone = await pilot();
    const [large, first, second, third] = copiesOf(briefing, 4);
    large.aiText = 'x'.repeat(HISTORY_LIMITS.briefingSize);
    expect((await phone.upload([large, first])).body.refused).toEqual([
      { id: large.id, reason: 'too_large' },
    ]);

    await setTotals(phone, { count: HISTORY_LIMITS.accountBriefings });
    expect((await phone.upload([first, second])).body.refused).toEqual([
      { id: second.id, reason: 'full' },
    ]);
    await phone.remove([first.id]);
    expect((await phone.upload([second])).body.refused).toEqual([]);

    await setTotals(phone, { count: 1, size: HISTORY_LIMITS.accountSize - 10 });
    expect((await phone.upload([third])).body.refused).toEqual([{ id: third.id, reason: 'full' }]);
  });

  test('deleting the account deletes its history', async () => {
    const { token, account, upload } = await pilot();
    await upload([briefing]);
    await stack.call('POST', '/auth/delete-account', { token, body: { password: PASSWORD } });
    const rows = stack.context.db
      .selectFrom('briefings')
      .select('id')
      .where('account_id', '=', account.id);
    expect(await rows.execute()).toEqual([]);
  });

  test('a lapse stops sync, and the history is there when Pro returns', async () => {
    const phone = await pilot();
    await phone.upload([briefing]);
    ahead = 60 * DAY;
    expect((await phone.changes()).status).toBe(402);
    await stack.call('POST', '/offers/redeem', {
      token: phone.token,
      body: { code: 'TEST-ANNUAL' },
    });
    expect(idsOf((await phone.changes()).body.saved)).toEqual([briefing.id]);
  });
});
