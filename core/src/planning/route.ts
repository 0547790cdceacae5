import { z } from 'zod';

/** A planned flight, as it is saved. */
export const routeSchema = z.object({
  id: z.string(),
  /** From departure to destination: airport ids, navaid and fix names, or "lat,lon". */
  points: z.array(z.string()).min(2),
  aircraftId: z.string(),
  departAt: z.iso.datetime({ offset: true }),
  altitudeFt: z.number(),
  tasKt: z.number(),
});

export type Route = z.infer<typeof routeSchema>;

/** "KDEN – HGO – KCOS". */
export const routeTitle = ({ points }: Pick<Route, 'points'>): string => points.join(' – ');

/** The first and the last, or the only one. */
export const endsOf = (points: string[]): string[] =>
  points.filter((_, index) => index === 0 || index === points.length - 1);

export const isSamePlan = (a: Route, b: Route): boolean =>
  routeTitle(a) === routeTitle(b) &&
  (['aircraftId', 'departAt', 'altitudeFt', 'tasKt'] as const).every(
    (field) => a[field] === b[field]
  );
