import type { Airport } from '@preflight/core/airports';
import { errorReplySchema } from '@preflight/core/api';
import { brief } from '@preflight/core/briefing';
import { collectSnapshot, type AirportSnapshot } from '@preflight/core/sources';
import { SECOND } from '@preflight/core/time';
import { numberField } from '@preflight/core/input';
import { documentOf, documentText } from '@preflight/core/export';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS, LIMITS, MINIMUM_RANGES, type LimitName } from '@preflight/core/verdict';
import { Option, type Command } from 'commander';
import { baseUrlSchema } from '../../settings';
import { findAirport, verdictJson } from '../briefing';
import { parserOf } from '../parserOf';

const TIMEOUT = 10 * SECOND;

interface Options extends Partial<Record<LimitName, number>> {
  server?: string;
  demo?: boolean;
  replay?: string[];
  json?: boolean;
}

interface Fetched {
  snapshot: AirportSnapshot;
  demo: boolean;
}

async function fromServer(airport: Airport, server: string): Promise<Fetched> {
  let demo = false;
  const snapshot = await collectSnapshot(
    airport,
    async (path, query, schema) => {
      const url = `${server}${path}?${new URLSearchParams(query)}`;
      const reply = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT) }).catch(() => {
        throw new Error(`${server} did not answer.`);
      });
      demo ||= reply.headers.get('x-preflight-demo') === '1';
      const body: unknown = await reply.json().catch(() => undefined);
      const parsed = schema.safeParse(body);
      if (reply.ok && parsed.success) return parsed.data;
      const refusal = errorReplySchema.safeParse(body).data?.message;
      throw new Error(refusal ?? `${server} gave no usable reply (HTTP ${reply.status}).`);
    },
    Date.now
  );
  return { snapshot, demo };
}

async function inProcess(airport: Airport, { demo = false, replay }: Options): Promise<Fetched> {
  const { withFetcher } = await import('../../briefing/inProcess');
  const snapshot = await withFetcher({ env: process.env, demo, replay }, (fetcher) =>
    collectSnapshot(airport, fetcher, Date.now)
  );
  return { snapshot, demo: demo || replay !== undefined };
}

async function printBriefing(code: string, options: Options): Promise<void> {
  const airport = findAirport(code);
  const { snapshot, demo } = await (options.server
    ? fromServer(airport, options.server)
    : inProcess(airport, options));
  const chosen = Object.entries(LIMITS).flatMap(([flag, { minimum: name }]) => {
    const value = options[flag as LimitName];
    return value === undefined ? [] : [[name, value] as const];
  });
  const result = brief(snapshot, {
    now: Date.now(),
    minimums: { ...DEFAULT_MINIMUMS, ...Object.fromEntries(chosen) },
    defaults: chosen.length === 0,
    units: BASE_UNITS,
  });
  console.log(
    options.json
      ? JSON.stringify({ ...verdictJson(result), demo, snapshot }, null, 2)
      : documentText(documentOf(result, { demo }))
  );
}

export function register(program: Command): void {
  const command = program
    .command('brief')
    .description("print an airport's briefing, with its go/no-go verdict")
    .argument('<airport>', 'an ICAO, FAA or IATA code, such as KDEN')
    .addOption(
      new Option('--server <url>', 'ask a running backend instead of the sources')
        .argParser(parserOf(baseUrlSchema))
        .conflicts(['demo', 'replay'])
    )
    .option('--demo', 'use made-up data')
    .option('--replay <dir...>', 'use the captured upstream replies in these folders')
    .option('--json', 'answer in JSON')
    .action(printBriefing);
  for (const [flag, { minimum: name }] of Object.entries(LIMITS)) {
    const range = MINIMUM_RANGES[name];
    command.option(
      `--${flag} <${BASE_UNITS[range.quantity]}>`,
      `your limit (default: ${DEFAULT_MINIMUMS[name]})`,
      parserOf(numberField(range))
    );
  }
}
