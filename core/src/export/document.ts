import type { BriefingResult } from '../briefing';
import { notCheckedText } from '../verdict';
import { airportBody } from './airport';
import { routeBody } from './route';
import type { BriefingDocument } from './types';

export function documentOf(result: BriefingResult, { demo = false } = {}): BriefingDocument {
  const { goNoGo, incomplete, summary, warnings, coverage } = result.verdict;
  const body = result.kind === 'ROUTE' ? routeBody(result) : airportBody(result);
  return {
    ...body,
    result,
    goNoGo,
    incomplete,
    summary,
    warnings: warnings.map(({ title, detail }) => `${title}. ${detail}`),
    notChecked: notCheckedText(coverage),
    demoNotice: demo ? 'Demo data, not for flight' : undefined,
    sections: body.sections.filter(({ lines }) => lines.length > 0),
  };
}
