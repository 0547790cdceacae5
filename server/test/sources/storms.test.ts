import { brief } from '@preflight/core/briefing';
import { collectSnapshots } from '@preflight/core/sources';
import { HOUR, SECOND } from '@preflight/core/time';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import { expect, onTestFinished, test } from 'vitest';
import { briefingCalls } from '../../src/briefing/calls';
import { openDatabase } from '../../src/db';
import { directory } from '../../src/directory';
import { startSources } from '../../src/sources';
import { madeUpSigmets } from '../../src/standin/advisories/madeUp';
import { startStandin, stoppedClock } from '../support';
import { blankDatabase } from '../support/blankDatabase';

const at = (time) => Date.parse(`2027-03-10T${time}Z`);

function stormOver(id, from, to, heading) {
  const { lat, lon } = directory.find(id);
  const corners = [
    [-0.2, -0.2],
    [0.2, -0.2],
    [0.2, 0.2],
    [-0.2, 0.2],
  ];
  const text = `${heading} VALID UNTIL ${to.replace(':', '')}Z AREA TS MOV LTL. TOPS TO FL380.`;
  return {
    hazard: heading.startsWith('CONV') ? 'CONV' : 'TS',
    validTimeFrom: at(from) / SECOND,
    validTimeTo: at(to) / SECOND,
    coords: corners.map(([north, east]) => ({ lat: lat + north, lon: lon + east })),
    rawSigmet: text,
    rawText: text,
  };
}
const FIRST = stormOver('KSEA', '13:55', '14:55', 'CONVECTIVE SIGMET 20W');
const NEXT = stormOver('KSLC', '14:55', '15:55', 'CONVECTIVE SIGMET 21W');

/** One source on the stand-in, whose clock starts at 14:50Z. */
async function follow(name, db = undefined) {
  const clock = stoppedClock('2027-03-10T14:50:00Z');
  const standin = await startStandin({ clock });
  let sources, calls;
  async function restart() {
    await sources?.stop();
    sources = startSources({ db, env: standin.env, clock, demo: false, log: { warn() {} } });
    calls = briefingCalls(sources, clock);
    const others = Object.values(sources.mirrors).filter(({ source }) => source.name !== name);
    await Promise.all([sources.mirrors[name].tick(), ...others.map((mirror) => mirror.stop())]);
  }
  onTestFinished(async () => {
    await sources.stop();
    await Promise.all([standin.close(), db?.destroy()]);
  });
  const area = (query) => calls['/area'].answer(calls['/area'].query.parse(query));

  /** The gravest reason that the source gives at each airport, all asked for in one call. */
  async function levelsAt(time, ...ids) {
    if (!sources) await restart();
    clock.advance(at(time) - clock());
    await sources.mirrors[name].tick();
    const fetcher = async (path, query) => (path === '/area' ? area(query) : {});
    const snapshots = await collectSnapshots(ids.map(directory.find), fetcher, clock);
    const request = { now: clock(), minimums: DEFAULT_MINIMUMS, units: BASE_UNITS };
    return snapshots.map(
      (one) => brief(one, request).verdict.reasons.find(({ source }) => source === name)?.level
    );
  }
  /** Lists these in place of the demo's storm, whether or not they have ended. */
  const list = (...rows) =>
    standin.rewrite('sigmet', (body) => JSON.stringify([...JSON.parse(body).slice(1), ...rows]));
  return { standin, restart, levelsAt, list, area };
}

test("the stand-in's storm is NO_GO in every minute, though each hour's set is late", async () => {
  const { levelsAt } = await follow('sigmet');
  expect(madeUpSigmets(at('14:56'))[0].validTimeTo).toBe(at('14:55') / SECOND);
  for (const time of ['14:54', '14:55', '14:56', '14:57', '14:58', '15:55', '15:58', '15:59']) {
    expect(await levelsAt(time, 'KPUB', 'KSEA', 'EGLL'), time).toEqual([
      'NO_GO',
      undefined,
      undefined,
    ]);
  }
});

test('a storm that the next set lacks is CAUTION for an hour, also after a restart', async () => {
  const db = await openDatabase({}, blankDatabase());
  const { levelsAt, list, restart } = await follow('sigmet', db);
  list(FIRST);
  expect(await levelsAt('14:50', 'KSEA')).toEqual(['NO_GO']);
  list();
  expect(await levelsAt('14:56', 'KSEA')).toEqual(['NO_GO']);
  list(NEXT);
  expect(await levelsAt('14:57', 'KSEA', 'KSLC')).toEqual(['CAUTION', 'NO_GO']);
  await restart();
  expect(await levelsAt('15:54', 'KSEA')).toEqual(['CAUTION']);
  expect(await levelsAt('15:55', 'KSEA')).toEqual([undefined]);
});

test("one region's set does not end another's, and a list with no storms fails nothing", async () => {
  const { levelsAt, list } = await follow('sigmet');
  list(FIRST);
  await levelsAt('14:50');
  list(stormOver('KATL', '14:55', '15:55', 'CONVECTIVE SIGMET 3E'));
  expect(await levelsAt('14:57', 'KSEA')).toEqual(['NO_GO']);
  list();
  expect(await levelsAt('15:06', 'KSEA', 'KATL')).toEqual(['CAUTION', 'NO_GO']);
  expect(await levelsAt('16:10', 'KSEA', 'KATL')).toEqual([undefined, 'CAUTION']);
});

test('a set that is over ten minutes late fails the lower 48 alone, until it comes', async () => {
  const { levelsAt, list, area } = await follow('sigmet');
  const places = ['KDEN', 'KBUF', 'CYYZ', 'PANC', 'PHNL', 'EGLL'];
  const failed = async (time) =>
    (await levelsAt(time, ...places)).flatMap((level, index) => (level ? places[index] : []));
  list(FIRST);
  expect(await failed('15:04')).toEqual([]);
  expect(await failed('15:05')).toEqual(['KDEN', 'KBUF']);
  // From Toronto to Winnipeg is over Michigan.
  const routes = ['43.68,-79.63;49.91,-97.24', '51.47,-0.46;49.01,2.55'];
  expect(routes.map((route) => area({ route }).sigmet.status.ok)).toEqual([false, true]);
  list(NEXT);
  expect(await failed('15:06')).toEqual([]);
});

test('a list that has dropped many storms, and has no new set, fails the lower 48', async () => {
  const { levelsAt, list } = await follow('sigmet');
  const storms = (to, heading) =>
    [...'123456'].map((n) => stormOver('KSEA', '13:55', to, heading.replace('#', n)));
  const others = storms('17:00', 'KZAK SIGMET ALFA #').map((row) => ({
    ...row,
    coords: [{ lat: 30, lon: -150 }],
  }));
  list(...others, ...storms('14:55', 'CONVECTIVE SIGMET #W'));
  await levelsAt('14:50');
  list(...others);
  expect(await levelsAt('15:04', 'KSEA', 'KDEN')).toEqual(['NO_GO', undefined]);
  expect(await levelsAt('15:05', 'KDEN', 'EGLL')).toEqual(['INCOMPLETE', undefined]);
  expect(await levelsAt('15:55', 'KDEN')).toEqual([undefined]);
});

test("the previous hour's set does not replace the current one", async () => {
  const { levelsAt, list } = await follow('sigmet');
  list(NEXT);
  await levelsAt('14:57');
  list(FIRST);
  for (const time of ['15:02', '15:30'])
    expect(await levelsAt(time, 'KSLC', 'KSEA', 'KDEN')).toEqual(['NO_GO', 'CAUTION', undefined]);
});

test('a list that has stopped is passed over for ten minutes, and then fails everywhere', async () => {
  const { levelsAt, list } = await follow('sigmet');
  list(NEXT);
  await levelsAt('15:00');
  const [, ended] = madeUpSigmets(at('15:00') - 6 * HOUR);
  list(...[...'ABCDEF'].map((mark) => ({ ...ended, rawSigmet: ended.rawSigmet + mark })));
  expect(await levelsAt('15:10', 'KSLC', 'EGLL')).toEqual(['NO_GO', undefined]);
  expect(await levelsAt('15:11', 'EGLL')).toEqual(['INCOMPLETE']);
});

test('a storm CWA is CAUTION until an hour after its end, though the feed drops it', async () => {
  const { levelsAt, standin } = await follow('cwa');
  const others = ['KMIA', 'KTPA', 'KJAX'].map((id, index) =>
    stormOver(id, '14:45', '16:45', `ZMA CWA ${index + 1}01`)
  );
  const ending = stormOver('KSEA', '14:00', '15:00', 'ZSE CWA 101');
  const withdrawn = stormOver('KSLC', '14:00', '15:30', 'ZLC CWA 101');
  standin.advisories.set({ cwas: [...others, ending, withdrawn] });
  expect(await levelsAt('14:50', 'KSEA', 'KSLC')).toEqual(['NO_GO', 'NO_GO']);
  standin.advisories.set({ cwas: [...others, ending] });
  expect(await levelsAt('14:55', 'KSEA', 'KSLC')).toEqual(['NO_GO', 'CAUTION']);
  expect(await levelsAt('15:59', 'KSEA', 'KSLC')).toEqual(['CAUTION', 'CAUTION']);
  expect(await levelsAt('16:00', 'KSEA', 'KSLC')).toEqual([undefined, 'CAUTION']);
});
