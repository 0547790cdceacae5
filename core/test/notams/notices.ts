import { decodeNotam } from '../../src/notams';
import { BASE_UNITS } from '../../src/units';

/** A Wednesday. */
export const NOW = Date.parse('2027-01-06T12:00Z');
export const DENVER = { lat: 39.86, lon: -104.67 };
export const wording = { units: BASE_UNITS, timeZone: 'America/Denver' };
export const at = (time) => Date.parse(`2027-${time}Z`);

export const domestic = (message, { id = '01/010', times = '2701060000-2701080000' } = {}) =>
  decodeNotam(`!DEN ${id} DEN ${message} ${times}`, NOW);

export const icao = (
  message,
  {
    heading = 'A0101/27 NOTAMN',
    code = 'QXXXX',
    place = 'EGTE',
    from = '2701060000',
    to = '2701080000',
    days = '',
  } = {}
) =>
  decodeNotam(
    `${heading}\nQ) EGTT/${code}/IV/NBO/A/000/999/5044N00325W005\nA) ${place} B) ${from} C) ${to}\n${days && `D) ${days}\n`}E) ${message}`,
    NOW
  );

const FIELD = ['airport', 'runway', 'unknown'];

/** What can change a verdict, as "08,26 closed" or "airport mayApply". */
export const effects = ({ closures, unread }) =>
  (closures.some(({ subject }) => FIELD.includes(subject))
    ? closures
    : unread.slice(0, 1).map(({ runways }) => ({
        subject: 'airport',
        runwayEnds: [],
        ...runways,
        applies: 'unread',
      }))
  )
    .filter(({ subject }) => FIELD.includes(subject))
    .map(
      ({ subject, runwayEnds, allRunways, applies }) =>
        `${allRunways ? 'all' : runwayEnds.join() || subject} ${applies}`
    )
    .join('; ');
