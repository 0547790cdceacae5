import { randomUUID } from 'node:crypto';

export const TODAY = '2027-01-06';

export const flown = (date, details = {}) => ({
  id: randomUUID(),
  date,
  aircraftTail: 'N100PF',
  from: 'KAPA',
  to: 'KBJC',
  totalHr: 1.2,
  nightHr: 0,
  dayLandings: 0,
  nightLandings: 0,
  nightTouchAndGoes: 0,
  instrumentHr: 0,
  approaches: 0,
  holds: false,
  instrumentCheck: false,
  flightReview: false,
  remarks: '',
  ...details,
});
