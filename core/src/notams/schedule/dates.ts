import { DAY, type Instant, type TimeSpan } from '../../time';
import { ScheduleError, type DateToken } from './tokens';

const HALF_A_YEAR = 183 * DAY;

/** Turns a schedule's days, in the order written, into dates within the notice's validity. */
export class DateResolver {
  private readonly firstDay: Instant;
  /** Months since January of year 0, carried on to days that name none. */
  private month: number;
  private monthIsNamed = false;

  constructor(private readonly validity: TimeSpan) {
    this.firstDay = Math.floor(validity.from / DAY) * DAY;
    const start = new Date(this.firstDay);
    this.month = start.getUTCFullYear() * 12 + start.getUTCMonth();
  }

  /** `previous` is the day before this one in the same list or range. */
  resolve({ day, month, year }: DateToken, previous?: Instant, endsRange = false): Instant {
    const dayIn = (months: number) => Date.UTC(Math.floor(months / 12), months % 12, day);
    if (month !== undefined) {
      this.monthIsNamed = true;
      this.month = (year ?? new Date(this.firstDay).getUTCFullYear() - 1) * 12 + month;
      const earliest = endsRange && previous !== undefined ? previous : this.earliest(dayIn);
      while (year === undefined && dayIn(this.month) < earliest) this.month += 12;
      return this.existing(dayIn(this.month), day);
    }
    const [here, next] = [dayIn(this.month), dayIn(this.month + 1)];
    const goesBack = previous !== undefined && here < previous;
    const isPast = goesBack || here < this.firstDay - DAY || new Date(here).getUTCDate() !== day;
    const rolls = endsRange ? goesBack : isPast && next < this.validity.to;
    if (rolls && this.monthIsNamed && goesBack) this.month++;
    return this.existing(rolls ? next : here, day);
  }

  /** A named day belongs to the year that puts it inside the validity, or else just before it. */
  private earliest(dayIn: (months: number) => Instant): Instant {
    let months = this.month;
    while (dayIn(months) < this.firstDay) months += 12;

    return dayIn(months) < this.validity.to ? this.firstDay : this.firstDay - HALF_A_YEAR;
  }

  private existing(date: Instant, day: number): Instant {
    if (new Date(date).getUTCDate() !== day)
      throw new ScheduleError(`that month has no day ${day}`);
    return date;
  }
}
