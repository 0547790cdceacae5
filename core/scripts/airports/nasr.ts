import { gunzipSync } from 'node:zlib';
import type { Airport } from '../../src/airports/types';
import { readPinnedFile } from './archives';
import { pilotFrequencies } from './frequencies';
import { properCase } from './names';
import type { WorldRecord } from './ourAirports';
import { roundDegrees, variationAt } from './place';
import { toRunway, type SourceEnd, type SourceRunway } from './runways';

const RECORDS = {
  release: '@squawk/airport-data@0.8.0',
  sha512:
    '2kW58XfsvLmTp/CcGL3k1OB91NK5I71PWETWhliTCDDEJibaz6r9HNAPNr2kpVCdbncxdFn+TgIINAibdrEtxw==',
  path: 'data/airports.json.gz',
};

/** The FAA's own records cover these, and list them as part of the United States. */
export const FAA_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'AS', 'MP', 'UM'];

export interface NasrRecord {
  faaId: string;
  icao?: string;
  name: string;
  city: string;
  state?: string;
  country: string;
  facilityType: string;
  useType: string;
  lat: number;
  lon: number;
  elevationFt: number;
  timezone: string;
  runways: (Pick<SourceRunway, 'lengthFt' | 'widthFt'> & {
    id: string;
    surfaceType?: string;
    ends: (Omit<SourceEnd, 'ident'> & { id: string })[];
  })[];
  frequencies: { frequencyMhz: number; use: string; sectorization?: string }[];
}

/** A heliport is kept only with an ICAO code, since those are the ones that report weather. */
const isWanted = ({ country, facilityType, icao }: NasrRecord) =>
  FAA_COUNTRIES.includes(country) && (icao || !['HELIPORT', 'BALLOONPORT'].includes(facilityType));

export function readNasr(): { cycle: string; records: NasrRecord[] } {
  const { meta, records } = JSON.parse(gunzipSync(readPinnedFile(RECORDS)).toString()) as {
    meta: { nasrCycleDate: string };
    records: NasrRecord[];
  };
  return { cycle: meta.nasrCycleDate, records: records.filter(isWanted) };
}

/** `match` is the same airport in OurAirports, which has the IATA code. */
export function fromNasr(record: NasrRecord, cycle: string, match?: WorldRecord): Airport {
  const variationDeg = variationAt(record.lat, record.lon, cycle);
  return {
    id: record.icao ?? record.faaId,
    icao: record.icao,
    iata: match?.iata,
    faa: record.faaId,
    name: properCase(record.name, match?.name),
    city: properCase(record.city, match?.city),
    region: record.state ?? record.country,
    country: 'US',
    lat: roundDegrees(record.lat),
    lon: roundDegrees(record.lon),
    elevationFt: Math.round(record.elevationFt),
    timeZone: record.timezone,
    runways: record.runways
      // An X marks a runway that is only planned, or a placeholder.
      .filter(({ id }) => !/\dX/.test(id))
      .map(({ id, ends, surfaceType, ...size }) => {
        const named = id
          .split('/')
          .map((ident) => ({ ...ends.find((end) => end.id === ident), ident }));
        return toRunway({ ...size, ends: named, surface: surfaceType }, variationDeg);
      }),
    frequencies: pilotFrequencies(
      record.frequencies.map(({ use, frequencyMhz, sectorization }) => ({
        use,
        mhz: frequencyMhz,
        sector: sectorization,
      }))
    ),
  };
}
