// What a notice, or one clause of it, is about. These lists say what is understood to be harmless:
// a word missing from them shows a notice to the pilot, and never hides one.
import { matchesIn, textBefore } from '../regex';
import { LIGHT_WORDS, NAVAID_WORDS } from './outage';
import { anyWord } from './wordPattern';

const GROUND =
  'TWYS?|TXY|TAXIWAYS?|TAXI ?LANES?|TXL|APRONS?|APN|RAMPS?|STANDS?|GATES?|PARKING|(?:PARK|TAXI)(?= (?:ON|IN|AT|VIA|ALONG)\\b)|PRKG|HANGAR\\w*|SHELTERS?|PADS?|HELIPADS?|FATO|A?LZ|HOLDING|HLDG|BACKTRACK|U-TURN|TURNS?|PUSH ?BACK|RUN[- ]?UPS?|ENGINES?(?! ACFT| AIRCRAFT| A(?:IR|ERO)PLANE| PISTON)|STAY|OVERNIGHT|ON (?:GND|GROUND)|VEHIC\\w+|ENTRY|EXITS?';
const FITTINGS =
  'SIGNS?|SIGNAGE|SIGNALS?|MARKINGS?|MARKERS?|LGTD|WDI|WIND ?(?:CONE|SOCK|TEE)S?|RVR[TMR]?|ANEMOMETER|ARRESTING|ARST|BAK-\\d+|E-28|GEAR|CABLES?|BARRIERS?|SAFETY AREA|RESA|OVERRUN|STOPWAY|SWY|SHOULDERS?|FENCE|POWER (?:SUPPLY|UNIT)|SYSTEM|EQPT|EQUIPMENT|ALTIMETER|AUTOLAND|GCA|CHARTS?|PAR|OBST|OBSTN|OBSTACLES?|OBSTRUCTIONS?|CRANES?|ANTENNA';
const SERVICES =
  'FUEL\\w*|REFUEL\\w*|AVGAS|100LL|OIL|OXYGEN|HANDLING|SERVICING|MARSHALL\\w*|CUSTOMS|IMMIGRATION|DE-?IC\\w+|GPU|START[- ](?:UP )?(?:UNIT|PROC)|TRUCK|FBO|FIXED BASED? OPR|TERMINAL|RESTAURANT|SANITATION|OFFICE|ADO|ARO|AIS|RFFS?|ARFF|FIRE(?! ?FIGHTING (?:FLT|ACFT))|FEES?|SELF SERV\\w+|ATIS|AWOS|ASOS|METAR|TAF|MET|FREQ|FREQUENCY|[UV]HF|RADAR|DATA ?LINK|A-CDM';
const AIRSPACE =
  'AIRSPACE|M?TMA|CTR|CTA|ZRT|ROZ|DZ|R-?\\d{4}[A-Z]?|(?:RESTRICTED|DANGER\\w*|PROHIBITED|WI(?:THIN)?(?: AN)?) AREAS?|RADIUS|OVERFL\\w+|FLYING OVER|NOISE ABATEMENT|PATTERNS?|IAP|SID|STAR|RNAV|RNP|MSA|PROCEDURES?';
const OTHER_THING = anyWord(GROUND, FITTINGS, SERVICES, AIRSPACE, LIGHT_WORDS, NAVAID_WORDS);

/** Something at or near the airport other than the airport itself and its runways. */
export const namesOtherThing = (text: string): boolean => OTHER_THING.test(text);

const ROUTINE = anyWord(
  'BIRDS?|SEABIRDS|BASH|FLOCKS?|WATERFOWL|WILDLIFE|ANIMALS?|DEER|MIGRAT\\w+|UAS|UAV|DRONES?|UNMANNED',
  'TRIGGER NOTAM|AIP SUP\\w*|AMDT|ELEV|ELEVATION|TO READ|PHONE NUMBERS?|E-MAIL ADDRESS',
  'FICON|RSC|SFC COND|DELAYS?|DLA|IS (?:WET|DRY)|OPERATED BY|MOWING|GRASS CUTTING|ADJ|ADJACENT|TWR|TOWER|ATC|ATS|AFIS'
);

/** Works on the runway itself, and changes to its size, are worth reading whatever else is named. */
const CHANGES_RUNWAY = /\b(?:DISPLACED|DECLARED DIST\w*|NARROWED|SHORTENED)\b/;

export const isRoutine = (opening: string): boolean =>
  !CHANGES_RUNWAY.test(opening) && (namesOtherThing(opening) || ROUTINE.test(opening));

/** The first sentence, up to its reason, its exceptions or whom to call. */
export const gistOf = (text: string): string =>
  textBefore(text.slice(0, 200), /\.(?<=\w\w.) | (?:DUE|EXC|EXCEPT|CTC|CONTACT|CALL)\b/);

/** Whether the notice opens with a routine matter, and no later sentence turns to the field itself. */
export const isRoutineThroughout = (body: string): boolean =>
  isRoutine(gistOf(body)) &&
  matchesIn(body, /\. (?=RWY|RUNWAY|AD [A-Z]|AERODROME)/g).every(({ index }) =>
    isRoutine(gistOf(body.slice(index + 2, index + 202)))
  );
