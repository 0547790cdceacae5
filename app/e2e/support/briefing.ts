import { HOUR, MINUTE } from '@preflight/core/time';
import { dayHour, dayTime } from '../../../server/src/standin/stamps';

export const MINIMUMS = {
  minCeilingFt: 1500,
  minVisibilitySm: 3,
  maxWindKt: 25,
  maxGustKt: 30,
  maxCrosswindKt: 15,
};

export const denverMetar = (groups: string, minutesOld = 10) =>
  `METAR KDEN ${dayTime(Date.now() - minutesOld * MINUTE)}Z ${groups} 08/M02 A3001`;

export function denverTaf(changes = '') {
  const from = Date.now() - HOUR;
  const validity = `${dayHour(from)}/${dayHour(from + 24 * HOUR)}`;
  return `TAF KDEN ${dayTime(from)}Z ${validity} 18006KT P6SM FEW200 ${changes}`.trim();
}

export async function briefAirport(phone, id: string) {
  await phone.button('Search airports').click();
  await phone.field('Search airports').fill(id);
  await phone.id(`airport-${id}`).getByRole('button').first().click();
}
