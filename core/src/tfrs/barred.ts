import { cornersOf, distanceNm, proximityTo } from '../geo';
import type { Barred, Tfr, TfrArea } from './types';

const DRONES =
  /\b(?:UNMANNED|MODEL|REMOTE(?:LY)?[ -](?:CONTROLLED|PILOTED)) (?:ACFT|AIRCRAFT)\b|\bS?UAS\b|\bDRONES?\b/g;
const OTHERS =
  /\b(?:ACFT|AIRCRAFT|MANNED|INCLUDING|HEL|HELICOPTERS?|VFR|IFR|PILOTS?|ALL (?:FLT|FLIGHTS?|OPS|OPERATIONS|OTHER))\b/;
const BAN =
  /\b(?:ARE|IS|(?<=OPS|OPERATIONS|FLT|FLIGHTS?)) PROHIBITED\b|\bARE NOT (?:AUTH|AUTHORIZED|PERMITTED)\b|\bMAY NOT (?:OPERATE|FLY|ENTER)\b/g;
/** A ban that names what it bans after its verb. */
const BAN_OF =
  /\bNO (?:PILOTS?|PERSONS?) MAY (?:OPERATE|FLY) ([^.;:]{1,80}?)(?: WI| WITHIN| IN|[.;:])\b/g;
/** The rules for hazards, VIPs and launches bar piloted aircraft, whatever is added about drones. */
const BARS_PILOTS =
  /\bONLY (?:RELIEF|PARTICIPATING) (?:ACFT|AIRCRAFT)\b|\bNO (?:PILOTS?|PERSON) MAY OPERATE AN (?:ACFT|AIRCRAFT)\b|\b91\.1(?:3[78]|4[13])\b/;
const TITLED_FOR_DRONES = /^.{0,200}INSTRUCTIONS (?:\(SSI\) )?FOR (?:UNMANNED|UAS)\b/;
/** How the FAA's web page opens its rules. */
const PAGE_BARS_DRONES = /^.{0,60}\bNO UAS OPERATIONS ARE AUTHORIZED\b/;
const MAX_SUBJECT_LENGTH = 200;

const DC_RULES = /\b93\.33[579]\b|\bRESTRICTED TO AN INDICATED AIRSPEED\b/;
const TITLED_SFRA = /^(?!.{0,200}\bTEMPORARY\b).{0,120}\b(?:SFRA|SPECIAL FLIGHT RULES)\b/;
const DC_AREA = /\b(FRZ|FLIGHT RESTRICTED ZONE)\b|\b(?:SFRA|LMA|SPECIAL FLIGHT RULES|AIRSPEED)\b/;
/** The DCA VOR. The Flight Restricted Zone reaches 15 nm from it, and the SFRA 30. */
const DCA_VOR = { lat: 38.8594, lon: -77.0364 };
const WIDER_THAN_FRZ_NM = 20;

function namesOnlyDrones(subject: string): boolean {
  const rest = subject.replace(DRONES, '');
  return rest !== subject && !OTHERS.test(rest);
}

/** Only when every ban is addressed to drones alone. A notice that does not say bars everyone. */
function barsOnlyDrones(body: string, drawn: boolean): boolean {
  if (PAGE_BARS_DRONES.test(body) || (!drawn && TITLED_FOR_DRONES.test(body))) return true;
  const before = (index: number) => body.slice(Math.max(0, index - MAX_SUBJECT_LENGTH), index);
  const subjects = [
    ...[...body.matchAll(BAN)].map(({ index }) =>
      before(index)
        .split(/[.;:] /)
        .pop()
    ),
    ...[...body.matchAll(BAN_OF)].map(([, banned]) => banned),
  ];
  return (
    subjects.length > 0 &&
    subjects.every((subject) => namesOnlyDrones(subject ?? '')) &&
    !BARS_PILOTS.test(body)
  );
}

const isFrz = (area: TfrArea) =>
  proximityTo(area, DCA_VOR).inside &&
  cornersOf(area.polygon).every((corner) => distanceNm(DCA_VOR, corner) < WIDER_THAN_FRZ_NM);

const neverEnds = ({ periods }: TfrArea) => periods.some(({ to }) => to === Infinity);

/** A permanent DC rule, as opposed to a temporary restriction that mentions one. */
const isPermanentDcRule = (body: string, areas: TfrArea[]) =>
  (DC_RULES.test(body) && !/PROHIBITED:? WI(?:THIN)? AN AREA/.test(body)) ||
  (TITLED_SFRA.test(body) && areas.length > 0 && areas.every(neverEnds));

/** Whom a notice bars, with its areas marked where they differ. */
export function readBarred(body: string, areas: TfrArea[]): Pick<Tfr, 'barred' | 'areas'> {
  if (barsOnlyDrones(body, areas.length > 0)) return { barred: 'drones', areas };
  const firstNamed = isPermanentDcRule(body, areas) ? DC_AREA.exec(body) : null;
  if (!firstNamed) return { barred: 'everyone', areas };

  // The DC notices all mention each other, and one notice may define both areas.
  if (!areas.some(isFrz)) {
    return { barred: firstNamed[1] ? 'everyone' : 'procedure', areas };
  }
  return {
    barred: 'everyone',
    areas: areas.map((area) => (isFrz(area) ? area : { ...area, barred: 'procedure' })),
  };
}

export const barredFrom = (tfr: Tfr, area: TfrArea): Barred => area.barred ?? tfr.barred;
