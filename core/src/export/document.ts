import { alsoText, type BriefingResult } from '../briefing';
import { endsOf, routeTitle } from '../planning';
import { toIso } from '../time';
import { minimumsTitle, notCheckedText } from '../verdict';
import { airportBody } from './airport';
import { routeBody } from './route';
import type { BriefingDocument } from './types';

export function documentOf(result: BriefingResult, { demo = false } = {}): BriefingDocument {
  const { goNoGo, incomplete, summary, warnings, coverage } = result.verdict;
  const body = result.kind === 'ROUTE' ? routeBody(result) : airportBody(result);
  return {
    ...body,
    result,
    title: routeTitle({ points: body.places }),
    subtitle: `${body.subtitle} · ${minimumsTitle(result.request)}`,
    goNoGo,
    incomplete,
    summary,
    also: alsoText(result.verdict),
    warnings: warnings.map(({ title, detail }) => `${title}. ${detail}`),
    notChecked: notCheckedText(coverage),
    demoNotice: demo ? 'Demo data, not for flight' : undefined,
    sections: body.sections.filter(({ lines }) => lines.length > 0),
  };
}

/** "Preflight-KDEN-KCOS-2027-03-10-1500Z", with no extension. A route is named by its ends. */
export function fileNameOf({ places, result }: BriefingDocument): string {
  const ends = endsOf(places).map((id) => id.replace(/\W/g, ''));
  const stamp = toIso(result.request.now).slice(0, 16).replace('T', '-').replace(':', '');
  return ['Preflight', ...ends, `${stamp}Z`].join('-');
}
