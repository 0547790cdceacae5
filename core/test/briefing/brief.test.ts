import { expect, test } from 'vitest';
import { savedBriefingSchema } from '../../src/api';
import { brief } from '../../src/briefing';
import { documentOf } from '../../src/export';
import { readSaved, toSaved } from '../../src/history';
import { HOUR } from '../../src/time';
import { warningsByCause } from '../../src/verdict';
import { metar, NOW, requestOf, snapshotOf, taf } from '../verdict/cases';

test('a chosen time reaches the verdict, the document and the saved briefing', () => {
  const snapshot = snapshotOf({ taf: taf('FM102000 27006KT 1SM BR OVC004') });
  expect(brief(snapshot, requestOf()).verdict.goNoGo).toBe('GO');

  const result = brief(snapshot, requestOf({ at: NOW + 6 * HOUR }));
  expect(documentOf(result)).toMatchObject({
    goNoGo: 'NO_GO',
    timing: expect.stringContaining('21:00Z'),
  });

  const { summary, content } = toSaved(result, NOW);
  const stored = JSON.stringify({ id: crypto.randomUUID(), demo: false, ...summary, ...content });
  const saved = readSaved(savedBriefingSchema.parse(JSON.parse(stored)));
  expect(summary.goNoGo).toBe('NO_GO');
  const reopened = brief(saved.snapshot, { ...saved.request, units: result.request.units });
  const whole = ({ verdict }) => ({ ...verdict, outlook: verdict.outlook.nextWithin() });
  expect(whole(reopened)).toEqual(whole(result));
});

test('the result names its deciding reason, and leaves failed sources to their banners', () => {
  const snapshot = snapshotOf({ metar: metar('27006KT 2SM BR OVC004'), failed: ['notam', 'tfr'] });
  const { deciding, otherReasons, warnings } = brief(snapshot, requestOf()).verdict;
  expect(deciding).toMatchObject({ place: 'KTST', source: 'metar', topic: 'ceiling' });
  expect(otherReasons.map(({ topic }) => topic)).toEqual(['visibility']);
  expect(warningsByCause(warnings)).toMatchObject([{ title: 'NOTAM, TFR unavailable' }]);
});
