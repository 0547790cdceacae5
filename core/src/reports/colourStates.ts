import { COLOURS } from './groups/supplementary';
import type { ForecastPeriod, Metar, Note, Span } from './types';

export interface ColourState {
  code: string;
  /** The least cloud base and visibility that it allows. */
  baseFt: number;
  metres: number;
  black: boolean;
  forecast: boolean;
  /** It closes a trend that gives its own sky or visibility. */
  hasValues: boolean;
  span: Span;
}

/** The first colour is the present one, and any that follows it is a forecast. */
export function colourStatesOf({ notes, remarks, trends, raw }: Metar): ColourState[] {
  const placed: { note: Note; trend?: ForecastPeriod }[] = [
    ...[...notes, ...remarks].map((note) => ({ note })),
    ...trends.flatMap((trend) => trend.notes.map((note) => ({ note, trend }))),
  ];
  return placed
    .filter(({ note }) => note.kind === 'colourState')
    .flatMap(({ note: { parts, span }, trend }, at) =>
      [parts[2] ?? 'BLACK', parts[3]].flatMap((code, second) => {
        if (code === undefined) return [];
        const [, baseFt = Infinity, metres = Infinity] = COLOURS[code] ?? [];
        const isBlack = second ? raw.slice(span.start + 1, span.end).includes('BLACK') : parts[1];
        return {
          code,
          baseFt,
          metres,
          black: Boolean(isBlack) || code === 'BLACK',
          forecast: trend !== undefined || at + second > 0,
          hasValues: Boolean(trend?.stated.sky ?? trend?.stated.visibility),
          span,
        };
      })
    );
}
