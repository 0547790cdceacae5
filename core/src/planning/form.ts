import { z } from 'zod';
import { numberField, textField } from '../input';
import { fromBaseUnit, toBaseUnit, type Units } from '../units';
import { MAX_WAYPOINTS } from './points';

const LONGEST_POINT = 50;
const ALTITUDE_FT = { min: 500, max: 39_000 };

export const WAYPOINT_USES = ['over', 'stop', 'refuel'] as const;

const optional = (rules: Parameters<typeof numberField>[0]) =>
  z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(numberField(rules).optional());
const gallons = optional({ min: 0, max: 100_000 });

const waypoint = z.object({
  text: textField(LONGEST_POINT),
  use: z.enum(WAYPOINT_USES),
  groundMinutes: optional({ min: 0, max: 24 * 60, whole: true }),
  fuelGal: gallons,
});

/** What the route form asks. Its places and its time are read later, with the airports at hand. */
export const routeFormSchema = ({ height }: Units) =>
  z.object({
    departure: textField(LONGEST_POINT, 'Enter the departure airport.'),
    waypoints: z.array(waypoint).max(MAX_WAYPOINTS),
    destination: textField(LONGEST_POINT, 'Enter the destination airport.'),
    alternate: textField(LONGEST_POINT),
    aircraftId: z.string().min(1, 'Choose an aircraft.'),
    tasKt: numberField({ min: 20, max: 700 }),
    altitudeFt: numberField({
      min: Math.round(fromBaseUnit(ALTITUDE_FT.min, height)),
      max: Math.round(fromBaseUnit(ALTITUDE_FT.max, height)),
    }).transform((typed) => Math.round(toBaseUnit(typed, height))),
    fuelGal: gallons,
    allowanceGal: gallons,
    reserveMinutes: optional({ min: 0, max: 600, whole: true }),
    date: textField(40),
    time: textField(20),
  });

export type RouteTexts = z.input<ReturnType<typeof routeFormSchema>>;
export type RouteAnswers = z.output<ReturnType<typeof routeFormSchema>>;
