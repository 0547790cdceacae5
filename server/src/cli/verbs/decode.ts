import { text as readAll } from 'node:stream/consumers';
import { reportKind, splitReports } from '@preflight/core/reports';
import { fromIso, type Instant } from '@preflight/core/time';
import { BASE_UNITS, type Wording } from '@preflight/core/units';
import type { Command } from 'commander';
import { z } from 'zod';
import { answerJsonLines } from '../jsonLines';

interface Decoder {
  toJson(raw: string, now: Instant): object;
  toText(raw: string, wording: Wording): string;
}

const DECODERS = {
  metar: () => import('../decode/metar'),
  taf: () => import('../decode/taf'),
  tfr: () => import('../decode/tfr'),
} satisfies Record<string, () => Promise<Decoder>>;

type Kind = keyof typeof DECODERS;

const loaded: Partial<Record<Kind, Decoder>> = {};
const decoderOf = async (kind: Kind): Promise<Decoder> => (loaded[kind] ??= await DECODERS[kind]());

const requestSchema = z.object({
  kind: z.enum(Object.keys(DECODERS) as Kind[]),
  raw: z.string(),
  now: z.iso.datetime({ offset: true }).optional(),
});

export function register(program: Command): void {
  program
    .command('decode')
    .argument('[text...]')
    .option('--json')
    .option('--jsonl')
    .action(async (words: string[], options) => {
      if (options.jsonl) {
        return answerJsonLines(requestSchema, async ({ kind, raw, now }) =>
          (await decoderOf(kind)).toJson(raw, now ? fromIso(now) : Date.now())
        );
      }
      for (const raw of splitReports(words.join(' ') || (await readAll(process.stdin)))) {
        const decoder = await decoderOf(reportKind(raw) ?? 'metar');
        console.log(decoder.toText(raw, { units: BASE_UNITS, now: Date.now() }));
      }
    });
}
