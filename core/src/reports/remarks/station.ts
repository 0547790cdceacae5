import { listedWithAnd } from '../plain/sentences';
import { compassText } from '../plain/vocabulary';
import { note, phrases } from '../scan/reader';
import { COMPASS_POINT } from './places';

const AO2_TEXT = 'automatic, and can tell rain from snow';
const AO1_TEXT = 'automatic, and cannot tell rain from snow';

/** A runway or a compass point where a second sensor stands. Captures one or the other. */
export const SENSOR_SITE = `(?:(?:RWY ?|RY ?|R)(\\d\\d?[LCR]?)|(${COMPASS_POINT}))`;

export const siteText = (runway: string | undefined, point: string | undefined): string =>
  runway ? ` at runway ${runway}` : point ? ` to the ${compassText(point)}` : '';

const MEASURES: Record<string, string> = {
  WND: 'wind',
  WIND: 'wind',
  ALSTG: 'altimeter setting',
  SLP: 'sea-level pressure',
  VIS: 'visibility',
  CIG: 'ceiling',
  CLD: 'cloud',
  WX: 'weather',
  PCPN: 'precipitation',
  ICG: 'icing',
  LTG: 'lightning',
  LTNG: 'lightning',
  PRES: 'pressure',
  RVR: 'runway visual range',
  T: 'temperature',
  TD: 'dew point',
  DP: 'dew point',
};

const MEASURE = `(?:${Object.keys(MEASURES).join('|')})(?: DATA)?`;

export const STATION_NOTES = [
  /** Many stations send a zero for the letter O. */
  note({
    kind: 'stationType',
    topic: 'report',
    label: 'Station',
    starts: 'A',
    pattern: /A[O0]([12])(A)?/,
    describe: ([, type, observer]) =>
      (type === '2' ? AO2_TEXT : AO1_TEXT) + (observer ? ', with an observer on duty' : ''),
  }),

  phrases(
    { kind: 'outage', topic: 'report', label: 'Sensors' },
    {
      $: 'The station needs maintenance',
      TSNO: 'The lightning detector is not working, so thunderstorms may go unreported',
      FZRANO: 'The freezing rain sensor is not working',
      PWINO: 'The precipitation type sensor is not working',
      PNO: 'The rain gauge is not working',
      RVRNO: 'Runway visual range is not available',
      FROIN: 'There is frost on the ice indicator',
      SLPNO: 'Sea-level pressure is not available',
      'TS/LTNG TEMPO UNAVBL': 'Thunderstorm and lightning data are not available for now',
    }
  ),

  note({
    kind: 'secondSensorOut',
    topic: 'report',
    label: 'Sensors',
    starts: 'VC',
    pattern: `(VIS|CHI)NO(?: ${SENSOR_SITE})?`,
    describe: ([, sensor, runway, point]) =>
      `the second ${sensor === 'VIS' ? 'visibility' : 'cloud height'} sensor${siteText(runway, point)} is not working`,
  }),

  /** WND DATA ESTMD, ALSTG/SLP ESTMD, CLD MISG. */
  note({
    kind: 'estimatedOrMissing',
    topic: 'report',
    label: 'Sensors',
    starts: 'WASVCPILRTD',
    pattern: `(${MEASURE}(?:(?:/| AND )${MEASURE}){0,4}) (?:(ESTMD|ESTD|EST)/?|MISG)`,
    describe: ([, measures = '', estimated]) => {
      const names = measures.replace(/ DATA/g, '').split(/\/| AND /);
      return `${listedWithAnd(names.map((name) => MEASURES[name] ?? name))} ${estimated ? 'estimated' : 'missing'}`;
    },
  }),

  /** LAST STFD OBS/NXT 071100Z, in Canada. */
  note({
    kind: 'nextObservation',
    topic: 'report',
    label: 'Station',
    starts: 'L',
    pattern: /LA?ST( STFD)?(?: OBS)? ?\/? ?NE?XT (?:\d\d)?(\d\d)(\d\d) ?(?:Z|UTC)/,
    describe: ([, staffed, hour, minute]) =>
      `the last ${staffed ? 'staffed ' : ''}report until ${hour}:${minute}Z`,
  }),

  note({
    kind: 'correctedAt',
    topic: 'report',
    label: 'Station',
    starts: 'C',
    pattern: /COR ([01]\d|2[0-3])([0-5]\d)Z?/,
    describe: ([, hour, minute]) => `corrected at ${hour}:${minute}Z`,
  }),

  phrases(
    { kind: 'observing', topic: 'report', label: 'Station' },
    {
      FIRST: 'The first report after a break in observing',
      LAST: 'The last report before a break in observing',
      NOSPECI: 'No special reports are made when the weather changes',
      'ACFT MSHP': 'This report was made because of an aircraft mishap',
      'VIA AUTODIAL': 'Collected by telephone',
      COR: 'Corrected',
    }
  ),

  note({
    kind: 'birds',
    topic: 'hazard',
    label: 'Birds',
    starts: 'B',
    pattern: /BIRD HAZARD(?: RWY ?(\d\d[LCR]?(?:\/\d\d[LCR]?)?))?/,
    describe: ([, runway]) => `a bird hazard${siteText(runway, undefined)}`,
  }),
];
