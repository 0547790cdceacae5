import { once } from 'node:events';
import { HOUR, MINUTE } from '@preflight/core/time';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { reportingFields } from '../../src/standin/fields';
import { fetchUpstream, streamUpstream } from '../../src/sources/upstream';
import { sampleFields, startStandin, startStack, stoppedClock, type Stack } from '../support';

const PATHS = {
  metar: '/metar?ids=KDEN',
  taf: '/taf?ids=KDEN',
  notam: '/notams?loc=KDEN',
  tfr: '/tfrs?route=KEGE',
};
const clock = stoppedClock();
let stack: Stack;
beforeAll(async () => void (stack = await startStack({ clock, env: { LOG_LEVEL: 'silent' } })));
afterEach(async () => {
  stack.standin.recover();
  await stack.refresh();
});
afterAll(() => stack.close());

const readAll = (from = stack) => Promise.all(Object.values(PATHS).map(from.get));

test.each([
  ['down', /error \(503\)/],
  ['rate-limited', /limiting/],
  ['cut-short', /could not be (read|reached)/],
  ['truncated', /could not be read/],
  ['malformed', /could not be read/],
  ['empty', /could not be read/],
  ['error-in-200', /could not be read|reported an error/],
])(
  'a source that is %s fails with its reason, and keeps its last good data',
  async (fault, reason) => {
    const before = await readAll();
    expect(before.map(({ status }) => status.ok)).toEqual([true, true, true, true]);
    clock.advance(1000);
    for (const source of Object.keys(PATHS)) stack.standin.fail(source, fault);
    await stack.refresh();
    for (const [index, { data, status }] of (await readAll()).entries()) {
      expect(data).toEqual(before[index].data);
      expect(status).toEqual({
        ...before[index].status,
        ok: false,
        errorMessage: expect.stringMatching(reason),
      });
    }
  }
);

test.each(['down', 'truncated', 'malformed', 'error-in-200'])(
  'every listed source that is %s shows as failed in the health check, and recovers',
  async (fault) => {
    const names = Object.keys(stack.sources.mirrors);
    const failed = async () => {
      await stack.refresh();
      const { sources } = await stack.get('/health');
      return names.filter((name) => !sources[name].ok);
    };
    for (const name of names) stack.standin.fail(name, fault);
    expect(await failed()).toEqual(names);
    stack.standin.recover();
    expect(await failed()).toEqual([]);
  }
);

test('one failed source leaves the others alone, and shows in the health check', async () => {
  stack.standin.fail('notam');
  clock.advance(2 * MINUTE);
  await stack.refresh();
  expect((await readAll()).map(({ status }) => status.ok)).toEqual([true, true, false, true]);
  expect(await stack.call('GET', '/health')).toMatchObject({
    status: 200,
    body: {
      ok: false,
      database: true,
      sources: { metar: { ok: true, ageSeconds: 0 }, notam: { ok: false, ageSeconds: 120 } },
    },
  });
});

test('old files served with a 200 are a failure', async () => {
  stack.standin.weather.fallBehind(3 * HOUR);
  await stack.refresh();
  const [metar, taf] = await readAll();
  stack.standin.weather.fallBehind(0);
  expect(metar.status).toMatchObject({ ok: false, errorMessage: expect.stringContaining('old') });
  expect(taf.status).toMatchObject({ ok: false, errorMessage: expect.stringContaining('old') });
});

test('files that have stopped being renewed fail within the hour', async () => {
  const failing = async (minutes) => {
    clock.advance(minutes * MINUTE);
    stack.standin.weather.fallBehind((lagMs += minutes * MINUTE));
    await stack.refresh();
    return (await readAll()).filter(({ status }) => !status.ok).map(({ status }) => status.source);
  };
  let lagMs = 0;
  const seen = [await failing(21), await failing(25)];
  stack.standin.weather.fallBehind(0);
  expect(seen).toEqual([['metar'], ['metar', 'taf']]);
});

test('an older copy of the TAF file takes nothing back', async () => {
  const tafs = async () => (await stack.get('/taf?ids=KDEN,KCOS,KAPA,KASE,KPUB,KFNL,KBJC')).data;
  clock.advance(HOUR - (clock() % HOUR));
  await stack.refresh();
  const before = await tafs();
  stack.standin.weather.fallBehind(MINUTE);
  await stack.refresh();
  stack.standin.weather.fallBehind(0);
  expect(await tafs()).toEqual(before);
});

test('a well-formed list with most stations missing is a failure, not "none"', async () => {
  stack.standin.weather.keepOnly(sampleFields().length / 4);
  await stack.refresh();
  const { sources } = await stack.get('/health');
  const [, taf] = await readAll();
  stack.standin.weather.keepOnly(Infinity);
  for (const name of ['metar', 'taf', 'stations']) {
    expect(sources[name]).toMatchObject({
      ok: false,
      errorMessage: expect.stringContaining('missing'),
    });
  }
  expect(taf.data).not.toEqual([]);
});

test('polls go on at once when a fast clock is put back', async () => {
  clock.advance(5 * HOUR);
  await stack.sources.tick();
  clock.advance(-5 * HOUR);
  await stack.sources.tick();
  expect((await readAll()).map(({ status }) => status.ok)).toEqual([true, true, true, true]);
});

test('a rate limit is waited out for as long as the upstream asks', async () => {
  stack.standin.fail('metar', 'rate-limited');
  await stack.refresh();
  stack.standin.recover();
  const before = stack.standin.requests('metar');
  clock.advance(9 * MINUTE);
  await stack.sources.tick();
  expect(stack.standin.requests('metar')).toBe(before);
  clock.advance(MINUTE);
  await stack.sources.tick();
  expect((await stack.get(PATHS.metar)).status.ok).toBe(true);
});

test('while an upstream hangs, requests are answered, and its copy is seen to fall behind', async () => {
  const other = await startStack({ clock });
  other.standin.fail('metar', 'hang');
  clock.advance(11 * MINUTE);
  const { data, status } = await other.get(PATHS.metar);
  await other.close();
  expect(data).toHaveLength(1);
  expect(status).toMatchObject({
    ok: false,
    errorMessage: expect.stringContaining('fallen behind'),
  });
});

async function serveLargeFile() {
  const standin = await startStandin({ fields: reportingFields });
  onTestFinished(() => standin.close());
  return { standin, url: `${standin.url}/data/cache/metars.cache.xml.gz` };
}

test('a call is given up past its time or size', async () => {
  const { standin, url } = await serveLargeFile();
  await expect(fetchUpstream(url, { gzipped: true, maxBytes: 200_000 })).rejects.toThrow(
    'too large'
  );
  standin.fail('metar', 'hang');
  await expect(fetchUpstream(url, { timeoutMs: 50 })).rejects.toThrow('in time');
});

test('a download that is stopped halfway ends', async () => {
  const stopping = new AbortController();
  const { url } = await serveLargeFile();
  const reading = async () => {
    for await (const piece of streamUpstream(url, { gzipped: true, signal: stopping.signal }))
      if (piece.length > 0) stopping.abort();
  };
  await expect(reading()).rejects.toThrow('in time');
});

test('a request just after start-up waits for a slow first load', async () => {
  const standin = await startStandin({ clock });
  standin.fail('metar', 'slow');
  standin.fail('stations');
  const cold = await startStack({
    clock,
    standin,
    cold: true,
    env: { LOG_LEVEL: 'silent', NMS_CLIENT_ID: '' },
  });
  const [metar, taf, notam] = await readAll(cold);
  const withoutTaf = await cold.get('/taf?ids=KBDU');
  await Promise.all([cold.close(), standin.close()]);

  expect([metar.status.ok, taf.status.ok]).toEqual([true, true]);
  expect(notam.status).toMatchObject({
    ok: false,
    errorMessage: expect.stringContaining('no FAA credentials'),
  });
  expect(withoutTaf).toMatchObject({ notIssued: ['KBDU'], status: { ok: true } });
});

test('a shutdown answers the request under way, and does not wait for a hung upstream', async () => {
  const standin = await startStandin({ clock });
  standin.fail('metar', 'hang');
  const stopping = await startStack({ clock, standin, cold: true });
  const arrived = once(stopping.app.server, 'request');
  const asked = stopping.get(PATHS.metar);
  await arrived;
  await stopping.close();
  await standin.close();
  expect(await asked).toMatchObject({ data: [], status: { ok: false } });
});

test('with no upstream reachable, every source says so and gives nothing', async () => {
  const standin = await startStandin();
  await standin.close();
  const alone = await startStack({ standin, cold: true, env: { LOG_LEVEL: 'silent' } });
  const replies = await readAll(alone);
  await alone.close();
  for (const reply of replies) {
    expect(reply).toMatchObject({
      data: [],
      status: {
        ok: false,
        fetchedAt: null,
        errorMessage: expect.stringContaining('could not be reached'),
      },
    });
  }
});
