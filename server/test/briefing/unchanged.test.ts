import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { text } from 'node:stream/consumers';
import { conditionalCaller } from '@preflight/core/api';
import { MINUTE, SECOND } from '@preflight/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStack, stoppedClock } from '../support';

const PATHS = [
  '/metar?ids=KDEN&hours=24',
  '/taf?ids=KDEN',
  '/notams?loc=KDEN',
  '/tfrs?route=KDEN',
  '/area?ids=KDEN',
  '/airports?ids=KDEN,KCOS',
];
const clock = stoppedClock('2027-03-10T15:10:20Z');
const unlessUnchanged = conditionalCaller();
let stack;

/** The HTTP status of a refresh, whose body must be what a plain caller gets. */
async function refresh(path) {
  const { status, data } = await unlessUnchanged(path, async (headers) => {
    const reply = await stack.call('GET', path, { headers });
    return { status: reply.status, headers: Object.fromEntries(reply.headers), data: reply.body };
  });
  expect(data, path).toEqual(await stack.get(path));
  return status;
}
const after = (ms) => (clock.advance(ms), stack.sources.tick());

beforeAll(async () => {
  stack = await startStack({ clock, env: { LOG_LEVEL: 'silent' } });
  // A request waits only briefly for history, so the first reply could differ from the next.
  await stack.sources.history.fillGaps(['KDEN']);
});
afterAll(() => stack.close());

test('a refresh after polls with no news gets no body, and the new times', async () => {
  for (const path of PATHS) expect(await refresh(path)).toBe(200);
  await after(5 * MINUTE);
  for (const path of PATHS) expect(await refresh(path), path).toBe(304);
  expect((await stack.get('/tfrs?route=KDEN')).status.fetchedAt).toBe('2027-03-10T15:15:20.000Z');
});

test('a reply with no body has the tag and the times, and keeps its connection', async () => {
  const etag = (await stack.call('GET', PATHS[1])).headers.get('etag');
  const agent = new Agent({ keepAlive: true });
  const sockets = new Set();
  for (let call = 0; call < 3; call++) {
    const request = get(stack.url + PATHS[1], { agent, headers: { 'if-none-match': etag } });
    const [reply] = await once(request, 'response');
    sockets.add(reply.socket);
    await text(reply);
    expect(reply.statusCode).toBe(304);
    expect(reply.headers).toMatchObject({ etag, 'x-fetched': expect.stringContaining('taf=') });
    expect(Object.keys(reply.headers).join()).not.toMatch(/ratelimit|content-type/);
  }
  agent.destroy();
  expect(sockets.size).toBe(1);
});

test('a new notice, a failure and its end each bring a whole reply', async () => {
  const { standin } = stack;
  for (const change of [
    () => standin.notams.set('KDEN', 'AD AP CLSD'),
    () => standin.fail('notam'),
    () => standin.recover(),
  ]) {
    change();
    await after(3 * MINUTE);
    expect([await refresh(PATHS[2]), await refresh(PATHS[5])]).toEqual([200, 200]);
  }
});

test('a reply that is reused stops being ok in the second that its copy falls behind', async () => {
  await stack.sources.mirrors.metar.stop();
  clock.advance(10 * MINUTE);
  await refresh(PATHS[0]);
  expect((await stack.get(PATHS[0])).status.ok).toBe(true);
  clock.advance(SECOND);
  expect(await refresh(PATHS[0])).toBe(200);
  expect((await stack.get(PATHS[0])).status.ok).toBe(false);
});

test.each([
  ['br, gzip;q=0.5', 'gzip'],
  ['gzip;q=0', null],
  ['identity', null],
])('a caller that accepts %s gets %s, also from the cache', async (accepted, encoding) => {
  const ask = () => stack.call('GET', PATHS[5], { headers: { 'accept-encoding': accepted } });
  const [first, again] = [await ask(), await ask()];
  for (const { headers } of [first, again]) expect(headers.get('content-encoding')).toBe(encoding);
  expect(again.body).toEqual(first.body);
});
