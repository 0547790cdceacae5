import { brief } from '@preflight/core/briefing';
import { collectSnapshot } from '@preflight/core/sources';
import { DAY, HOUR, MINUTE, SECOND } from '@preflight/core/time';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { briefingCalls } from '../../src/briefing/calls';
import { openDatabase } from '../../src/db';
import { directory } from '../../src/directory';
import { startSources } from '../../src/sources';
import { madeUpCwas, madeUpReports, madeUpSigmets } from '../../src/standin/advisories/madeUp';
import { dayHour, dayTime } from '../../src/standin/stamps';
import { startStandin, stoppedClock } from '../support';
import { blankDatabase } from '../support/blankDatabase';
import { FEED_FAULTS } from './feedFaults';

// Every source has a record that speaks against a flight from Colorado Springs. Whatever befalls
// the feed, that source must give a reason: the hazard itself, or its own failure.

const SEED = Number(process.env.FAULT_SEED ?? 20);
/** The longest interval of any source that is not a daily one. */
const POLL = 5 * MINUTE;
const FIELD = directory.find('KCOS');
/** It has guidance and no TAF, so the guidance alone speaks for a later flight. */
const GUIDED_FIELD = directory.find('KLMO');
const DAILY = ['stations', 'airspace'];
const MARKS = {
  metar: /KCOS/,
  taf: /KCOS/,
  stations: /KCOS/,
  notam: /COS AD AP CLSD/,
  tfr: /Springs/,
  sigmet: /77W/,
  cwa: /CWA 777/,
  gairmet: /77W/,
  pirep: /COS UUA/,
  airspace: /R-9977/,
  guidance: /KLMO/,
  stadium: /Mesa Park/,
};
const NAMES = Object.keys(MARKS);
/** The station list holds no hazard. */
const JUDGED = NAMES.filter((name) => name !== 'stations');

const clock = stoppedClock();
let skewMs = 0;
const serverClock = () => clock() + skewMs;
let standin, db, sources, calls;

function start() {
  sources = startSources({
    db,
    env: standin.env,
    clock: serverClock,
    demo: false,
    log: { warn() {} },
  });
  calls = briefingCalls(sources, serverClock);
}
const restart = async () => (await sources.stop(), start());

async function pass(ms = POLL) {
  clock.advance(ms);
  const daily = db.updateTable('source_states').where('source', 'in', DAILY);
  await daily.set({ next_poll_at: new Date(0) }).execute();
  // A bulletin that is held would not be read again within the hour.
  await sql`update source_states set memo = memo::jsonb - 'run' where source = 'guidance'`.execute(
    db
  );
  await sources.tick();
}

const squareAt = ({ lat, lon }) =>
  [
    [1, 1],
    [1, -1],
    [-1, -1],
    [-1, 1],
    [1, 1],
  ].map(([north, east]) => ({ lat: lat + north / 9, lon: lon + east / 9 }));
const FAR = Array.from({ length: 20 }, (_, index) => ({ lat: 44, lon: -120 + index, radiusNm: 3 }));

/** Hazards of one kind merge, so each source has another. Real lists are long, so each has others far away. */
function setScene(hazardous) {
  const now = clock();
  const [stamp, valid] = [`${dayTime(now)}Z`, `${dayHour(now)}/${dayHour(now + DAY)}`];
  const ifHazardous = (row) => (hazardous ? [row] : []);
  const from = { validTimeFrom: now / SECOND, validTimeTo: (now + 2 * HOUR) / SECOND };
  const here = { ...from, coords: squareAt(FIELD) };
  const [[, oceanic], [cwa]] = [madeUpSigmets(now), madeUpCwas(now)];
  const turbulence = {
    product: 'TANGO',
    hazard: 'TURB-LO',
    severity: 'MOD',
    base: 'SFC',
    top: '160',
  };

  const weather = hazardous ? '1/4SM +TSRA OVC005CB' : '10SM CLR';
  standin.weather.setMetars('KCOS', `SPECI KCOS ${stamp} 17005KT ${weather} 11/M03 A3000`);
  standin.weather.setTaf(
    'KCOS',
    `TAF AMD KCOS ${stamp} ${valid} 17005KT ${hazardous ? weather : 'P6SM SKC'}`
  );
  standin.weather.setGuidance('KLMO', { CIG: hazardous ? 1 : 8 });
  standin.stadiums.set(
    ...ifHazardous({ lat: FIELD.lat, lon: FIELD.lon, VENUE: 'Mesa Park', END_DATE: now + 2 * HOUR })
  );
  standin.notams.set('KCOS', ...ifHazardous('AD AP CLSD'));
  standin.tfrs.set(
    ...FAR.map((far) => ({ ...far, state: 'OR' })),
    ...ifHazardous({ lat: FIELD.lat, lon: FIELD.lon, radiusNm: 5, city: 'Springs' })
  );
  standin.airspace.set(...FAR.slice(0, 8), {
    lat: FIELD.lat,
    lon: FIELD.lon,
    radiusNm: 5,
    NAME: 'R-9977',
  });
  standin.advisories.set({
    sigmets: [
      ...FAR.map((_, index) => ({
        ...oceanic,
        rawSigmet: oceanic.rawSigmet.replace(' 02 ', ` ${10 + index} `),
      })),
      ...ifHazardous({
        ...here,
        hazard: 'ICE',
        base: 0,
        top: 16000,
        rawSigmet: 'KZDV SIGMET 77W SEV ICE FCST SFC/FL160',
      }),
    ],
    cwas: ifHazardous({ ...cwa, ...here, rawText: cwa.rawText.replace('CWA 101', 'CWA 777') }),
    gairmets: [{ ...turbulence, tag: '77W', geom: 'AREA', coords: here.coords }],
    reports: [
      ...madeUpReports(now),
      ...ifHazardous({
        raw: `COS UUA /OV COS/TM ${stamp.slice(2, 6)}/FL070/TP C172/RM LLWS -20KT`,
        at: now,
        lat: FIELD.lat,
        lon: FIELD.lon,
      }),
    ],
  });
}

async function reasonsAt(field, at) {
  const fetcher = async (path, query) => calls[path].answer(calls[path].query.parse(query));
  const snapshot = await collectSnapshot(field, fetcher, clock);
  const request = { now: clock(), at, minimums: DEFAULT_MINIMUMS, units: BASE_UNITS };
  return brief(snapshot, request)
    .verdict.reasons.flatMap((one) => [one, ...(one.also ?? [])])
    .filter(({ level }) => level !== 'NOTE');
}

/** The sources that speak against the flight. */
async function objecting() {
  const [here, guided] = [
    await reasonsAt(FIELD),
    await reasonsAt(GUIDED_FIELD, clock() + 6 * HOUR),
  ];
  return JUDGED.filter((name) =>
    (name === 'guidance' ? guided : here).some(({ source }) => source === name)
  );
}

const failing = () => NAMES.filter((name) => !sources.mirrors[name].status().ok);

async function expectNoGo(story) {
  expect(await objecting(), story).toEqual(JUDGED);
  const { stations, airspace } = sources.mirrors;
  expect(stations.entries.json('all'), story).toContain('"KCOS"');
  expect(airspace.entries.has('R-9977'), story).toBe(true);
}

/** Goes on until the last hazards have run out, and returns each source's replies of that time. */
async function calm() {
  const earlier = Object.fromEntries(NAMES.map((name) => [name, new Map()]));
  clock.advance(2 * HOUR);
  setScene(false);
  await pass(0);
  for (const name of NAMES) {
    standin.rewrite(name, (body, url) => (earlier[name].set(url, body).set('last', body), body));
  }
  await pass();
  standin.recover();
  expect([failing(), await objecting()]).toEqual([[], ['gairmet', 'airspace']]);
  clock.advance(MINUTE);
  return earlier;
}

const beginFault = ([name, fault], earlier) =>
  FEED_FAULTS[fault]
    ? standin.rewrite(name, FEED_FAULTS[fault]({ mark: MARKS[name], earlier: earlier[name] }))
    : standin.fail(name, fault);

async function expectRecovery(story) {
  standin.recover();
  await pass();
  await pass();
  expect(failing(), story).toEqual([]);
  await expectNoGo(story);
}

beforeAll(async () => {
  [standin, db] = await Promise.all([startStandin({ clock }), openDatabase({}, blankDatabase())]);
  start();
});
afterEach(() => {
  standin.recover();
  skewMs = 0;
});
afterAll(async () => {
  await sources.stop();
  await Promise.all([db.destroy(), standin.close()]);
});

test('every listed source is put through these faults', () => {
  expect(Object.keys(sources.mirrors).sort()).toEqual([...NAMES].sort());
});

// In each round every source has another fault, so that all pairs are met.
const FAULTS = [...Object.keys(FEED_FAULTS), 'down', 'cut-short'];
const [offsets] = fc.sample(fc.array(fc.nat(), { minLength: NAMES.length }), {
  seed: SEED,
  numRuns: 1,
});
const rounds = fc.sample(
  fc.record({ polls: fc.integer({ min: 1, max: 3 }), restarts: fc.boolean() }),
  { seed: SEED, numRuns: FAULTS.length }
);
/** No feed can be seen to lack a record that it never had, if it is otherwise as it should be. */
const NEEDS_KNOWN_HAZARD = ['old', 'short by two fifths', 'cut to one record', 'empty'];

test.each(rounds.map((round, index) => ({ ...round, index })))(
  'round %# of faults gives no GO, and every source is back within two polls',
  async ({ index, polls, restarts }) => {
    const faults = NAMES.map((name, at) => [name, FAULTS[(offsets[at] + index) % FAULTS.length]]);
    const story = faults.map((pair) => pair.join(': ')).join(', ');
    const earlier = await calm();
    const begin = (pair) => beginFault(pair, earlier);

    setScene(true);
    // The last bulletin stays good for six hours, which the next test waits out.
    faults
      .filter(([name, fault]) => name !== 'guidance' && !NEEDS_KNOWN_HAZARD.includes(fault))
      .forEach(begin);
    await pass();
    await expectNoGo(story);
    faults.forEach(begin);
    for (let poll = 0; poll < polls; poll++) {
      if (restarts) await restart();
      await pass();
      await expectNoGo(story);
    }
    await expectRecovery(story);
  }
);

test.each(['down', 'cut-short', 'short by two fifths', 'partly bad', 'old'])(
  'guidance that is %s gives no GO once its last fair bulletin is six hours old',
  async (fault) => {
    beginFault(['guidance', fault], await calm());
    clock.advance(6 * HOUR);
    setScene(true);
    await pass();
    for (const at of [clock(), clock() + 6 * HOUR]) {
      const incomplete = expect.objectContaining({ source: 'guidance', level: 'INCOMPLETE' });
      expect(await reasonsAt(GUIDED_FIELD, at)).toContainEqual(incomplete);
    }
    await expectRecovery(fault);
  }
);

test.each([
  ['a year ahead', 365 * DAY, false],
  ['a year behind', -365 * DAY, true],
  ['50 minutes ahead', 50 * MINUTE, true],
  ['a day behind', -DAY, false],
])(
  'a clock that is %s for a while gives no GO, and stops no polls',
  async (story, ms, restarts) => {
    await calm();
    setScene(true);
    await pass();
    skewMs = ms;
    await pass(2 * MINUTE);
    await pass(2 * MINUTE);
    expect(failing(), story).toContain('metar');
    skewMs = 0;
    if (restarts) await restart();
    await expectRecovery(story);

    const loads = standin.requests('notam-bulk');
    for (const ms of [12 * HOUR, 12 * HOUR + 50 * MINUTE, POLL]) await pass(ms);
    expect(standin.requests('notam-bulk')).toBe(loads + 1);
    expect(sources.mirrors.notam.status().ok).toBe(true);
  }
);
