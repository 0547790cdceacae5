import { z } from 'zod';
import { numberField, textField } from '../input';
import { measureIn } from '../loading';
import { fromBaseUnit, toBaseUnit, type Units } from '../units';
import { MAX_WAYPOINTS } from './points';

const LONGEST_POINT = 50;
const ALTITUDE_FT = { min: 500, max: 39_000 };

export const WAYPOINT_USES = ['over', 'stop', 'refuel'] as const;

const optional = (field: z.ZodType<number, string>) =>
  z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(field.optional());
const minutes = (max: number) => optional(numberField({ min: 0, max, whole: true }));
const fuelIn = ({ fuel }: Units, tanksGal: number[]) =>
  optional(measureIn(fuel, { min: 0, max: 100_000 }, tanksGal));

/** What the route form asks. Its places and its time are read later, with the airports at hand. */
export const routeFormSchema = (units: Units, tanksGal: number[] = []) =>
  z.object({
    departure: textField(LONGEST_POINT, 'Enter the departure airport.'),
    waypoints: z
      .array(
        z.object({
          text: textField(LONGEST_POINT),
          use: z.enum(WAYPOINT_USES),
          groundMinutes: minutes(24 * 60),
          fuelGal: fuelIn(units, tanksGal),
        })
      )
      .max(MAX_WAYPOINTS),
    destination: textField(LONGEST_POINT, 'Enter the destination airport.'),
    alternate: textField(LONGEST_POINT),
    aircraftId: z.string().min(1, 'Choose an aircraft.'),
    tasKt: optional(numberField({ min: 20, max: 700 })),
    altitudeFt: numberField({
      min: Math.round(fromBaseUnit(ALTITUDE_FT.min, units.height)),
      max: Math.round(fromBaseUnit(ALTITUDE_FT.max, units.height)),
    }).transform((typed) => Math.round(toBaseUnit(typed, units.height))),
    fuelGal: fuelIn(units, tanksGal),
    allowanceGal: fuelIn(units, tanksGal),
    reserveMinutes: minutes(600),
    date: textField(40),
    time: textField(20),
  });

export type RouteTexts = z.input<ReturnType<typeof routeFormSchema>>;
export type RouteAnswers = z.output<ReturnType<typeof routeFormSchema>>;
