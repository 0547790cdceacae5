import { grouped } from '../../lists';
import type { TimeSpan } from '../../time';
import { subtract } from '../outline';
import type { Height, TfrArea } from '../types';
import { followsDirectly, readBoundary, readCircle, type Figure } from './figure';
import { tokensOf, type Token } from './tokens';

interface Draft {
  figure: Figure;
  heights?: { floor?: Height; ceiling: Height };
  periods: Extract<Token, { kind: 'period' }>[];
  cutOuts: Draft[];
}

export interface TextAreas {
  areas: TfrArea[];
  /** Nothing that was described is missing from `areas`. */
  complete: boolean;
}

// Far above any real notice. Figures past the limit are left undrawn; too many different hours
// count as all hours.
const MAX_FIGURES = 50;
const MAX_SCHEDULES = 10;

/** "DEN090012.5" or "THE DEN VOR": a centre that cannot be placed. */
const RADIAL_FIX = /^ (?:THE )?[A-Z]{3}(?: ?\d{6}| VOR)/;

/** "ACFT AT 3000FT-5000FT MUST CALL" is an instruction, and must not lift an area off the ground. */
const isInstruction = ({ floor, gap }: Extract<Token, { kind: 'heights' }>) =>
  Boolean(floor?.ft) && /\b(?:ACFT|AIRCRAFT|PILOTS?)\b[^.]*$/.test(gap.slice(-80));

/** Whether the figure that starts at `at` is introduced by "excluding (an area defined as)". */
function isCutOut(tokens: Token[], at: number): boolean {
  const start = tokens[at - 1]?.kind === 'opening' && followsDirectly(tokens[at]) ? at - 1 : at;
  return tokens[start - 1]?.kind === 'excluding' && followsDirectly(tokens[start]);
}

/** Heights and times follow the figures that they belong to. */
function readDrafts(tokens: Token[]): { drafts: Draft[]; complete: boolean } {
  const drafts: Draft[] = [];
  let figures = 0;
  let complete = true;
  let timesComeFirst = false;
  let awaitingHeights: Draft[] = [];
  let awaitingTimes: Draft[] = [];
  const skipUndrawnArea = () => {
    complete = false;
    awaitingHeights = [];
    awaitingTimes = [];
  };

  for (let at = 0; at < tokens.length;) {
    const token = tokens[at]!;
    if (token.kind === 'radius' || token.kind === 'position') {
      if (++figures > MAX_FIGURES) return { drafts, complete: false };
      const { figure, next } =
        token.kind === 'radius'
          ? readCircle(tokens, at, token.nm)
          : readBoundary(tokens, at, token.point);
      const draft = figure && { figure, periods: [], cutOuts: [] };
      if (isCutOut(tokens, at) && drafts.length > 0) {
        if (draft) drafts[drafts.length - 1]!.cutOuts.push(draft);
        // What follows a cut-out describes it, unless the area itself is still without heights.
        if (draft && awaitingHeights.length === 0) awaitingHeights = [draft];
      } else if (draft) {
        drafts.push(draft);
        awaitingHeights.push(draft);
        awaitingTimes = [...awaitingHeights];
      } else if (
        token.kind === 'position' ||
        tokens[at - 1]?.kind === 'opening' ||
        RADIAL_FIX.test(tokens[at + 1]?.gap ?? '')
      ) {
        skipUndrawnArea();
      }
      at = next;
      continue;
    }

    if (token.kind === 'opening' && !isCutOut(tokens, at + 1)) {
      const first = tokens[at + 1];
      if (!followsDirectly(first) || (first.kind !== 'radius' && first.kind !== 'position')) {
        skipUndrawnArea();
      }
    } else if (token.kind === 'heights' && !isInstruction(token)) {
      for (const draft of awaitingHeights) draft.heights = token;
      awaitingHeights = [];
    } else if (token.kind === 'period') {
      timesComeFirst ||= figures === 0;
      for (const draft of awaitingTimes) draft.periods.push(token);
    }
    at++;
  }
  // Times written before their areas would be mismatched, so use the notice's validity.
  if (timesComeFirst && drafts.at(-1)?.periods.length === 0) {
    for (const draft of drafts) draft.periods = [];
  }
  return { drafts, complete };
}

const sameHeight = (a?: Height, b?: Height) => a?.ft === b?.ft && a?.datum === b?.datum;

/** An exclusion that covers only some heights is not cut out of the area. */
const excludesAllHeights = ({ heights: cut }: Draft, { heights: whole }: Draft) =>
  !cut || (sameHeight(cut.floor, whole?.floor) && sameHeight(cut.ceiling, whole?.ceiling));

function areasOf(draft: Draft, validity: TimeSpan, schedule?: string): TfrArea[] {
  const cutOuts = draft.cutOuts.filter((cutOut) => excludesAllHeights(cutOut, draft));
  const shapes =
    cutOuts.length > 0
      ? subtract(
          draft.figure.polygon,
          cutOuts.map(({ figure }) => figure.polygon)
        )
      : [draft.figure];
  const timings = draft.periods.length > 0 ? draft.periods : [{ span: validity, schedule }];
  const { floor, ceiling } = draft.heights ?? {};

  return groupBySchedule(
    timings.map(({ span, schedule: own }) => ({
      // "Immediately" and "until further notice" defer to the notice's own times.
      span: {
        from: Number.isFinite(span.from) ? span.from : Math.min(validity.from, span.to - 1),
        to: Number.isFinite(span.to) ? span.to : Math.max(validity.to, span.from + 1),
      },
      schedule: own ?? schedule,
    }))
  ).flatMap((timing) => shapes.map((shape) => ({ ...shape, floor, ceiling, ...timing })));
}

/** An area keeps one schedule, so periods with different hours become areas of their own. */
export function groupBySchedule(
  timings: { span: TimeSpan; schedule?: string }[]
): Pick<TfrArea, 'periods' | 'schedule'>[] {
  const groups = grouped(timings.map(({ span, schedule }) => [schedule, span]));
  if (groups.size > MAX_SCHEDULES) return [{ periods: timings.map(({ span }) => span) }];
  return [...groups].map(([schedule, periods]) => ({ periods, schedule }));
}

/** `validity` and `schedule` are the notice's own, for areas that state none. */
export function readTextAreas(body: string, validity: TimeSpan, schedule?: string): TextAreas {
  const { drafts, complete } = readDrafts(tokensOf(body));
  return { areas: drafts.flatMap((draft) => areasOf(draft, validity, schedule)), complete };
}
