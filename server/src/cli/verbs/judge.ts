import { brief } from '@preflight/core/briefing';
import { snapshotFromTexts, TEXT_SOURCES } from '@preflight/core/sources';
import { json } from 'node:stream/consumers';
import { documentOf, documentText } from '@preflight/core/export';
import { BASE_UNITS } from '@preflight/core/units';
import type { Command } from 'commander';
import { z } from 'zod';
import { describeIssues, messageOf } from '../../errors';
import { findAirport, verdictAndOutlookJson } from '../briefing';
import { givenMinimums, isoTime, minimumsOf } from '../fields';
import { answerJsonLines } from '../jsonLines';

/** In any case, and also as the fields are named: "NOTAMs" is `notam`. */
const sourceName = z
  .string()
  .transform((name) => name.trim().toLowerCase().replace(/s$/, ''))
  .pipe(z.enum(TEXT_SOURCES));

const requestSchema = z.strictObject({
  now: isoTime.optional(),
  at: isoTime.optional(),
  airport: z.string(),
  minimums: givenMinimums.nullish(),
  metar: z.string().nullish(),
  taf: z.string().nullish(),
  notams: z.array(z.string()).max(5000).nullish(),
  tfrs: z.array(z.string()).max(1000).nullish(),
  failed: z.array(sourceName).nullish(),
});

function resultOf(request: z.infer<typeof requestSchema>) {
  const { now = Date.now(), at, airport, minimums, ...texts } = request;
  const snapshot = snapshotFromTexts(findAirport(airport), { ...texts, code: airport }, now);
  return brief(snapshot, { now, at, ...minimumsOf(minimums), units: BASE_UNITS });
}

const HOW_TO_ASK = 'Pipe one JSON object to judge. Add --help for its fields.';

async function readRequest() {
  if (process.stdin.isTTY) throw new Error(HOW_TO_ASK);
  const given = await json(process.stdin).catch((error: unknown) => {
    throw new Error(`${messageOf(error)}. ${HOW_TO_ASK}`);
  });
  const request = requestSchema.safeParse(given);
  if (!request.success) throw new Error(describeIssues(request.error.issues));
  return request.data;
}

export function register(program: Command): void {
  program
    .command('judge')
    .description('work out the go/no-go verdict from raw texts, given as JSON on standard input')
    .option('--json', 'answer in JSON')
    .option('--jsonl', 'read one JSON object a line, and answer one a line')
    .addHelpText(
      'after',
      `
Fields: airport, and any of now, at, minimums, metar, taf, notams, tfrs, failed. For example:
  echo '{"airport": "KPAO", "metar": "KPAO 061153Z 05016KT 10SM CLR 08/M02 A3001"}' | preflight judge`
    )
    .action(async (options: { json?: boolean; jsonl?: boolean }) => {
      if (options.jsonl)
        return answerJsonLines(requestSchema, (request) =>
          verdictAndOutlookJson(resultOf(request))
        );
      const result = resultOf(await readRequest());
      console.log(
        options.json
          ? JSON.stringify(verdictAndOutlookJson(result), null, 2)
          : documentText(documentOf(result))
      );
    });
}
