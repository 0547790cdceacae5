import type { RoutePoint } from '../api';
import { isNight } from '../sun';
import type { Instant } from '../time';
import type { RouteFlight } from './flight';
import { hopsOf, type NavLeg } from './navLog';

export const DEFAULT_RESERVE_MINUTES = 60;
/** 14 CFR 91.151 and 91.167. */
const LEAST_MINUTES = { day: 30, night: 45, instrument: 45 };

/** For each taxi and climb, until the pilot gives a figure: ten minutes at the cruise burn. */
export const allowanceOf = ({ fuelBurnGph }: { fuelBurnGph: number }): number => fuelBurnGph / 6;

export interface Landing {
  airport: RoutePoint;
  at: Instant;
  /** From the departure. The alternate has the destination's. */
  atNm: number;
  isAlternate: boolean;
  /** Present when fuel was taken on before the take-off that this landing follows. */
  filledGal?: number;
  /** Below 0 when the fuel runs out first. */
  leftGal: number;
  /** At the cruise burn. */
  leftMinutes: number;
  /** Which reserve is the least that may be left. */
  least: { by: keyof typeof LEAST_MINUTES; minutes: number };
  /** A leg since the last filling has no wind to go by. */
  stillAir: boolean;
}

export interface FuelPlan {
  allowanceGal: number;
  reserveMinutes: number;
  landings: Landing[];
}

/** Undefined without a burn, or without knowing what is on board. */
export function planFuel(flight: RouteFlight): FuelPlan | undefined {
  const { snapshot, request, log, toAlternate } = flight;
  const { route, aircraft } = snapshot;
  const { fuelBurnGph, fuelCapacityGal } = aircraft;
  const fullGal = fuelCapacityGal || route.fuelGal;
  if (!fuelBurnGph || fullGal === undefined) return undefined;
  const allowanceGal = route.allowanceGal ?? allowanceOf(aircraft);

  const landings: Landing[] = [];
  const land = (legs: NavLeg[], filling?: { fuelGal?: number }) => {
    const before = filling ? undefined : landings[landings.length - 1];
    const leg = legs[legs.length - 1]!;
    // The way to the alternate follows a missed landing, with no taxi.
    const isAlternate = leg === toAlternate;
    const filledGal = filling && Math.min(filling.fuelGal ?? fullGal, fuelCapacityGal || Infinity);
    const usedGal = legs.reduce(
      (sum, { used }) => sum + used.fuelGal,
      isAlternate ? 0 : allowanceGal
    );
    const leftGal = (filledGal ?? before!.leftGal) - usedGal;
    const light = isNight(leg.to, leg.endAt) ? 'night' : 'day';
    const by = request.minimums.instrument ? 'instrument' : light;
    landings.push({
      airport: leg.to,
      at: leg.endAt,
      atNm: isAlternate ? log.distanceNm : leg.startNm + leg.distanceNm,
      isAlternate,
      filledGal,
      leftGal,
      leftMinutes: (leftGal / fuelBurnGph) * 60,
      least: { by, minutes: LEAST_MINUTES[by] },
      stillAir: !!before?.stillAir || legs.some(({ problem }) => problem),
    });
  };

  let filling: { fuelGal?: number } | undefined = route;
  for (const legs of hopsOf(log)) {
    land(legs, filling);
    const { stop } = legs[legs.length - 1]!;
    filling = stop?.refuel ? stop : undefined;
  }
  if (toAlternate) land([toAlternate]);
  const { reserveMinutes = DEFAULT_RESERVE_MINUTES } = route;
  return { allowanceGal, reserveMinutes, landings };
}

/** The verdict that the fuel left at a landing leads to, if it is short. */
export function shortageAt({ leftMinutes, least }: Landing, { reserveMinutes }: FuelPlan) {
  if (leftMinutes < least.minutes) return 'NO_GO';
  return leftMinutes < reserveMinutes ? 'CAUTION' : undefined;
}
