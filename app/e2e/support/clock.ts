import { DAY, HOUR, MINUTE } from '@preflight/core/time';

/** Daylight in Colorado all year, and far from midnight and from the next hourly report. */
const TIME_OF_DAY = 16 * HOUR + 10 * MINUTE;
const RealDate = Date;

/** How far the test's clock is ahead of the machine's. */
export let clockShift = 0;

/** Runs in the test's process and in each page, so it uses nothing from outside itself. */
export function shiftClock(ms: number) {
  const real = Date;
  const now = () => real.now() + ms;
  globalThis.Date = new Proxy(real, {
    construct: (_, args, kind) => Reflect.construct(real, args.length > 0 ? args : [now()], kind),
    get: (_, name) => (name === 'now' ? now : real[name]),
  });
}

/** Starts the clock at 16:10Z today, so that no flow depends on when it runs. */
export function pinTimeOfDay() {
  globalThis.Date = RealDate;
  clockShift = TIME_OF_DAY - (Date.now() % DAY);
  shiftClock(clockShift);
}
