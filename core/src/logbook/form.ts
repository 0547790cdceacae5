import { z } from 'zod';
import { chosenForm, numberField, textField } from '../input';
import { formatDate, type CalendarDate } from './calendar';
import { toHundredths, type Flight } from './entry';
import { latestDate, possibleDates, readDate } from './parseDate';

const EARLIEST_DATE = '1930-01-01';
const WITH_UNIT = /(\d) ?(?:h|hrs?|hours?)$/i;
const CLOCK_TIME = /^(\d+)[:+]([0-5]\d)(?::([0-5]\d))?$/;
const LONGEST_REMARKS = 50_000;

const asFraction = (_: string, hours: string, minutes: string, seconds = '0') =>
  `${hours} ${Number(minutes) * 60 + Number(seconds)}/3600`;

function figuresUpTo(mostHours: number, mostCounted: number) {
  const hours = (ifEmpty?: number) =>
    z
      .string()
      .transform((text) => text.trim().replace(WITH_UNIT, '$1').replace(CLOCK_TIME, asFraction))
      .pipe(numberField({ min: 0, max: mostHours, ifEmpty }))
      .transform(toHundredths);
  const count = numberField({ min: 0, max: mostCounted, whole: true, ifEmpty: 0 });
  return { total: hours(), hours: hours(0), count };
}

export const OF_A_FLIGHT = figuresUpTo(24, 99);
export const CARRIED_FORWARD = figuresUpTo(99_999, 99_999);
export type Figures = typeof OF_A_FLIGHT;

const yesOrNo = z.boolean('Write yes or no.');
const place = textField(40).toUpperCase();

type DateReader = (text: string) => CalendarDate[];

function flightDate(today: CalendarDate, read: DateReader) {
  const latest = latestDate(today);
  const problemWith = (text: string, candidates: CalendarDate[]) => {
    const [date] = candidates;
    if (text.trim() === '') return 'Enter the date.';
    if (!date) return `"${text.slice(0, 30)}" cannot be read as a date. Write it like ${today}.`;
    if (candidates.length > 1) {
      return `This could be ${candidates.map(formatDate).join(' or ')}. Write it like ${today}.`;
    }
    if (date > latest) return `${formatDate(date)} is in the future.`;
    return date < EARLIEST_DATE ? `${formatDate(date)} is too long ago.` : undefined;
  };
  return z.string().transform((text, context) => {
    const readings = read(text);
    const past = readings.filter((date) => date <= latest);
    const candidates = past.length > 0 ? past : readings.slice(0, 1);
    const message = problemWith(text, candidates);
    if (message) context.addIssue({ code: 'custom', message });
    return candidates[0] ?? z.NEVER;
  });
}

const entryForm = (date: ReturnType<typeof flightDate>, { total, hours, count }: Figures) =>
  z
    .object({
      date,
      aircraftTail: textField(20).toUpperCase(),
      from: place,
      to: place,
      totalHr: total,
      nightHr: hours,
      dayLandings: count,
      nightLandings: count,
      nightTouchAndGoes: count,
      instrumentHr: hours,
      approaches: count,
      holds: yesOrNo,
      instrumentCheck: yesOrNo,
      flightReview: yesOrNo,
      remarks: textField(LONGEST_REMARKS),
      carriedForward: yesOrNo.transform((is) => is || undefined),
    })
    .superRefine((flight, context) => {
      for (const field of ['nightHr', 'instrumentHr'] as const) {
        // Other logbooks let a flight go without its total time.
        if (flight[field] <= flight.totalHr || flight.totalHr === 0) continue;
        const message = 'Must not be more than the total time.';
        context.addIssue({ code: 'custom', path: [field], message });
      }
    });

export type FlightFields = z.input<ReturnType<typeof entryForm>>;

/** The rules of a flight, for the form and for each row of a file. */
export function flightForm(
  today: CalendarDate,
  read: DateReader = (text) => possibleDates(readDate(text))
) {
  const date = flightDate(today, read);
  const [flight, totals] = [entryForm(date, OF_A_FLIGHT), entryForm(date, CARRIED_FORWARD)];
  return chosenForm<FlightFields, Flight>((typed) => (typed.carriedForward ? totals : flight));
}

const blankIfZero = (value: number | undefined) => (value ? String(value) : '');

export const flightFields = (flight: Partial<Flight>): FlightFields => ({
  date: flight.date ?? '',
  aircraftTail: flight.aircraftTail ?? '',
  from: flight.from ?? '',
  to: flight.to ?? '',
  totalHr: String(flight.totalHr ?? ''),
  nightHr: blankIfZero(flight.nightHr),
  dayLandings: blankIfZero(flight.dayLandings),
  nightLandings: blankIfZero(flight.nightLandings),
  nightTouchAndGoes: blankIfZero(flight.nightTouchAndGoes),
  instrumentHr: blankIfZero(flight.instrumentHr),
  approaches: blankIfZero(flight.approaches),
  holds: flight.holds ?? false,
  instrumentCheck: flight.instrumentCheck ?? false,
  flightReview: flight.flightReview ?? false,
  remarks: flight.remarks ?? '',
  carriedForward: flight.carriedForward ?? false,
});
