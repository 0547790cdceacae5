import type { AllClear, NarrationRequest } from '../api';
import type { BriefingResult } from '../briefing';
import type { BriefingDocument } from '../export';
import { digest } from '../notams';
import { sourceIn } from '../verdict';
import { factsOf } from './facts';

function allClearsOf(result: BriefingResult): Record<AllClear, boolean> {
  const { kind, briefing, verdict, request } = result;
  const { checked } = verdict.coverage;
  const ends = kind === 'ROUTE' ? [briefing.departure, briefing.destination] : [result];
  const tfrs = kind === 'ROUTE' ? briefing.tfrs : briefing.tfrs.map(({ tfr }) => tfr);
  const notams = ends
    .filter((end) => sourceIn(end.briefing, 'notam').status?.ok)
    .map((end) => digest(end.briefing.notams, request.now));
  const closures = notams.flat().flatMap((notam) => notam.closures);
  return {
    noTfrs: checked.includes('tfr') && tfrs.every(({ extent }) => extent === 'general'),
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

/** The facts for the model, and the data that its reply is checked against. */
export const narrationRequestOf = (document: BriefingDocument): NarrationRequest => ({
  facts: factsOf(document),
  goNoGo: document.goNoGo,
  incomplete: document.incomplete,
  allClear: Object.entries(allClearsOf(document.result)).flatMap(([name, holds]) =>
    holds ? name : []
  ),
});
