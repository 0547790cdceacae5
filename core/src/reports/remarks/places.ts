import { listed, remarkTimeText } from '../plain/sentences';
import { compassText } from '../plain/vocabulary';
import type { NoteWording } from '../scan/reader';
import type { RemarkHazard } from '../types';

export const COMPASS_POINT = '(?:NNE|ENE|ESE|SSE|SSW|WSW|WNW|NNW|[NS][EW]?|[EW])';

const PLACE_WORDS: Record<string, string> = {
  OHD: 'overhead',
  OVHD: 'overhead',
  'AT STA': 'at the field',
  'AT AP': 'at the field',
  VC: 'nearby',
  VCY: 'nearby',
  VCNTY: 'nearby',
  DSNT: 'in the distance',
  DIST: 'in the distance',
  ALQDS: 'all around',
  ALQS: 'all around',
  'ALL QUADS': 'all around',
  'OVR MTNS': 'over the mountains',
  OMTNS: 'over the mountains',
  ALF: 'aloft',
  EMBD: 'embedded in other cloud',
  STNR: 'not moving',
  STNRY: 'not moving',
  'MOV LTL': 'moving little',
  'MOV UNKN': 'movement unknown',
  DSIPTD: 'now dissipated',
};

const DISTANCE = '\\d\\d?(?: ?[KNS]M)?';
const TERM = `${Object.keys(PLACE_WORDS).join('|')}|MOV[DG]? ${COMPASS_POINT}|[BE]\\d\\d(?:\\d\\d)?(?:E\\d\\d(?:\\d\\d)?)?|${DISTANCE} ?${COMPASS_POINT}|${COMPASS_POINT}`;
const LINK = ' AND | THRU | TO |, |[ /,-]';

/** Where something is and how it moves: " DSNT NE-SE AND W MOV E". It may be empty. */
export const LOCATION = `(?:(?:${LINK})(?:${TERM})(?![A-Z\\d])){0,12}`;

const STEP = new RegExp(`(${LINK})(${TERM})(?![A-Z\\d])`, 'g');
const IS_POINT = new RegExp(`^${COMPASS_POINT}$`);
const MOVEMENT_OR_TIME = /^(?:MOV|STNR|DSIPTD|[BE]\d)/;

function termText(term: string, wording: NoteWording): string {
  const known = PLACE_WORDS[term];
  if (known) return known;
  if (term.startsWith('MOV')) {
    return `${term.startsWith('MOVD') ? 'moved' : 'moving'} ${compassText(term.split(' ')[1] ?? '')}`;
  }
  if (/^[BE]\d/.test(term)) return eventTimesText(term, wording);
  const unit = /[KNS]M/.exec(term)?.[0].toLowerCase() ?? 'sm';
  const point = term.replace(/^[\d ]+(?:[KNS]M ?)?/, '');
  return `${parseInt(term, 10)} ${unit} to the ${compassText(point)}`;
}

/** "B15E30" as "began 12:15Z, ended 12:30Z". */
export const eventTimesText = (events: string, wording: NoteWording): string =>
  listed(
    (events.match(/[BE](?:\d+|MM)/g) ?? []).map((event) => {
      const time = event.endsWith('M')
        ? 'at an unknown time'
        : remarkTimeText(event.slice(1), wording);
      return `${event.startsWith('B') ? 'began' : 'ended'} ${time}`;
    })
  );

export function locationText(coded: string, wording: NoteWording): string {
  let previous = '';
  return coded.replace(STEP, (_, link: string, term: string) => {
    const wasPoint = IS_POINT.test(previous) || /^\d/.test(previous);
    const needsComma =
      MOVEMENT_OR_TIME.test(term) ||
      MOVEMENT_OR_TIME.test(previous) ||
      (wasPoint && term === 'DSNT');
    const separator = link === ' AND ' ? ' and ' : needsComma ? ', ' : ' ';
    previous = term;
    if (!IS_POINT.test(term)) return separator + termText(term, wording);
    if (!wasPoint) return `${separator}to the ${compassText(term)}`;
    return `${/-|THRU|TO/.test(link) ? ' through' : ' and'} ${compassText(term)}`;
  });
}

const NEARBY_MILES = 10;

/** Undefined if the hazard has ended; `defaultPlace` if no position is given. */
export function hazardPlace(
  coded: string,
  defaultPlace: RemarkHazard['place']
): RemarkHazard['place'] | undefined {
  const position = coded.replace(/MOVG? \w+/g, '');
  if (/DSIPTD|E\d\d(?!.*B\d\d)/.test(position)) return undefined;
  if (/OV?HD|AT (?:STA|AP)/.test(position)) return 'atField';
  // In "N AND DSNT W", only the second is far off.
  if (/VC|(?:[ /,-][NSEW]{1,3}|ALQD?S)(?: AND DSNT|,? DSNT [NSEWA])/.test(position))
    return 'nearby';
  const miles = (position.match(/[ /,-]\d\d? ?(?:KM)?/g) ?? []).map(
    (distance) => parseInt(distance.slice(1), 10) / (distance.endsWith('KM') ? 1.6 : 1)
  );
  if (miles.length > 0) return Math.min(...miles) > NEARBY_MILES ? 'distant' : 'nearby';
  if (/DSNT|DIST/.test(position)) return 'distant';
  return /[ /,-](?:[NSEW]|ALQ|ALL|MOVD|OVR|OMT)/.test(position) ? 'nearby' : defaultPlace;
}
