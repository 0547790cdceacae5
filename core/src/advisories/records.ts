import type { AdvisoryRecord, PirepRecord } from '../api';
import type { Ring, Shape } from '../geo';
import { fromIso } from '../time';
import { HAZARD_WORDS, hazardOfCode, isConvective, qualified } from './hazards';
import { hasHeights } from './heights';
import { decodePirep } from './pirep';
import { decodeAdvisory, reachOf } from './sigmet';
import { oneLine } from './text';
import type { Advisory, Pirep } from './types';

const enclosesArea = (ring: Ring) => new Set(ring.map(String)).size >= 3;

/** A line is drawn out and back, so that it encloses nothing. */
const shapesOf = ({ outlines, line }: AdvisoryRecord): Shape[] =>
  outlines.map((ring) => ({ polygon: line ? [...ring, ...ring.slice(1, -1).reverse()] : ring }));

function gairmetOf({ raw, hazard: code, baseFt, topFt }: AdvisoryRecord) {
  const body = oneLine(raw);
  const hazard = hazardOfCode(code);
  const noun = code === 'M_FZLVL' ? 'multiple freezing levels' : HAZARD_WORDS[hazard];
  return {
    raw,
    body,
    name: 'G-AIRMET',
    hazard,
    phenomenon: qualified(/\b(?:MOD|SEV)\b/.exec(body)?.[0] ?? '', noun),
    further: [],
    baseFt,
    topFt,
    fromFreezingLevel: /\bFZL\b/.test(body),
  };
}

/** The feed's fields fill in what the text does not say. */
function textOf(record: AdvisoryRecord) {
  const read = decodeAdvisory(record.raw, fromIso(record.validFrom));
  const hazard = read.hazard === 'unknown' ? hazardOfCode(record.hazard) : read.hazard;
  return {
    ...read,
    hazard,
    phenomenon: hazard === read.hazard ? read.phenomenon : HAZARD_WORDS[hazard],
    ...(!hasHeights(read) && {
      baseFt: isConvective(hazard) ? undefined : record.baseFt,
      topFt: record.topFt || undefined,
    }),
  };
}

export function advisoryFromRecord(kind: Advisory['kind'], record: AdvisoryRecord): Advisory {
  const read = kind === 'gairmet' ? gairmetOf(record) : textOf(record);
  const isArea = !record.line && record.outlines.every(enclosesArea);
  return {
    ...read,
    kind,
    valid: { from: fromIso(record.validFrom), to: fromIso(record.validTo) },
    holdsUntil: record.holdsUntil ? fromIso(record.holdsUntil) : undefined,
    shapes: shapesOf(record),
    reachNm: isArea ? 0 : reachOf(read.body),
  };
}

function pirepFromRecord({ raw, observedAt, lat, lon, urgent }: PirepRecord): Pirep {
  const read = decodePirep(raw, fromIso(observedAt));
  return {
    ...read,
    observedAt: fromIso(observedAt),
    position: { lat, lon },
    urgent: urgent === true || read.urgent,
  };
}

type Replies = Partial<Record<Advisory['kind'], { data: AdvisoryRecord[] }>> & {
  pirep?: { data: PirepRecord[] };
};

/** The advisories and pilot reports of an airport's or a route's snapshot. */
export interface Advisories {
  areas: Advisory[];
  pireps: Pirep[];
}

export const advisoriesIn = (snapshot: Replies): Advisories => ({
  areas: (['sigmet', 'cwa', 'gairmet'] as const).flatMap(
    (kind) => snapshot[kind]?.data.map((record) => advisoryFromRecord(kind, record)) ?? []
  ),
  pireps: snapshot.pirep?.data.map(pirepFromRecord) ?? [],
});
