import type { Outage } from '../types';

const OUT =
  / (?<!MAY )(?:U\/S|OTS|OUT OF SERVICE|UNSERVICEABLE|INOP|INOPERATIVE|NOT AVBL|NOT AVAILABLE|UNAVBL|UNAVAILABLE|UNUSABLE|DECOMMISSIONED|CLSD|CLOSED)\b/;
export const LIGHTING =
  /\b(?:LGTS?|LIGHTS?|LIGHTING|PAPI|VASI|ALS|ALSF|MALSR?|MALSF|REIL|REDL|RENL|RTHL|RCLL|RTZL|RLLS|ABN|BEACON|PCL|[HML]IRL)\b/;
export const NAVAID =
  /\b(?:ILS|LOC|LLZ|GP|GLIDE ?(?:SLOPE|PATH)|D?VOR|VORTAC|VOT|TACAN|DME|NDB|LOM|GPS|GNSS|WAAS|GBAS|NAVAID|(?:OUTER|MIDDLE|INNER) MARKER)\b/;
const FUEL = /\b(?:FUEL|AVGAS|100LL|JET ?A1?|REFUELL?ING)\b/;

/** What the first sentence says is out of service. */
export function readOutage(body: string): Outage | undefined {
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
