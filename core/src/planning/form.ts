import { z } from 'zod';
import { numberField, textField } from '../input';
import { fromBaseUnit, toBaseUnit, type Units } from '../units';
import { MAX_WAYPOINTS } from './points';

const LONGEST_POINT = 50;
const ALTITUDE_FT = { min: 500, max: 39_000 };

/** What the route form asks. Its places and its time are read later, with the airports at hand. */
export const routeFormSchema = ({ height }: Units) =>
  z.object({
    departure: textField(LONGEST_POINT, 'Enter the departure airport.'),
    waypoints: z.array(z.object({ text: textField(LONGEST_POINT) })).max(MAX_WAYPOINTS),
    destination: textField(LONGEST_POINT, 'Enter the destination airport.'),
    aircraftId: z.string().min(1, 'Choose an aircraft.'),
    tasKt: numberField({ min: 20, max: 700 }),
    altitudeFt: numberField({
      min: Math.round(fromBaseUnit(ALTITUDE_FT.min, height)),
      max: Math.round(fromBaseUnit(ALTITUDE_FT.max, height)),
    }).transform((typed) => Math.round(toBaseUnit(typed, height))),
    date: textField(40),
    time: textField(20),
  });

export type RouteTexts = z.input<ReturnType<typeof routeFormSchema>>;
export type RouteAnswers = z.output<ReturnType<typeof routeFormSchema>>;
