import { AUTHORITIES, AUTHORITY_NAMES, type Authority } from '@preflight/core/authorities';
import content from '@preflight/core/data/endorsements.json' with { type: 'json' };
import {
  NEED_NAMES,
  NO_MATCH,
  STAGE_NAMES,
  advise,
  endorsementLibrarySchema,
  type Advice,
  type AdvisedEndorsement,
} from '@preflight/core/endorsements';
import type { Command } from 'commander';
import { z } from 'zod';
import { answerJsonLines } from '../jsonLines';

const SPELLINGS: Record<Authority, RegExp> = {
  FAA: /^(faa|usa?|unitedstates)$/,
  EASA: /^(easa|eu|europe)$/,
  TC: /^(tc|tcca|(transport)?canada)$/,
  CASA: /^(casa|australia)$/,
  CAANZ: /^(caanz|nzcaa|nz|(caa)?newzealand)$/,
};
const CHOICES = Object.values(AUTHORITY_NAMES).join(', ');

function authorityNamed(name: string): Authority {
  const letters = name.toLowerCase().replace(/[^a-z]/g, '');
  const authority = AUTHORITIES.find((known) => SPELLINGS[known].test(letters));
  if (!authority) throw new Error(`"${name}" is not an authority. Use one of ${CHOICES}.`);
  return authority;
}

function itemLines({ endorsement, need, condition, alternative }: AdvisedEndorsement): string[] {
  const { code, title, regulation, timeLimit, plainText } = endorsement;
  const details = [
    condition && `${NEED_NAMES.onlyIf}: ${condition}`,
    plainText,
    timeLimit ? `${regulation}. Time limit: ${timeLimit}` : regulation,
  ];
  return [
    `  [${NEED_NAMES[need]}] ${code} ${title}${alternative ? ` (or ${alternative})` : ''}`,
    ...details.flatMap((line) => (line ? `    ${line}` : [])),
  ];
}

function toText(
  { understood, ruledOut, unplaced, questions, groups, notes }: Advice,
  source: string
): string {
  const listed = (name: string, labels: string[]) =>
    labels.length > 0 ? [`${name}: ${labels.join('; ')}`] : [];
  const paragraphs = [
    [
      ...listed('Understood', understood),
      ...listed('Ruled out', ruledOut),
      ...listed('Not placed', unplaced),
    ],
    unplaced[0] && understood[0] ? ['Check what was understood before you sign.'] : [],
    questions.map(({ text }) => `${text} Say so in the scenario for an exact answer.`),
    ...groups.map(({ stage, items }) => [STAGE_NAMES[stage], ...items.flatMap(itemLines)]),
    groups.length === 0 ? [NO_MATCH] : [],
    [...notes, source],
  ];
  return paragraphs.flatMap((lines) => lines.join('\n') || []).join('\n\n');
}

export function register(program: Command): void {
  program
    .command('advise')
    .description('list the endorsements that a training scenario needs')
    .argument('[scenario...]', 'in your own words, 10 to 1,000 characters')
    .option('--authority <name>', CHOICES, 'FAA')
    .option('--jsonl', 'read {text, authority} objects, one a line, and answer each as JSON')
    .action(async (words: string[], options: { authority: string; jsonl?: boolean }) => {
      const library = endorsementLibrarySchema.parse(content);
      const authority = authorityNamed(options.authority);
      if (!options.jsonl) {
        console.log(
          toText(advise(library, words.join(' '), authority), library.sources[authority])
        );
        return;
      }
      const request = z.strictObject({ text: z.string(), authority: z.string().nullish() });
      await answerJsonLines(request, (line) => {
        const advice = advise(library, line.text, authorityNamed(line.authority ?? authority));
        return advice.groups.length > 0 ? advice : { ...advice, message: NO_MATCH };
      });
    });
}
