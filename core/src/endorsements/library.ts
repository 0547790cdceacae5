import { z } from 'zod';
import { AUTHORITIES } from '../authorities';
import { isFact } from './facts';

export const STAGES = ['PRE_SOLO', 'SOLO', 'XC', 'CHECKRIDE', 'ADDITIONAL'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_NAMES: Record<Stage, string> = {
  PRE_SOLO: 'Pre-solo',
  SOLO: 'Solo',
  XC: 'Cross-country (XC)',
  CHECKRIDE: 'Checkride',
  ADDITIONAL: 'Additional',
};

const text = z.string().min(1);
const authority = z.enum(AUTHORITIES);
const facts = z.array(text.refine(isFact, 'This version of the advisor does not know that fact'));

const endorsementSchema = z.object({
  code: text,
  authority,
  stage: z.enum(STAGES),
  title: text,
  regulation: text,
  timeLimit: text.optional(),
  plainText: text,
});

/** Applies when the scenario has every fact of `when` and none of `unless`. */
const ruleSchema = z.object({
  authority,
  when: facts.min(1),
  unless: facts.optional(),
  sign: z.array(text).optional(),
  /** A pair means that either one will do. */
  hold: z.array(z.union([text, z.tuple([text, text])])).optional(),
  /** Code to the condition under which it is needed. */
  onlyIf: z.record(text, text).optional(),
  note: text.optional(),
});

/** The rules travel with the endorsements, because numbers move between revisions. */
export const endorsementLibrarySchema = z
  .object({
    format: z.literal(1),
    version: text,
    /** For each authority, what the content follows and how far it goes. */
    sources: z.record(authority, text),
    endorsements: z.array(endorsementSchema).min(1),
    rules: z.array(ruleSchema),
  })
  .superRefine(({ endorsements, rules }, context) => {
    const known = new Set(endorsements.map((entry) => `${entry.authority} ${entry.code}`));
    if (known.size < endorsements.length) context.addIssue('Two endorsements share a code');
    for (const rule of rules) {
      const named = [rule.sign ?? [], rule.hold ?? [], Object.keys(rule.onlyIf ?? {})].flat(2);
      for (const code of named.map((name) => `${rule.authority} ${name}`)) {
        if (!known.has(code)) context.addIssue(`A rule names ${code}, which is not in the library`);
      }
    }
  });

export type EndorsementLibrary = z.infer<typeof endorsementLibrarySchema>;
export type Endorsement = z.infer<typeof endorsementSchema>;
export type Rule = z.infer<typeof ruleSchema>;

/** In training order, without the empty stages. */
export function groupByStage<Item>(items: Item[], stageOf: (item: Item) => Stage) {
  return STAGES.map((stage) => ({
    stage,
    items: items.filter((item) => stageOf(item) === stage),
  })).filter((group) => group.items.length > 0);
}

export const applying = (rules: Rule[], known: Set<string>): Rule[] =>
  rules.filter(
    ({ when, unless = [] }) =>
      when.every((id) => known.has(id)) && !unless.some((id) => known.has(id))
  );
