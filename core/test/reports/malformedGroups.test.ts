import { describe, expect, it } from 'vitest';
import { decodeMetar, describeMetar, flightCategory, reportKind } from '../../src/reports';
import { at, hours, metar, NOW, taf, unreadTexts, WORDING } from './support';

const FINE = '18005KT 9999 NSC';

/** A letter an hour: V, M, I or L for a category, and U for unknown. */
const strip = (groups) =>
  hours(taf(groups))
    .map((category) => category[0])
    .join('');

describe('a slip with one meaning', () => {
  it.each([
    ['CAVOOK', 'CAVOK'],
    ['5 000', '5000'],
    ['1 / 2SM', '1/2SM'],
    ['1 1/2 SM', '1 1/2SM'],
    ['1-1/2SM', '1 1/2SM'],
    ['<1/4SM', 'M1/4SM'],
    ['-FZ DZ', '-FZDZ'],
    ['TSRA+', '+TSRA'],
    ['BK N008', 'BKN008'],
  ])('%s is read as %s', (text, readAs) =>
    expect(metar(`18005KT ${text} 12/08 A3001`)).toMatchObject({
      repaired: [{ text, readAs }],
      unread: [],
    })
  );

  it.each(['TEMPO PROB30 0613/0615', 'TEMPO TEMPO 0613/0615', 'XYZTEMPO 0613/0615'])(
    '%s keeps its hours',
    (heading) => expect(strip(`${FINE} ${heading} 3000`)).toBe('VIIVVV')
  );

  it('lists what was glued to a change group', () =>
    expect(unreadTexts(taf(`${FINE} XYZBECMG 0613/0615 3000`))).toEqual(['XYZ']));

  it.each([
    'METAR: KDEN 061153Z',
    'METAR KDEN COR 061153Z',
    'KDEN 061153 Z',
    'TTF METAR KDEN 061153Z',
    'LWIS KDEN 061153Z',
  ])('%s opens an observation', (header) => {
    const text = `${header} ${FINE}`;
    expect(reportKind(text)).toBe('metar');
    expect(decodeMetar(text, NOW)).toMatchObject({
      station: 'KDEN',
      observedAt: at(6, 11, 53),
      unread: [],
    });
  });
});

describe('a PROB with no hours', () => {
  it.each(['PROB30', 'PROB30 TEMPO'])('%s shares those of the TEMPO before it', (heading) => {
    const groups = `${FINE} TEMPO 0613/0615 -RA ${heading} 3000 TSRA`;
    expect(strip(groups)).toBe('VIIVVV');
    expect(taf(groups).repaired).toMatchObject([{ text: heading, readAs: `${heading} 0613/0615` }]);
  });

  it.each(['BECMG 0613/0615 -RA PROB30 3000', 'TEMPO 0613/0615 -RA PROB30 0616 3000'])(
    'is unread in %s',
    (groups) => expect(strip(`${FINE} ${groups}`)).toBe('UUUUUU')
  );
});

describe('a change with faulty hours', () => {
  it.each([
    ['TEMPO 0513/0515 3000', 'VUUVVV'],
    ['TEMPO 0613/06015 3000', 'VUUVVV'],
    ['TEMPO 0625/0615 3000', 'UUUVVV'],
    ['TEMPO 0616/0613 3000', 'UUUUUU'],
    ['TEMPO 0613/06015 BECMG 06#6/0617 3000', 'UUUUUU'],
    ['BECMG 0613/06015 3000', 'VUUUUU'],
    ['PROB30 BECMG 0614/0615 3000', 'VVUUUU'],
    ['0613/0614 BKN008 BECMG 0615/0616 SCT020', 'VUUUVV'],
    ['0613/0614 3000 BKN008 BECMG 0615/0616 SCT020', 'VUUUUU'],
    [`0613/0614 3000 FM061600 ${FINE}`, 'VUUUVV'],
  ])('%s leaves %s', (groups, expected) => expect(strip(`${FINE} ${groups}`)).toBe(expected));

  it.each(['PROB30 BECMG 0613/0614', 'PROB30 FM061300 18005KT'])('%s clears no fog', (heading) =>
    expect(strip(`18005KT 0300 FG VV001 ${heading} CAVOK`)).toBe('LLLLLL')
  );
});

describe('an unread element', () => {
  it.each([
    ['10SM CLR 1/2SM FG', 'UNKNOWN'],
    ['9999 FEW020 0800 FG', 'UNKNOWN'],
    ['3000 FEW020 9999', 'IFR'],
    ['3000 BKN20', 'IFR'],
    ['9999 BKN20', 'UNKNOWN'],
    ['3000 BKN02', 'UNKNOWN'],
    ['3000 BKN20 OVC///', 'UNKNOWN'],
    ['9999 BKN036 OVC49', 'VFR'],
    ['9999 FEW005 BK0N10', 'UNKNOWN'],
    ['9999 FEW005 BN010///', 'UNKNOWN'],
    ['10SM FEW005 OVERCAST', 'UNKNOWN'],
  ])('%s is %s', (groups, category) => {
    const report = metar(`18005KT ${groups} 12/08 A3001`);
    expect(report.unread).toHaveLength(1);
    expect(flightCategory(report.conditions).category).toBe(category);
  });

  it.each(['55000', 'T4000', '4000GBR', 'S2M'])(
    '%s is not replaced by the visibility before',
    (text) => expect(strip(`${FINE} TEMPO 0613/0615 ${text}`)).toBe('VUUVVV')
  );

  it('is not worded as unreported', () =>
    expect(describeMetar(metar('18005KT #SM CLR'), WORDING, NOW)).toContainEqual(
      expect.objectContaining({ label: 'Visibility', text: 'Not known', missing: true })
    ));
});

describe('a hazard in the remarks', () => {
  it.each([
    ['FUNNEL CLOUD E09 B20 N', ['nearby']],
    ['FUNNEL CLOUD B02 E09 N', []],
    ['TS 25 NE AND 3 W', ['nearby']],
    ['LTG N DSNT W', ['nearby']],
    ['TS NE DSNT', ['distant']],
  ])('%s is %j', (remark, places) =>
    expect(metar(`${FINE} RMK ${remark}`).remarkHazards.map(({ place }) => place)).toEqual(places)
  );
});
