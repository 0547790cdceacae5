import { z } from 'zod';
import { tailNumber } from '../loading';
import { numberField, textField } from '../input';
import { addTo, formatDate, type CalendarDate } from './calendar';
import { toHundredths, type Flight } from './entry';
import { possibleDates, readDate } from './parseDate';

const EARLIEST_DATE = '1930-01-01';
const WITH_UNIT = /(\d) ?(?:h|hrs?|hours?)$/i;
const HOURS_AND_MINUTES = /^(\d{1,2})[:+]([0-5]\d)(?::00)?$/;

export const hours = (ifEmpty?: number) =>
  z
    .string()
    .transform((text) =>
      text.trim().replace(WITH_UNIT, '$1').replace(HOURS_AND_MINUTES, '$1 $2/60')
    )
    .pipe(numberField({ min: 0, max: 24, ifEmpty }))
    .transform(toHundredths);

export const count = numberField({ min: 0, max: 99, whole: true, ifEmpty: 0 });
const place = textField(40).toUpperCase();

type DateReader = (text: string) => CalendarDate[];

function flightDate(today: CalendarDate, read: DateReader) {
  // A flight logged by its Zulu date can be a day ahead of the phone.
  const latest = addTo(today, 1, 'days');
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
    const candidates = read(text);
    const message = problemWith(text, candidates);
    if (message) context.addIssue({ code: 'custom', message });
    return candidates[0] ?? z.NEVER;
  });
}

/** The rules of a flight, for the form and for each row of a file. */
export const flightForm = (
  today: CalendarDate,
  read: DateReader = (text) => possibleDates(readDate(text))
) =>
  z
    .object({
      date: flightDate(today, read),
      aircraftTail: tailNumber,
      from: place,
      to: place,
      totalHr: hours(),
      nightHr: hours(0),
      dayLandings: count,
      nightLandings: count,
      nightTouchAndGoes: count,
      instrumentHr: hours(0),
      approaches: count,
      holds: z.boolean('Write yes or no.'),
      instrumentCheck: z.boolean('Write yes or no.'),
      flightReview: z.boolean('Write yes or no.'),
      remarks: textField(1000),
    })
    .superRefine((flight, context) => {
      for (const field of ['nightHr', 'instrumentHr'] as const) {
        if (flight[field] <= flight.totalHr) continue;
        const message = 'Must not be more than the total time.';
        context.addIssue({ code: 'custom', path: [field], message });
      }
    });

export type FlightFields = z.input<ReturnType<typeof flightForm>>;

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
});
