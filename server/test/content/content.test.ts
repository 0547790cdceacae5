import { rmSync } from 'node:fs';
import { airportDataSchema } from '@preflight/core/airports';
import data from '@preflight/core/data/airports.json' with { type: 'json' };
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startStack, stoppedClock } from '../support';
import { contentFolder, directoryWith, laterBy, libraryWith } from '../support/content';

const folder = contentFolder();
let stack;
beforeAll(async () => {
  folder.publish(
    'endorsements',
    `\uFEFF${JSON.stringify(libraryWith('Reworded', laterBy(1)), null, 2)}`
  );
  // A version may be only so far ahead of the clock.
  const clock = stoppedClock(laterBy(0));
  stack = await startStack({ clock, env: { CONTENT_DIR: folder.path } });
});
afterAll(async () => {
  await stack.close();
  rmSync(folder.path, { recursive: true });
});

test('serves what was published before start-up, and the bundled copy of the rest', async () => {
  const versions = await stack.get('/content/version');
  expect(versions).toMatchObject({
    demo: false,
    airports: { format: data.format, version: data.version },
    endorsements: { version: laterBy(1) },
  });
  expect((await stack.get('/content/endorsements')).endorsements[0].title).toBe('Reworded');
  const { headers, body } = await stack.call('GET', '/content/airports');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(Number(headers.get('content-length'))).toBeLessThan(versions.airports.bytes / 2);
  expect(airportDataSchema.parse(body).size).toBe(data.size);
});

test('a directory published while it runs is served, and its airports can be briefed', async () => {
  expect((await stack.call('GET', '/metar?ids=ZZ77')).status).toBe(404);
  const published = directoryWith('Fresh Field', laterBy(5));
  folder.publish('airports', published);
  expect((await stack.get('/content/version')).airports.version).toBe(laterBy(5));
  const plain = await stack.call('GET', '/content/airports', {
    headers: { 'accept-encoding': 'identity' },
  });
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(plain.body).toEqual(published);
  expect((await stack.get('/metar?ids=ZZ77')).status.ok).toBe(true);
});

const newer = libraryWith('Newer', laterBy(9));
test.each([
  ['cut short', JSON.stringify(newer).slice(0, 5000), /JSON/],
  [
    'missing an endorsement',
    { ...newer, endorsements: newer.endorsements.slice(0, 1) },
    /A rule names/,
  ],
  ['older', { ...newer, version: laterBy(0) }, /not later/],
  ['not dated', { ...newer, version: 'v2' }, /version: /],
  ['dated far ahead', { ...newer, version: '2999-01-01' }, /90 days/],
  ['too large', libraryWith('x'.repeat(2_000_000), laterBy(9)), /over 2000000 bytes/],
])('a library that is %s is not served, and the log says why', async (_fault, content, cause) => {
  const warn = vi.spyOn(stack.context.log, 'warn');
  folder.publish('endorsements', content);
  expect((await stack.get('/content/version')).endorsements.version).toBe(laterBy(1));
  expect((await stack.get('/content/endorsements')).endorsements[0].title).toBe('Reworded');
  expect(warn).toHaveBeenCalledExactlyOnceWith(expect.stringMatching(cause));
  warn.mockRestore();
});
