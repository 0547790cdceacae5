import { describe, expect, test } from 'vitest';
import { notamReplySchema } from '../../src/api';
import {
  airportSnapshotSchema,
  coverageOf,
  failedReply,
  sourceReader,
  sourceStates,
  withCachedReplies,
} from '../../src/sources';
import { MINUTE, toIso } from '../../src/time';
import { NOW, snapshotOf, STRIP } from '../verdict/cases';

describe('sources that share a call', () => {
  const readBoth = (fetcher) => {
    const read = sourceReader(fetcher);
    const call = () => ({ path: '/both', query: {} });
    return Promise.all(
      ['metar', 'notam'].map((name) =>
        read({ name, reply: notamReplySchema }, { call, pick: (body) => body[name] }, {})
      )
    );
  };

  test('make it once, and one that the body lacks has failed', async () => {
    const paths = [];
    const replies = await readBoth(async (path) => {
      paths.push(path);
      return { metar: { data: [], status: { ok: true } } };
    });
    expect(paths).toEqual(['/both']);
    expect(replies.map(({ status }) => status)).toMatchObject([
      { source: 'metar', ok: true },
      { source: 'notam', ok: false },
    ]);
  });

  test('all fail with it', async () => {
    expect(await readBoth(() => Promise.reject(new Error('Down.')))).toEqual([
      failedReply('metar', 'Down.'),
      failedReply('notam', 'Down.'),
    ]);
  });
});

test.each(['airport', 'route'])('a failed source of an %s keeps the newer copy', (scope) => {
  const readAt = (minutesAgo, ok) => ({
    takenAt: toIso(NOW),
    tfr: {
      data: [minutesAgo],
      status: { source: 'tfr', ok, fetchedAt: toIso(NOW - minutesAgo * MINUTE) },
    },
  });
  expect(withCachedReplies(scope, readAt(40, false), readAt(10, true))).toEqual(readAt(10, false));
  expect(withCachedReplies(scope, readAt(5, false), readAt(10, true))).toEqual(readAt(5, false));
});

describe('coverage', () => {
  const coverage = (snapshot) => coverageOf(sourceStates(snapshot));

  test('names a source that the snapshot lacks as not checked', () => {
    const { checked, notChecked } = coverage({ ...snapshotOf(), notam: undefined });
    expect(checked).toEqual(['metar', 'taf', 'tfr']);
    expect(notChecked).toContain('NOTAMs');
    expect(coverage(snapshotOf()).notChecked).not.toContain('NOTAMs');
  });

  test('counts neither a failed source nor one that does not cover the place', () => {
    const snapshot = snapshotOf({ airport: { ...STRIP, country: 'CA' }, failed: ['taf'] });
    expect(coverage(snapshot).checked).toEqual(['metar', 'notam']);
  });
});

describe('a stored snapshot', () => {
  test('is refused from a later version', () => {
    const opens = (version) =>
      airportSnapshotSchema.safeParse({ ...snapshotOf(), version }).success;
    expect([1, 2].map(opens)).toEqual([true, false]);
  });

  test('is damaged without a source that every release stored', () => {
    expect(airportSnapshotSchema.safeParse({ ...snapshotOf(), metar: undefined }).success).toBe(
      false
    );
  });
});
