import { writeFileSync } from 'node:fs';
import { airportDataSchema, type Airport } from '../../src/airports';
import { packDirectory, type Listing } from '../../src/airports/pack';
import { codeTerm } from '../../src/airports/terms';
import { distanceNm } from '../../src/geo';
import { FAA_COUNTRIES, fromNasr, readNasr, type NasrRecord } from './nasr';
import { NICKNAMES } from './nicknames';
import {
  OURAIRPORTS_DATE,
  fromOurAirports,
  readOurAirports,
  type WorldRecord,
} from './ourAirports';
import { regionNamesOf } from './regions';

type Ranked = Listing & { prominence: number };

const SIZE_CLASS: Record<string, number> = { large_airport: 6, medium_airport: 3 };
const sizeClass = (record?: WorldRecord) => SIZE_CLASS[record?.type ?? ''] ?? 0;

/** By size class, then airline service and openness to the public, then length of runway. */
function prominenceOf(airport: Airport, isPublic: boolean, record?: WorldRecord): number {
  const landFt = airport.runways.reduce(
    (sum, runway) => sum + (runway.notForLandplanes ? 0 : (runway.lengthFt ?? 0)),
    0
  );
  return (sizeClass(record) + Number(Boolean(airport.iata)) + Number(isPublic)) * 1e6 + landFt;
}

function unitedStates(records: NasrRecord[], cycle: string, world: WorldRecord[]): Ranked[] {
  const byCode = new Map<string | undefined, WorldRecord>();
  for (const kind of ['gpsCode', 'ident', 'localCode'] as const) {
    for (const record of world) if (record[kind]) byCode.set(record[kind], record);
  }
  const withIata = world.filter(({ iata }) => iata);
  const current = new Set(records.map(({ faaId }) => faaId));

  return records.map((record) => {
    const match =
      [byCode.get(record.faaId), byCode.get(record.icao)].find(
        (other) => other && distanceNm(record, other) < 3
      ) ??
      // An airport whose identifier changed between the two sources' dates.
      withIata.find(
        (other) =>
          record.icao && !current.has(other.localCode ?? '') && distanceNm(record, other) < 0.5
      );
    const airport = fromNasr(record, cycle, match);
    const renamed = match && match.localCode !== record.faaId;
    return {
      airport,
      otherCodes: renamed ? [match.ident] : [],
      otherNames: match?.iata ? [match.name, match.city ?? ''] : [],
      prominence: prominenceOf(airport, record.useType === 'PUBLIC', match),
    };
  });
}

/** Where two airports claim one code, the FAA's or else the larger keeps it. */
function otherCountries(records: WorldRecord[], takenCodes: string[]): Ranked[] {
  const taken = new Set(takenCodes.map(codeTerm));
  const ownsCode = ({ ident, gpsCode }: WorldRecord) => Number(ident === gpsCode);
  return records
    .sort((a, b) => sizeClass(b) - sizeClass(a) || ownsCode(b) - ownsCode(a))
    .map((record) => {
      const { ident, gpsCode = '', country } = record;
      const codes = [gpsCode, ident].filter((code) => /^[A-Z][A-Z0-9]{3}$/.test(code));
      // A three-letter identifier could pass for another airport's IATA code.
      const id = [...codes, ...(ident.length > 3 ? [ident] : []), `${country}-${ident}`].find(
        (code) => !taken.has(codeTerm(code))
      );
      if (!id) throw new Error(`No identifier is free for ${ident}`);
      taken.add(codeTerm(id));
      const airport = fromOurAirports(record, id);
      const prominence = prominenceOf(airport, Boolean(airport.icao), record);
      return { airport, otherCodes: codes, prominence };
    });
}

const { cycle, records } = readNasr();
const world = await readOurAirports();
const isFaa = ({ country }: WorldRecord) => FAA_COUNTRIES.includes(country);
const domestic = unitedStates(records, cycle, world.filter(isFaa));
const foreign = otherCountries(
  world.filter((record) => !isFaa(record)),
  domestic.flatMap(({ airport }) => [airport.id, airport.faa ?? airport.id])
);

const data = packDirectory(
  [...domestic, ...foreign]
    .sort((a, b) => b.prominence - a.prominence)
    .map(({ airport, otherCodes, otherNames = [] }) => ({
      airport,
      otherCodes,
      otherNames: [...otherNames, NICKNAMES[airport.id] ?? ''],
      regionNames: regionNamesOf(airport),
    })),
  {
    version: cycle,
    attribution:
      `FAA NASR (cycle ${cycle}) and OurAirports (${OURAIRPORTS_DATE}). ` +
      'Available under the Open Database License 1.0.',
  }
);
writeFileSync(
  new URL('../../data/airports.json', import.meta.url),
  `${JSON.stringify(airportDataSchema.parse(data), null, 1)}\n`
);
console.log(
  `${data.size} airports, ${domestic.length} of them in the United States, as of ${cycle}`
);
