import { text as readAll } from 'node:stream/consumers';
import { NOT_RECOGNISED, splitPasted, type PastedKind } from '@preflight/core/pasted';
import { MAX_TFR_XML_LENGTH } from '@preflight/core/tfrs';
import { fromIso, type Instant } from '@preflight/core/time';
import { BASE_UNITS, formatNumber, type Wording } from '@preflight/core/units';
import type { Command } from 'commander';
import { z } from 'zod';
import { messageOf } from '../../errors';
import * as advisory from '../decode/advisory';
import * as guidance from '../decode/guidance';
import * as metar from '../decode/metar';
import * as notam from '../decode/notam';
import * as taf from '../decode/taf';
import * as tfr from '../decode/tfr';
import { answerJsonLines } from '../jsonLines';

interface Decoder {
  toJson(raw: string, now: Instant): object;
  toText(raw: string, wording: Wording, now: Instant): string;
}

const DECODERS: Record<PastedKind, Decoder> = {
  metar,
  taf,
  guidance,
  notam,
  tfr,
  sigmet: advisory,
  cwa: advisory,
  airmet: advisory,
  pirep: advisory,
};

const isoTime = z.iso.datetime({ offset: true });

const requestSchema = z.strictObject({
  kind: z.enum(Object.keys(DECODERS) as PastedKind[]),
  raw: z.string().regex(/\S/, 'There is no text to decode.'),
  now: isoTime.optional(),
});

function timeOf(iso: string | undefined): Instant {
  if (iso === undefined) return Date.now();
  if (isoTime.safeParse(iso).success) return fromIso(iso);
  throw new Error(`"${iso}" is not a time. Write it like 2027-01-06T12:00:00Z.`);
}

async function textOf(words: string[]): Promise<string> {
  const text =
    words.length > 0 || process.stdin.isTTY ? words.join(' ') : await readAll(process.stdin);
  if (text.trim() === '')
    throw new Error('Give the text to decode, in quotes or on standard input.');
  if (text.length <= MAX_TFR_XML_LENGTH) return text;
  const limit = formatNumber(MAX_TFR_XML_LENGTH);
  throw new Error(`The text may hold at most ${limit} characters. Use --jsonl for more.`);
}

/** A piece that cannot be decoded is reported in its place, and the rest still are. */
function printDecoded(text: string, now: Instant, asJson: boolean): void {
  const answers = splitPasted(text).map(({ kind, raw }) => {
    try {
      if (!kind) throw new Error(NOT_RECOGNISED);
      const { toJson, toText } = DECODERS[kind];
      return asJson ? { kind, ...toJson(raw, now) } : toText(raw, { units: BASE_UNITS }, now);
    } catch (error) {
      process.exitCode = 1;
      return asJson ? { raw, error: messageOf(error) } : `${raw}\n\n${messageOf(error)}`;
    }
  });
  console.log(asJson ? JSON.stringify(answers, null, 2) : answers.join('\n\n---\n\n'));
}

export function register(program: Command): void {
  program
    .command('decode')
    .description(
      'put METARs, TAFs, NOTAMs, TFRs, SIGMETs, AIRMETs, CWAs and pilot reports into plain language'
    )
    .argument('[text...]', 'one or more reports; without it, standard input is read')
    .option('--json', 'print a JSON array, with an object for each report')
    .option('--jsonl', 'read {kind, raw, now} a line from standard input, and answer one a line')
    .option('--now <time>', 'the time that gives reports their month and year (default: now)')
    .action(async (words: string[], options: { json?: true; jsonl?: true; now?: string }) => {
      const now = timeOf(options.now);
      if (!options.jsonl) return printDecoded(await textOf(words), now, options.json ?? false);
      await answerJsonLines(requestSchema, (request) =>
        DECODERS[request.kind].toJson(request.raw, request.now ? fromIso(request.now) : now)
      );
    });
}
