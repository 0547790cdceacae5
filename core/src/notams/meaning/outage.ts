import type { Notam, Outage, RunwayScope } from '../types';
import { oppositeEnd, RUNWAY_LIST, runwayEndsIn } from './runways';
import { anyWord } from './wordPattern';

const OUT =
  / (?<!MAY )(?:U\/S|OTS|OUT OF SERVICE|UNSERVICEABLE|INOP|INOPERATIVE|NOT AVBL|NOT AVAILABLE|UNAVBL|UNAVAILABLE|UNUSABLE|DECOMMISSIONED|CLSD|CLOSED)\b/;
export const LIGHT_WORDS =
  'LGTS?|LIGHTS|LIGHT(?! (?:ACFT|AIRCRAFT|A(?:IR|ERO)PLANE|AVIATION|SN))|LIGHTING|PAPI|VASI|ALS|ALSF|MALSR?|MALSF|REIL|REDL|RENL|RTHL|RCLL|RTZL|RLLS|ABN|BEACON|PCL|[HML]IRL';
export const LIGHTING = anyWord(LIGHT_WORDS);
export const NAVAID_WORDS =
  'ILS|LOC|LLZ|GP|GLIDE ?(?:SLOPE|PATH)|D?VOR|VORTAC|VOT|TACAN|DME|NDB|LOM|GPS|GNSS|WAAS|GBAS|NAVAID|(?:OUTER|MIDDLE|INNER) MARKER';
export const NAVAID = anyWord(NAVAID_WORDS);
const FUEL = /\b(?:FUEL|AVGAS|100LL|JET ?A1?|REFUELL?ING)\b/;

/** What the first sentence says is out of service. */
export function readOutage(body: string): Outage | undefined {
  const none = /^(?:AD AP |AD )?NO (\w+(?: 100LL)?)/.exec(body)?.[1];
  if (none && FUEL.test(none)) return { of: 'fuel', what: none };
  const out = OUT.exec(body.slice(0, 160));
  const what = body.slice(0, out?.index ?? 0);
  if (!what || /\. |\.\.|\b(?:WHEN|IF)\b/.test(what)) return undefined;
  const isNavaid = what.startsWith('NAV ') || NAVAID.test(what);
  const other = FUEL.test(what) ? 'fuel' : 'service';
  return {
    of: LIGHTING.test(what) && !what.startsWith('NAV ') ? 'lighting' : isNavaid ? 'navaid' : other,
    what: what.replace(/^(?:AD AP|AD|AERODROME|NAV|SVC|COM) /, ''),
  };
}

const LIGHTS = '(?:LGTS?|LIGHTS|LIGHTING)(?: SYSTEMS?| FAC\\w*)?';
const RUNWAYS = new RegExp(`\\b(?:RWYS?|RUNWAYS?)[ -]?(${RUNWAY_LIST})`, 'g');
/** The lights that outline a runway, or the radio control that turns them on. */
const EDGE_LIGHTS = new RegExp(
  `\\b(?:REDL|[HML]IRL|PCL|ARCAL|PAL(?= ${LIGHTS})|PILOT (?:CONTROLLED|ACTIVATED) ${LIGHTS}|(?:EDGE|RWYS?|RUNWAYS?|AD|AP|AERODROME|AIRFIELD|AIRPORT|ALL|LANDING AREA)(?: AND TWY)? ${LIGHTS}(?! FOR| AT| ON TWY))\\b`
);
const MAY_NAME_LIGHTS = ['LGT', 'LIGHT', 'IRL', 'REDL', 'PCL', 'ARCAL', 'UNLIT'];
const DARK = new RegExp(`${OUT.source}|\\b(?:UNLIT|UNLIGHTED|NOT LGTD|OFF|FAILURE)\\b`);
const STILL_LIT =
  /\b(?:TWY|TAXIWAY|APRON|APN|RAMP|SIGNS?|OBST|HELIPAD|WDI|WINDCONE|INTST|INTENSITY|STEP|CONS|CONTINUOUS\w*|PARTLY|SOME|ONE|TWO|SECONDARY|STANDBY)\b/;

/** The runways whose edge lights are out. Approach, centreline and slope lights leave them usable. */
export function readUnlitRunways(body: string, qCode: string): RunwayScope | undefined {
  const isCoded = /^QL[ER]A[SUW]$/.test(qCode);
  if (!isCoded && !MAY_NAME_LIGHTS.some((word) => body.includes(word))) return undefined;
  const dark = body
    .slice(0, 2000)
    .split('. ')
    .find((sentence) => {
      const bare = sentence.replace(RUNWAYS, 'RWY').replace(/ AND (?:ALL )?TWYS?\b/, '');
      if (/\bPCL .*\b(?:PAPI|VASI|REIL|ALS|MALSR)\b/.test(bare) && !/REDL|IRL/.test(bare))
        return false;
      if (STILL_LIT.test(bare.replace(/\bPCL .*?(?= U\/S)/, 'PCL'))) return false;
      if (
        /^(?:RWY (?:UNLIT|UNLIGHTED|NOT LGTD)|NO (?:RWY|RUNWAY) (?:EDGE )?(?:LGT|LIGHT))/.test(bare)
      )
        return true;
      return DARK.test(bare) && (EDGE_LIGHTS.test(bare) || (isCoded && !LIGHTING.test(bare)));
    });
  if (dark === undefined) return undefined;
  const named = (dark.match(RUNWAYS) ?? []).flatMap(runwayEndsIn);
  return { runwayEnds: [...named, ...named.map(oppositeEnd)], allRunways: named.length === 0 };
}

/** An approach that is not available, or a navaid that approaches may need. */
export function withdrawsApproach({ outage, qCode = '', body }: Notam): boolean {
  if (/^Q(?:PI|I[CGLNSTUW])A[SUW]$/.test(qCode)) return true;
  if (outage?.of === 'navaid') return !/\b(?:VOT|TACAN|MARKER|BEYOND|BYD)\b/.test(body);
  return /^IAP .*\bPROCEDURE (?:NA|NOT AUTHORIZED)\b/.test(body);
}
