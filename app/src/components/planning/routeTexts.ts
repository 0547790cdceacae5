import { numberText, parseNumber } from '@preflight/core/input';
import { storedFrom, textIn } from '@preflight/core/loading';
import type { Route, RouteTexts } from '@preflight/core/planning';
import { fromIso, toIso } from '@preflight/core/time';
import { fromBaseUnit, type Units } from '@preflight/core/units';

export const EMPTY_WAYPOINT = { text: '', use: 'over', groundMinutes: '', fuelGal: '' } as const;

export const EMPTY_FORM: RouteTexts = {
  departure: '',
  waypoints: [],
  destination: '',
  alternate: '',
  aircraftId: '',
  tasKt: '',
  altitudeFt: '',
  fuelGal: '',
  allowanceGal: '',
  reserveMinutes: '',
  date: '',
  time: '',
};

const asText = (value?: number) => (value === undefined ? '' : numberText(value));

export const altitudeText = (altitudeFt: number, height: Units['height']) =>
  asText(Math.round(fromBaseUnit(altitudeFt, height)));

/** A saved route, as the form shows it. */
export function textsOf(route: Route, units: Units): RouteTexts {
  const { points, stops, departAt } = route;
  const zulu = fromIso(departAt) > Date.now() ? toIso(fromIso(departAt)) : undefined;
  return {
    departure: points[0] ?? '',
    waypoints: points.slice(1, -1).map((text, index) => {
      const stop = stops?.find((one) => one.index === index + 1);
      return {
        text,
        use: stop ? (stop.refuel ? 'refuel' : 'stop') : 'over',
        groundMinutes: asText(stop?.groundMinutes),
        fuelGal: textIn(units.fuel, stop?.fuelGal),
      };
    }),
    destination: points[points.length - 1] ?? '',
    alternate: route.alternate ?? '',
    aircraftId: route.aircraftId,
    tasKt: route.aircraftSpeed ? '' : asText(route.tasKt),
    altitudeFt: altitudeText(route.altitudeFt, units.height),
    fuelGal: textIn(units.fuel, route.fuelGal),
    allowanceGal: textIn(units.fuel, route.allowanceGal),
    reserveMinutes: asText(route.reserveMinutes),
    date: zulu?.slice(0, 10) ?? '',
    time: zulu ? `${zulu.slice(11, 16)}Z` : '',
  };
}

/** The same amounts of fuel in another unit. An empty field would mean full tanks. */
export function withFuelIn(texts: RouteTexts, was: Units['fuel'], unit: Units['fuel']): RouteTexts {
  const convert = (typed: string) => {
    const read = parseNumber(typed);
    return 'value' in read ? textIn(unit, storedFrom(was, read.value)) : typed;
  };
  return {
    ...texts,
    waypoints: texts.waypoints.map((one) => ({ ...one, fuelGal: convert(one.fuelGal) })),
    fuelGal: convert(texts.fuelGal),
    allowanceGal: convert(texts.allowanceGal),
  };
}
