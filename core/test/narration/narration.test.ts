import { describe, expect, test } from 'vitest';
import { NARRATION_LIMITS } from '../../src/api';
import { basisOf, factsOf, speechOf, summaryOf, withOwnWords } from '../../src/narration';
import { MINUTE } from '../../src/time';
import { DISCLAIMER } from '../../src/verdict';
import { airportDocument, routeDocument } from '../export/briefings';
import { metar, notam, NOW, taf } from '../verdict/cases';

const LOW = metar('27012KT 4SM BKN008');

test('the summary tells the weather in the window, and a failed source from an empty one', () => {
  const forecast = taf('FM101700 27006KT 2SM BR OVC005 FM110300 27030KT P6SM SKC');
  const summary = summaryOf(airportDocument({ metar: LOW, taf: forecast, failed: ['notam'] }));
  expect(summary).toContain('KTST reported at 14:53Z: wind from 270° at 12 kt; visibility 4 sm');
  expect(summary).toMatch(/From 17:00Z .*ceiling 500 ft/);
  expect(summary).not.toContain('30 kt;');
  expect(summary).toContain('The NOTAM source is unavailable');
  expect(summary).not.toContain('no NOTAMs');
});

test('the summary never passes off a missing value as fair weather', () => {
  expect(summaryOf(airportDocument({ metar: metar('AUTO') }))).toContain(
    'reported at 14:53Z: nothing usable. Not reported: wind, visibility, sky.'
  );
  expect(summaryOf(airportDocument({ metar: metar('27006KT 10SM') }))).toContain(
    'Not reported: sky.'
  );
});

describe('the facts', () => {
  test('are the weather, with no verdict, reason, notice or raw report', () => {
    const facts = factsOf(airportDocument({ metar: LOW, notams: [notam('RWY 09/27 CLSD')] }));
    expect(facts).toContain('ceiling 800 ft');
    expect(facts).not.toMatch(/NO-GO|BKN008|minimum|closed|TFR/);
    expect(factsOf(routeDocument())).not.toMatch(/minimum|TFR|terrain|fuel/i);
  });

  test('keep to their limit, and say that they were cut', () => {
    const long = { topic: 'forecast', lines: [], overview: ['Rain. '.repeat(1200)] };
    const document = airportDocument();
    const facts = factsOf({ ...document, sections: [...document.sections, long] });
    expect(facts.length).toBeLessThanOrEqual(NARRATION_LIMITS.factsLength);
    expect(facts).toMatch(/KTST reported[^]*More is listed in the full briefing\.$/);
  });
});

test("a model's words stand between our own reasons and notices", () => {
  const document = airportDocument({
    metar: metar('27006KT 2SM BR OVC008'),
    notams: [notam('TWY A CLSD')],
  });
  expect(withOwnWords(document, 'Cloud is low.')).toMatch(
    /^Visibility 2 sm[^]*\n\nCloud is low\.\n\n[^]*KTST has 1 NOTAM/
  );
  expect(withOwnWords(document, 'Cloud is low.')).not.toContain('model guidance');
});

describe('the basis of a narrative', () => {
  const later = (minutes) => ({ now: NOW + minutes * MINUTE });

  test('outlasts a few minutes', () => {
    for (const given of [{}, { metar: LOW }, { metar: metar('27006KT 10SM CLR', '101253Z') }]) {
      expect(basisOf(airportDocument(given, later(4)))).toBe(basisOf(airportDocument(given)));
    }
    expect(basisOf(routeDocument(later(4)))).toBe(basisOf(routeDocument()));
  });

  test('changes with a report, a notice, a minimum, the units or the verdict', () => {
    const bases = [
      airportDocument(),
      airportDocument({ metar: metar('27007KT 10SM CLR') }),
      airportDocument({ notams: [notam('TWY A CLSD')] }),
      airportDocument({}, { minimums: { maxWindKt: 24 } }),
      airportDocument({}, { units: { wind: 'mph' } }),
      airportDocument({}, later(30)),
    ].map(basisOf);
    expect(new Set(bases).size).toBe(bases.length);
  });
});

describe('speech', () => {
  test('opens with the verdict and speaks as pilots do', () => {
    const document = airportDocument({ metar: LOW, notams: [notam('RWY 09/27 CLSD')] });
    const passages = speechOf(document);
    expect(passages.slice(0, 2)).toEqual([
      'Briefing for Kilo Tango Sierra Tango.',
      'The verdict is no-go.',
    ]);
    const speech = passages.join(' ');
    expect(speech).toContain('two seven zero degrees at one two knots');
    expect(speech).toContain('Runway zero niner, two seven closed');
    expect(speech).toContain('one four five three Zulu');
    expect(passages.at(-1)).toBe(DISCLAIMER);
  });

  test('names a failed source and old data, whatever the narrative leaves out', () => {
    const document = airportDocument({ metar: LOW, failed: ['notam'] }, { now: NOW + 25 * MINUTE });
    const speech = speechOf(document, 'Clouds are low.').join(' ');
    expect(speech).toMatch(
      /NOTAM unavailable.*cached data from two five minutes ago.*Clouds are low/
    );
  });

  test('gives each figure in one unit', () => {
    const document = airportDocument({ metar: metar('27006KT 0800 R27/0600 FG OVC002') });
    const shown = document.sections.flatMap(({ lines }) => lines.map(({ text }) => text));
    expect(shown.join(' ')).toMatch(/1\/2 sm \(800 m\).*600 m \(1,969 ft\)/);
    expect(speechOf(document).join(' ')).toContain(
      'Visibility: one half of a statute mile. Runway visual range: runway two seven: six hundred meters.'
    );
  });

  test('says when a route leaves', () => {
    expect(speechOf(routeDocument())).toContain('Leaving now.');
    expect(summaryOf(routeDocument({ now: NOW - 10 * MINUTE }))).toContain('Leaving 15:00Z.');
  });

  test('leaves no short unit in a route', () => {
    expect(speechOf(routeDocument()).join(' ')).not.toMatch(/\d (ft|kt|nm|sm|gal|min)\b|\dZ/);
  });

  test('reads a long narrative whole, in short passages, after our verdict', () => {
    const narrative = `${'Clouds are low. '.repeat(50)}${'and lower '.repeat(80)}still`;
    const passages = speechOf(airportDocument({ metar: LOW }), narrative);
    expect(passages[1]).toBe('The verdict is no-go.');
    expect(passages.join(' ')).toContain(narrative);
    expect(Math.max(...passages.map(({ length }) => length))).toBeLessThanOrEqual(300);
  });
});
