import { waypointsReplySchema } from '@preflight/core/api';
import { brief, type BriefingResult } from '@preflight/core/briefing';
import { documentOf, documentText } from '@preflight/core/export';
import { numberField } from '@preflight/core/input';
import {
  collectRouteSnapshot,
  MAX_WAYPOINTS,
  namesToLookUp,
  resolvePoints,
} from '@preflight/core/planning';
import { collectSnapshot } from '@preflight/core/sources';
import { toIso, type Instant } from '@preflight/core/time';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS, LIMITS, MINIMUM_RANGES, type LimitName } from '@preflight/core/verdict';
import { Option, type Command } from 'commander';
import { z } from 'zod';
import { directory } from '../../directory';
import { baseUrlSchema } from '../../settings';
import { withBackend, type Backend, type Origin } from '../backend';
import { findAirport, verdictAndOutlookJson, verdictJson } from '../briefing';
import { givenMinimums, isoTime, minimumsOf } from '../fields';
import { answerJsonLines } from '../jsonLines';
import { parserOf } from '../parserOf';

const RANGES = {
  altitudeFt: { min: 500, max: 39_000 },
  tasKt: { min: 20, max: 700 },
  fuelBurnGph: { min: 0.1, max: 1000 },
  fuelGal: { min: 0, max: 100_000 },
};
const within = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);

const requestSchema = z.strictObject({
  airport: z.string().optional(),
  route: z
    .array(z.string())
    .min(2)
    .max(MAX_WAYPOINTS + 2)
    .optional(),
  altitudeFt: within(RANGES.altitudeFt).optional(),
  tasKt: within(RANGES.tasKt).optional(),
  fuelBurnGph: within(RANGES.fuelBurnGph).optional(),
  fuelGal: within(RANGES.fuelGal).optional(),
  at: isoTime.nullish(),
  minimums: givenMinimums.nullish(),
});

type Request = z.infer<typeof requestSchema>;

interface Options extends Origin, Partial<Record<LimitName, number>> {
  now?: Instant;
  at?: Instant;
  altitude?: number;
  tas?: number;
  burn?: number;
  fuel?: number;
  json?: boolean;
  jsonl?: boolean;
}

async function findPoints(typed: string[], { fetcher }: Backend) {
  const ids = namesToLookUp(typed).join();
  const lookedUp = ids ? (await fetcher('/waypoints', { ids }, waypointsReplySchema)).points : [];
  const found = resolvePoints(typed, directory, lookedUp);
  if ('points' in found) return found.points;
  throw new Error(found.problems.map(({ message }) => message).join(' '));
}

async function snapshotOf(request: Request, backend: Backend) {
  const { airport, route: typed, altitudeFt, tasKt, fuelBurnGph, fuelGal, at } = request;
  const { fetcher, clock } = backend;
  if (airport !== undefined && !(typed ?? altitudeFt ?? tasKt ?? fuelBurnGph ?? fuelGal)) {
    return collectSnapshot(findAirport(airport), fetcher, clock);
  }
  if (airport !== undefined || !typed || !altitudeFt || !tasKt) {
    throw new Error('Give either an airport, or a route with its altitude and true airspeed.');
  }
  const points = await findPoints(typed, backend);
  const route = {
    id: '',
    aircraftId: '',
    points: points.map(({ id }) => id),
    departAt: toIso(at ?? clock()),
    altitudeFt,
    tasKt,
    fuelGal,
  };
  const aircraft = { tail: '', fuelBurnGph: fuelBurnGph ?? 0 };
  return collectRouteSnapshot({ route, points, aircraft }, directory, fetcher, clock);
}

const resultOf = async (request: Request, backend: Backend): Promise<BriefingResult> =>
  brief(await snapshotOf(request, backend), {
    ...minimumsOf(request.minimums),
    now: backend.clock(),
    at: request.at ?? undefined,
    units: BASE_UNITS,
  });

function requestOf(places: string[], options: Options): Request {
  const limits = Object.entries(LIMITS).flatMap(([flag, { minimum }]) => {
    const value = options[flag as LimitName];
    return value === undefined ? [] : [[minimum, value] as const];
  });
  return {
    ...(places.length > 1 ? { route: places } : { airport: places[0] }),
    altitudeFt: options.altitude,
    tasKt: options.tas,
    fuelBurnGph: options.burn,
    fuelGal: options.fuel,
    at: options.at,
    minimums: Object.fromEntries(limits),
  };
}

function checkUsage(places: string[], options: Options): void {
  const { jsonl, now, demo, replay, altitude, tas, burn } = options;
  const refuse = (message: string) => {
    throw new Error(message);
  };
  if (now !== undefined && !demo && !replay) refuse('--now needs --replay or --demo.');
  if (jsonl && places.length > 0) refuse('With --jsonl, each line names its airport or route.');
  if (!jsonl && places.length === 0) refuse('Name an airport, or the points of a route.');
  if (places.length > MAX_WAYPOINTS + 2) refuse(`A route has at most ${MAX_WAYPOINTS} waypoints.`);
  if (places.length > 1 && !(altitude && tas && burn))
    refuse('A route needs --altitude, --tas and --burn.');
  if (places.length === 1) findAirport(places[0]!);
}

async function run(places: string[], options: Options): Promise<void> {
  checkUsage(places, options);
  const { now } = options;
  const given = requestOf(places, options);
  await withBackend(options, now === undefined ? Date.now : () => now, async (backend) => {
    if (options.jsonl) {
      return answerJsonLines(requestSchema, async (line) => {
        const minimums = { ...given.minimums, ...line.minimums };
        return verdictJson(await resultOf({ ...line, at: line.at ?? given.at, minimums }, backend));
      });
    }
    const result = await resultOf(given, backend);
    const demo = backend.isDemo();
    console.log(
      options.json
        ? JSON.stringify(
            { ...verdictAndOutlookJson(result), demo, snapshot: result.snapshot },
            null,
            2
          )
        : documentText(documentOf(result, { demo }))
    );
  });
}

export function register(program: Command): void {
  const number = (name: keyof typeof RANGES) => parserOf(numberField(RANGES[name]));
  const command = program
    .command('brief')
    .description('print the briefing of an airport or a route, with its go/no-go verdict')
    .argument('[places...]', 'an airport, such as KDEN, or the points of a route')
    .addOption(
      new Option('--server <url>', 'ask a running backend instead of the sources')
        .argParser(parserOf(baseUrlSchema))
        .conflicts(['demo', 'replay'])
    )
    .addOption(new Option('--demo', 'use made-up data').conflicts('replay'))
    .option('--replay <dir...>', 'use the captured upstream replies in these folders')
    .option('--now <time>', 'with --replay or --demo, stop the clock here', parserOf(isoTime))
    .option('--at <time>', 'a later time to judge, or the departure time', parserOf(isoTime))
    .option('--altitude <ft>', "a route's cruising altitude", number('altitudeFt'))
    .option('--tas <kt>', "a route's true airspeed", number('tasKt'))
    .option('--burn <gph>', "a route's fuel burn", number('fuelBurnGph'))
    .option('--fuel <gal>', 'the fuel on board, to check the reserve', number('fuelGal'))
    .option('--json', 'answer in JSON')
    .addOption(
      new Option(
        '--jsonl',
        'read {airport} or {route, altitudeFt, tasKt} a line, and answer one a line'
      ).conflicts(['altitude', 'tas', 'burn', 'fuel'])
    )
    .action(run);
  for (const [flag, { minimum: name }] of Object.entries(LIMITS)) {
    const range = MINIMUM_RANGES[name];
    command.option(
      `--${flag} <${BASE_UNITS[range.quantity]}>`,
      `your limit (default: ${DEFAULT_MINIMUMS[name]})`,
      parserOf(numberField(range))
    );
  }
}
