import { NARRATION_LIMITS, type AllClear, type NarrationRequest } from '../api';
import type { BriefingResult } from '../briefing';
import type { BriefingDocument } from '../export';
import { digest } from '../notams';
import { concernsPilots, firstOfEach, sourceIn, type Verdict } from '../verdict';
import { factsOf } from './facts';

function allClearsOf(result: BriefingResult): Record<AllClear, boolean> {
  const { kind, briefing, verdict, request } = result;
  const { checked } = verdict.coverage;
  const ends = kind === 'ROUTE' ? briefing.visits : [result];
  const tfrs = kind === 'ROUTE' ? briefing.tfrs : briefing.tfrs.map(({ tfr }) => tfr);
  const notams = ends
    .filter((end) => sourceIn(end.briefing, 'notam').status?.ok)
    .map((end) => digest(end.briefing.notams, request.now));
  const closures = notams.flat().flatMap((notam) => notam.closures);
  return {
    noTfrs: checked.includes('tfr') && !tfrs.some(concernsPilots),
    // The facts of a route say so of each end by itself.
    noNotams: notams.some(({ length }) => length === 0),
    noClosures:
      checked.includes('notam') &&
      verdict.reasons.every(({ topic }) => topic !== 'closure') &&
      closures.every(({ subject }) => subject !== 'airport' && subject !== 'runway'),
    withinMinimums: ends
      .flatMap((end) => end.verdict.margins)
      .every(({ standing }) => standing === 'clear' || standing === 'near'),
  };
}

/** One of each kind, among the reasons that are as grave as the verdict. */
const decidingOf = ({ reasons, goNoGo }: Verdict) =>
  firstOfEach(
    reasons.filter(({ level }) => level === goNoGo),
    ({ topic }) => topic
  )
    .slice(0, NARRATION_LIMITS.reasons)
    .map(({ text, value }) => ({
      text: text.slice(0, NARRATION_LIMITS.reasonLength),
      measured: value !== undefined,
    }));

/** A model's words, after the reasons in our own. The deciding one goes with the verdict, above. */
export const withReasons = ({ result }: BriefingDocument, retelling: string): string =>
  [
    result.verdict.otherReasons
      .filter(({ level }) => level !== 'NOTE')
      .map(({ text }) => text)
      .join(' '),
    retelling,
  ]
    .filter(Boolean)
    .join('\n\n');

/** The facts for the model, and the data that its reply is checked against. */
export const narrationRequestOf = (document: BriefingDocument): NarrationRequest => ({
  facts: factsOf(document),
  goNoGo: document.goNoGo,
  incomplete: document.incomplete,
  deciding: decidingOf(document.result.verdict),
  allClear: Object.entries(allClearsOf(document.result)).flatMap(([name, holds]) =>
    holds ? name : []
  ),
});
