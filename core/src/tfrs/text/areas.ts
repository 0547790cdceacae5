import type { TimeSpan } from '../../time';
import { subtract } from '../outline';
import type { Height, TfrArea } from '../types';
import { followsOn, readBoundary, readCircle, type Figure } from './figure';
import { tokensOf, type Token } from './tokens';

interface Draft {
  figure: Figure;
  heights?: { floor?: Height; ceiling: Height };
  periods: Extract<Token, { is: 'period' }>[];
  cutOuts: Draft[];
}

export interface TextAreas {
  areas: TfrArea[];
  /** Nothing that was described is missing from `areas`. */
  complete: boolean;
}

// Far above any real notice. Figures past the limit are left undrawn; too many different hours
// count as all hours.
const MOST_FIGURES = 50;
const MOST_SCHEDULES = 10;

/** "DEN090012.5" or "THE DEN VOR": a centre that cannot be placed. */
const RADIAL_FIX = /^ (?:THE )?[A-Z]{3}(?: ?\d{6}| VOR)/;

/** "ACFT AT 3000FT-5000FT MUST CALL" is an instruction, and must not lift an area off the ground. */
const isInstruction = ({ floor, gap }: Extract<Token, { is: 'heights' }>) =>
  Boolean(floor?.ft) && /\b(?:ACFT|AIRCRAFT|PILOTS?)\b[^.]*$/.test(gap.slice(-80));

/** Whether the figure that starts at `at` is introduced by "excluding (an area defined as)". */
function isCutOut(tokens: Token[], at: number): boolean {
  const start = tokens[at - 1]?.is === 'opening' && followsOn(tokens[at]) ? at - 1 : at;
  return tokens[start - 1]?.is === 'excluding' && followsOn(tokens[start]);
}

/** Heights and times follow the figures that they belong to. */
function readDrafts(tokens: Token[]): { drafts: Draft[]; complete: boolean } {
  const drafts: Draft[] = [];
  let figures = 0;
  let complete = true;
  let timesLead = false;
  let wantingHeights: Draft[] = [];
  let wantingTimes: Draft[] = [];

  for (let at = 0; at < tokens.length;) {
    const token = tokens[at]!;
    if (token.is === 'radius' || token.is === 'position') {
      if (++figures > MOST_FIGURES) return { drafts, complete: false };
      const { figure, next } =
        token.is === 'radius'
          ? readCircle(tokens, at, token.nm)
          : readBoundary(tokens, at, token.point);
      const draft = figure && { figure, periods: [], cutOuts: [] };
      if (isCutOut(tokens, at) && drafts.length > 0) {
        if (draft) drafts[drafts.length - 1]!.cutOuts.push(draft);
        // What follows a cut-out describes it, unless the area itself is still without heights.
        if (draft && wantingHeights.length === 0) wantingHeights = [draft];
      } else if (draft) {
        drafts.push(draft);
        wantingHeights.push(draft);
        wantingTimes = [...wantingHeights];
      } else if (
        token.is === 'position' ||
        tokens[at - 1]?.is === 'opening' ||
        RADIAL_FIX.test(tokens[at + 1]?.gap ?? '')
      ) {
        complete = false;
        wantingHeights = [];
        wantingTimes = [];
      }
      at = next;
      continue;
    }

    if (token.is === 'opening' && !isCutOut(tokens, at + 1)) {
      const first = tokens[at + 1];
      if (!followsOn(first) || (first.is !== 'radius' && first.is !== 'position')) {
        complete = false;
        wantingHeights = [];
        wantingTimes = [];
      }
    } else if (token.is === 'heights' && !isInstruction(token)) {
      for (const draft of wantingHeights) draft.heights = token;
      wantingHeights = [];
    } else if (token.is === 'period') {
      timesLead ||= figures === 0;
      for (const draft of wantingTimes) draft.periods.push(token);
    }
    at++;
  }
  // Times that stand before their areas would each go to the wrong one, so the notice's own count.
  if (timesLead && drafts.at(-1)?.periods.length === 0) {
    for (const draft of drafts) draft.periods = [];
  }
  return { drafts, complete };
}

const sameHeight = (a?: Height, b?: Height) => a?.ft === b?.ft && a?.datum === b?.datum;

/** A cut-out that frees only some heights stays in the area: the text says what it allows. */
const freesAllHeights = ({ heights: cut }: Draft, { heights: whole }: Draft) =>
  !cut || (sameHeight(cut.floor, whole?.floor) && sameHeight(cut.ceiling, whole?.ceiling));

function areasOf(draft: Draft, validity: TimeSpan, schedule?: string): TfrArea[] {
  const cutOuts = draft.cutOuts.filter((cutOut) => freesAllHeights(cutOut, draft));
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
  const groups = new Map<string | undefined, TimeSpan[]>();
  for (const { span, schedule } of timings) {
    if (!groups.get(schedule)?.push(span)) groups.set(schedule, [span]);
  }
  if (groups.size > MOST_SCHEDULES) return [{ periods: timings.map(({ span }) => span) }];
  return [...groups].map(([schedule, periods]) => ({ periods, schedule }));
}

/** `validity` and `schedule` are the notice's own, for areas that state none. */
export function readTextAreas(body: string, validity: TimeSpan, schedule?: string): TextAreas {
  const { drafts, complete } = readDrafts(tokensOf(body));
  return { areas: drafts.flatMap((draft) => areasOf(draft, validity, schedule)), complete };
}
