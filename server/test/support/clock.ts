/** A clock that stands still until it is moved on. */
export function stoppedClock(iso = '2027-03-10T15:00:00Z') {
  let now = Date.parse(iso);
  return Object.assign(() => now, { advance: (ms: number) => void (now += ms) });
}
