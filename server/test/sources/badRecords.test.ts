import { once } from 'node:events';
import { createServer } from 'node:http';
import { MINUTE } from '@preflight/core/time';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { fetchUpstream } from '../../src/sources/upstream';
import { dayTime } from '../../src/standin/stamps';
import { startStack, stoppedClock } from '../support';
import { FEED_FAULTS } from './feedFaults';

const clock = stoppedClock();
let stack;
const later = () => (clock.advance(5 * MINUTE), stack.sources.tick());
beforeAll(async () => void (stack = await startStack({ clock, env: { LOG_LEVEL: 'silent' } })));
afterEach(() => stack.standin.recover());
afterAll(() => stack.close());

test.each([
  '',
  'soon',
  '1970-01-01T00:00:00Z',
  '2026-03-10T15:15:00Z',
  '2027-03-10T12:00:00Z',
  '2099-01-01T00:00:00Z',
])('a report that the feed dates "%s" takes its time from its own text', async (time) => {
  const raw = `SPECI KCOS ${dayTime(clock())}Z 17025KT 1/4SM +TSRA OVC005CB 11/10 A3000`;
  stack.standin.weather.setMetars('KCOS', raw);
  stack.standin.rewrite('metar', (body) =>
    body.replace(/(KCOS<\/station_id><observation_time>)[^<]*/, (_, head) => head + time)
  );
  await later();
  expect(await stack.get('/metar?ids=KCOS')).toMatchObject({
    data: [{ raw }],
    status: { ok: true },
  });
});

test.each([
  ['metar', /KCOS/, '/metar?ids='],
  ['taf', /KCOS/, '/taf?ids='],
  ['notam', /COS AD AP/, '/notams?loc='],
  ['tfr', /Eagle/, '/tfrs?route='],
])(
  'one bad %s record fails only where it may apply, and only while it is sent',
  async (name, mark, path) => {
    const isOk = async (id) => (await stack.get(path + id)).status.ok;
    if (name === 'notam') stack.standin.notams.set('KCOS', 'AD AP CLSD');
    stack.standin.rewrite(name, FEED_FAULTS['partly bad']({ mark }));
    await later();
    expect([await isOk('KCOS'), await isOk('KSEA')]).toEqual([false, true]);
    expect((await stack.get(`${path}KCOS`)).status.hereOnly).toBe(true);
    stack.standin.recover();
    await later();
    expect(await isOk('KCOS')).toBe(true);
  }
);

test("a newer file with one station's earlier TAF takes no amendment back", async () => {
  const amend = async (raw) => (stack.standin.weather.setTaf('KCOS', raw), later());
  const issued = dayTime(clock());
  await amend(`TAF AMD KCOS ${issued}Z 1015/1115 17025KT 1SM +TSRA OVC005CB`);
  for (const time of [issued, '101420']) {
    await amend(`TAF KCOS ${time}Z 1015/1115 17005KT P6SM SKC`);
    expect(JSON.stringify((await stack.get('/taf?ids=KCOS')).data)).toContain('TSRA');
  }
});

test.each([429, 503])(
  "a %i's Retry-After may be a date, by the service's own clock",
  async (status) => {
    const headers = {
      date: 'Wed, 10 Mar 2027 15:00:00 GMT',
      'retry-after': 'Wed, 10 Mar 2027 15:07:00 GMT',
    };
    const server = createServer((_, reply) => reply.writeHead(status, headers).end());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close().closeAllConnections());
    await expect(fetchUpstream(`http://127.0.0.1:${server.address().port}`)).rejects.toMatchObject({
      detail: { retryAfterMs: 7 * MINUTE },
    });
  }
);
