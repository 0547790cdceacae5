import { advisoryTitle, MAX_PIREP_AGE, type Advisories, type Advisory } from '../../advisories';
import { proximityTo } from '../../geo';
import { aboutHazard, type Hazard } from '../hazards';
import { firstOfEach } from '../levels';
import type { Level, Reason, Situation } from '../types';
import { areaEncounter } from './areas';
import { pirepEncounter } from './pireps';
import { startOf, type Encounter, type Way } from './way';

export { advisoriesNote } from './coverage';
export { AIRPORT_BAND_FT, airportWay, isCloudy, stepsOf, type Encounter, type Way } from './way';

const ORDER: (Level | undefined)[] = ['NO_GO', 'INCOMPLETE', 'CAUTION', 'NOTE', undefined];
export const gravityOf = ({ level }: Pick<Encounter, 'level'>): number => ORDER.indexOf(level);
const gravestFirst = (a: Encounter, b: Encounter) => gravityOf(a) - gravityOf(b);

/** Signs of these merge with those of the broader hazard. */
const KIND_OF: Partial<Record<Hazard, Hazard>> = {
  cyclone: 'thunderstorm',
  mountainWave: 'turbulence',
};

function remoteness({ report, stretches }: Encounter, way: Way): number {
  if (report.kind === 'pirep') return -(report.observedAt ?? 0);
  if (stretches[0]) return stretches[0].fromNm;
  const distances = report.shapes.map((shape) => proximityTo(shape, startOf(way)).distanceNm);
  return Math.min(...distances, Number.MAX_VALUE);
}

/** A G-AIRMET comes as a snapshot for every third hour, and is one thing to a pilot. */
const identityOf = ({ report, subject }: Encounter) => {
  if (report.kind !== 'gairmet') return report;
  return subject === 'freezingLevel' ? subject : report.body.replace(/ VALID \S+/, '');
};

function gravestIn(area: Advisory, way: Way): Encounter | undefined {
  const [gravest, ...further] = [area, ...area.further]
    .flatMap((named) => areaEncounter(area, named, way) ?? [])
    .sort(gravestFirst);
  return gravest && { ...gravest, further };
}

/** Each advisory and pilot report that bears on a flight: the gravest first, then the nearest. */
export function encountersOn({ areas, pireps }: Advisories, way: Way): Encounter[] {
  const ranked = (found: (Encounter | undefined)[]) =>
    found
      .flatMap((one) => (one ? { one, away: remoteness(one, way) } : []))
      .sort((a, b) => (a.one.from ?? 0) - (b.one.from ?? 0) || a.away - b.away)
      .map(({ one }) => one);
  const all = [
    ...ranked(areas.map((area) => gravestIn(area, way))),
    ...ranked(pireps.map((pirep) => pirepEncounter(pirep, way))),
  ];
  return firstOfEach(all.sort(gravestFirst), identityOf);
}

function reasonOf({ report, level, subject, text, from }: Encounter): Reason[] {
  if (!level) return [];
  const isWarning = level === 'NO_GO' || level === 'CAUTION';
  const hazard =
    isWarning && subject !== 'undrawn' && subject !== 'pirep' && subject !== 'tops' && subject;
  return [
    {
      key: `${report.kind}:${subject}`,
      topic: 'advisory',
      ...(hazard && aboutHazard(KIND_OF[hazard] ?? hazard)),
      level,
      source: report.kind,
      text,
      origin: advisoryTitle(report),
      from,
      evidence: { kind: 'advisory', report },
    },
  ];
}

/** One reason for each subject in each source. */
export const encounterReasons = (encounters: Encounter[]): Reason[] =>
  firstOfEach(
    encounters.flatMap((one) => [one, ...(one.further ?? [])]).sort(gravestFirst),
    ({ report, subject }) => `${report.kind} ${subject}`
  ).flatMap(reasonOf);

export function advisoryReasons({ encounters, window, now, briefing }: Situation): Reason[] {
  const reasons = encounterReasons(encounters);
  const wasRead = briefing.sources.some(({ name, status }) => name === 'sigmet' && status?.ok);
  if (!wasRead || window.from - now <= MAX_PIREP_AGE) return reasons;
  const text =
    'Storm advisories and pilot reports do not reach this far ahead. Check again nearer the time.';
  return [
    ...reasons,
    { key: 'sigmet:later', level: 'NOTE', topic: 'advisory', source: 'sigmet', text },
  ];
}
