import { NARRATION_LIMITS } from '@preflight/core/api';
import { brief } from '@preflight/core/briefing';
import { documentOf } from '@preflight/core/export';
import { narrationRequestOf, withOwnWords } from '@preflight/core/narration';
import { collectSnapshot } from '@preflight/core/sources';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { directory } from '../../src/directory';
import { openModel } from '../../src/narration/model';
import { startStack, stoppedClock } from '../support';
import { installToken, proToken } from '../support/callers';

const REQUEST = { facts: 'Ceiling 800 ft now. Wind from 180° at 12 kt.', goNoGo: 'NO_GO' };
const clock = stoppedClock();
let stack, token;
const ask = (body = REQUEST, as = token) => stack.call('POST', '/narration', { token: as, body });

async function documentFor(id) {
  const get = (path, query) => stack.get(`${path}?${new URLSearchParams(query)}`);
  const snapshot = await collectSnapshot(directory.find(id), get, clock);
  return documentOf(
    brief(snapshot, { now: clock(), minimums: DEFAULT_MINIMUMS, units: BASE_UNITS })
  );
}

beforeAll(async () => {
  stack = await startStack({ clock, env: { MODEL_NAME: 'small', MODEL_KEY: 'key' } });
});
afterAll(() => stack.close());
beforeEach(async () => {
  token = await proToken(stack);
  stack.standin.recover();
  stack.standin.model.writes((text) => text);
});

test('needs Pro, and asks the model nothing without it', async () => {
  const before = stack.standin.requests('model');
  expect((await ask(REQUEST, null)).status).toBe(401);
  expect((await ask(REQUEST, await installToken(stack))).body.code).toBe('pro_required');
  expect(stack.standin.requests('model')).toBe(before);
});

test('gives the model its instructions and the facts alone', async () => {
  stack.standin.model.writes((text) => `<think>It is 99 ft.</think>\n**${text}**`);
  expect((await ask()).body).toEqual({ text: REQUEST.facts });
  expect(stack.standin.model.lastRequest()).toMatchObject({
    authorization: 'Bearer key',
    body: {
      model: 'small',
      messages: [{ role: 'system' }, { role: 'user', content: REQUEST.facts }],
    },
  });
});

test('passes a faithful retelling of every kind of briefing', async () => {
  for (const id of ['KDEN', 'KGXY', 'KASE', 'KPUB', 'KTEX', 'KAPA', 'KEGE', '18V', 'KGJT']) {
    const document = await documentFor(id);
    const request = narrationRequestOf(document);
    for (const sent of [request, { facts: request.facts, goNoGo: request.goNoGo }]) {
      expect((await ask(sent)).body).toEqual({
        text: expect.stringContaining(`Briefing for ${id}.`),
      });
    }
  }
});

test('the app names model guidance, whatever the model calls it', async () => {
  expect(withOwnWords(await documentFor('KBDU'), 'Fair skies are forecast.')).toMatch(
    /uses model guidance for KBDU\.\n\nFair skies/
  );
});

test.each([
  ['adds a number', (text) => `${text} Visibility is 10 sm.`],
  ['alters a number', (text) => text.replace('800', '1,800')],
  ['alters a unit', (text) => text.replace('kt', 'mph')],
  ['spells out a new number', (text) => text.replace('800 ft', 'nine hundred feet')],
  ['hides a number in Markdown', (text) => text.replace('800', '800*0*')],
  ['gives another verdict', (text) => `${text} It is a go.`],
  ['advises the flight', (text) => `${text} It is safe to depart.`],
])('rejects a model that %s', async (_, writer) => {
  stack.standin.model.writes(writer);
  expect(await ask()).toMatchObject({ status: 502, body: { code: 'reply_rejected' } });
});

test.each(['down', 'rate-limited', 'malformed', 'empty', 'cut-short', 'error-in-200'])(
  'reports a model that is %s',
  async (fault) => {
    stack.standin.fail('model', fault);
    expect(await ask()).toMatchObject({ status: 502, body: { code: 'model_failed' } });
  }
);

test('refuses a reply that is blank, cut off or too long', async () => {
  for (const [text, finish] of [[' '], ['The ceiling', 'length'], ['low '.repeat(1000)]]) {
    stack.standin.model.writes(() => text, finish);
    expect((await ask()).body.code).toBe('model_failed');
  }
});

test('limits the size of the facts, and each pilot to 30 briefs an hour', async () => {
  const facts = 'x'.repeat(NARRATION_LIMITS.factsLength + 1);
  expect((await ask({ ...REQUEST, facts })).status).toBe(400);
  for (let count = 0; count < 30; count++) expect((await ask()).status).toBe(200);
  expect((await ask()).status).toBe(429);
  expect((await ask(REQUEST, await proToken(stack))).status).toBe(200);
});

test('keeps no more than eight briefs waiting on the model', async () => {
  const finishers = [];
  stack.standin.model.writes(
    (text) => new Promise((resolve) => finishers.push(() => resolve(text)))
  );
  const waiting = Array.from({ length: 8 }, () => ask());
  await vi.waitFor(() => expect(finishers).toHaveLength(8), 20_000);
  expect((await ask()).body.code).toBe('model_busy');
  finishers.forEach((finish) => finish());
  expect((await Promise.all(waiting)).map(({ status }) => status)).toEqual(Array(8).fill(200));
});

test('says so when no model is set up', async () => {
  const bare = await startStack({ standin: stack.standin, env: { MODEL_URL: '' }, cold: true });
  const reply = await bare.call('POST', '/narration', {
    token: await proToken(bare),
    body: REQUEST,
  });
  await bare.close();
  expect(reply.body).toEqual({ text: null });
});

test("the operator's settings can leave out what reasoning models refuse", async () => {
  const sentWith = async (env) => {
    await openModel({ ...stack.standin.env, ...env })('Facts.', new AbortController().signal);
    const { temperature, max_tokens } = stack.standin.model.lastRequest().body;
    return [temperature, max_tokens];
  };
  expect(await sentWith({})).toEqual([0.2, 700]);
  expect(await sentWith({ MODEL_TEMPERATURE: '0', MODEL_MAX_TOKENS: '4000' })).toEqual([0, 4000]);
  expect(await sentWith({ MODEL_TEMPERATURE: 'none', MODEL_MAX_TOKENS: 'none' })).toEqual([
    undefined,
    undefined,
  ]);
});
