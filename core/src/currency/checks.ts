import { addTo, formatDate, lastDayOf, monthOf, type CalendarDate } from '../logbook/calendar';
import type { Flight } from '../logbook/entry';

export interface CurrencyResult {
  /** The last valid day, past or future. Undefined when the log never met the rule. */
  through?: CalendarDate;
  /** What the pilot has to do next, where the date alone does not say. */
  advice?: string;
}

/** Takes the flights up to today, newest first. */
export type CurrencyCheck = (flights: Flight[], today: CalendarDate) => CurrencyResult;

function dateOfNthLatest(flights: Flight[], nth: number, countIn: (flight: Flight) => number) {
  let total = 0;
  return flights.find((flight) => (total += countIn(flight)) >= nth)?.date;
}

export interface Recency {
  needed: number;
  /** In the singular. */
  noun: string;
  countIn: (flight: Flight) => number;
  within: [amount: number, unit: 'days' | 'months'];
}

const countMore = (count: number, noun: string) =>
  `${count} more ${noun}${count === 1 ? '' : noun.endsWith('ch') ? 'es' : 's'}`;

/** A rule such as "3 landings in 90 days". The window's first day counts. */
export const recencyCheck =
  ({ needed, noun, countIn, within: [amount, unit] }: Recency): CurrencyCheck =>
  (flights, today) => {
    const lastValidDay = (nth: number) => {
      const date = dateOfNthLatest(flights, nth, countIn);
      return date && addTo(date, amount, unit);
    };
    let held = 0;
    while (held < needed && (lastValidDay(held + 1) ?? '') >= today) held++;
    const advice = held < needed ? `Needs ${countMore(needed - held, noun)}.` : undefined;
    return { through: lastValidDay(needed), advice };
  };

/** Both rules must be met. */
export const bothChecks =
  (first: CurrencyCheck, second: CurrencyCheck): CurrencyCheck =>
  (flights, today) => {
    const [a, b] = [first(flights, today), second(flights, today)];
    return {
      through: a.through && b.through && (a.through < b.through ? a.through : b.through),
      advice: [a.advice, b.advice].filter(Boolean).join(' ') || undefined,
    };
  };

export const faaFlightReview: CurrencyCheck = (flights) => {
  const review = flights.find((flight) => flight.flightReview);
  return review
    ? { through: lastDayOf(monthOf(review.date) + 24) }
    : { advice: 'No flight review is logged.' };
};

const FAA_APPROACHES = 6;
const FAA_MONTHS = 6;

/** Replays the log, since approaches flown after the grace period restore nothing. */
function faaLastInstrumentMonth(flights: Flight[]): number | undefined {
  let lastMonth: number | undefined;
  let holdMonth = -Infinity;
  const approachMonths: number[] = [];
  for (const flight of [...flights].reverse()) {
    if (!flight.approaches && !flight.holds && !flight.instrumentCheck) continue;
    const month = monthOf(flight.date);
    if (flight.holds) holdMonth = month;
    for (let n = Math.min(flight.approaches, FAA_APPROACHES); n > 0; n--)
      approachMonths.push(month);

    const sixthApproach = approachMonths[approachMonths.length - FAA_APPROACHES] ?? -Infinity;
    const byTasks = Math.min(holdMonth, sixthApproach) + FAA_MONTHS;
    const tasksCount = lastMonth === undefined || month <= lastMonth + FAA_MONTHS;
    if (flight.instrumentCheck) lastMonth = month + FAA_MONTHS;
    else if (tasksCount && byTasks >= month) lastMonth = Math.max(byTasks, lastMonth ?? byTasks);
  }
  return lastMonth;
}

function faaTasksNeeded(flights: Flight[], today: CalendarDate): string {
  const windowOpensAfter = lastDayOf(monthOf(today) - FAA_MONTHS - 1);
  const inWindow = flights.filter(({ date }) => date > windowOpensAfter);
  const missing = FAA_APPROACHES - inWindow.reduce((sum, { approaches }) => sum + approaches, 0);
  const tasks = [
    missing > 0 && countMore(missing, 'approach'),
    !inWindow.some(({ holds }) => holds) && 'a hold',
  ];
  return tasks.filter(Boolean).join(' and ');
}

export const faaInstrument: CurrencyCheck = (flights, today) => {
  const lastMonth = faaLastInstrumentMonth(flights);
  if (lastMonth === undefined) return { advice: `Needs ${faaTasksNeeded(flights, today)}.` };
  const through = lastDayOf(lastMonth);
  if (through >= today) return { through };
  const graceEnd = lastDayOf(lastMonth + FAA_MONTHS);
  const why = flights.some(({ date, approaches }) => date > graceEnd && approaches > 0)
    ? ' Approaches flown since then do not count: the log shows currency lapsing and not restored in time. If a check or flights are missing from it, add them.'
    : '';
  const advice =
    graceEnd >= today
      ? `Needs ${faaTasksNeeded(flights, today)}. The grace period runs through ${formatDate(graceEnd)}.`
      : `The grace period ended ${formatDate(graceEnd)}. Needs an instrument proficiency check.${why}`;
  return { through, advice };
};

const canadianApproaches = recencyCheck({
  needed: 6,
  noun: 'approach',
  countIn: ({ approaches }) => approaches,
  within: [6, 'months'],
});

export const canadianInstrument: CurrencyCheck = (flights, today) => {
  const check = flights.find((flight) => flight.instrumentCheck);
  const needsCheck = 'Needs an instrument flight test or proficiency check.';
  if (!check) return { advice: needsCheck };

  const approaches = canadianApproaches(flights, today);
  const byCheckAlone = lastDayOf(monthOf(check.date) + 6);
  const recency =
    approaches.through && approaches.through > byCheckAlone ? approaches.through : byCheckAlone;
  const checkEnd = addTo(check.date, 24, 'months');
  const through = recency < checkEnd ? recency : checkEnd;
  if (checkEnd < today) return { through, advice: needsCheck };
  if (through < today) return { through, advice: approaches.advice };
  if (through !== byCheckAlone) return { through };
  return {
    through,
    advice: `6 approaches are needed from ${formatDate(addTo(through, 1, 'days'))}.`,
  };
};
