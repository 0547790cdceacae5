import { bearingDeg, distanceNm, toRadians } from '../geo';
import { ROWS_PER_PAGE, readRow } from './rows';
import { rowsMatching, rowsWithCode } from './search';
import { rowsOf } from './termIndex';
import { cellTerm } from './terms';
import type { Airport, AirportData, AirportDirectory } from './types';

/** A degree of latitude is never shorter than this. */
const NM_PER_DEGREE = 59.5;

/** Rows are parsed on first use and cached, so each airport is always the same object. */
export function openDirectory(data: AirportData): AirportDirectory {
  const { version, attribution, size, pages, index } = data;
  const parsed = new Map<number, Airport>();
  // Each source of a briefing looks up the same code.
  let last: { code: string; row?: number } | undefined;

  function airportAt(row: number): Airport {
    let airport = parsed.get(row);
    if (!airport) {
      const page = pages[Math.floor(row / ROWS_PER_PAGE)] ?? '';
      airport = readRow(page.split('\n')[row % ROWS_PER_PAGE] ?? '');
      parsed.set(row, airport);
    }
    return airport;
  }
  const withCode = (code: string) => rowsWithCode(index, code, (row) => airportAt(row).faa);

  return {
    version,
    attribution,
    size,
    all: () => pages.flatMap((page) => page.split('\n').map(readRow)),

    find(code) {
      if (code !== last?.code) last = { code, row: withCode(code)[0] };
      return last.row === undefined ? undefined : airportAt(last.row);
    },

    search(query, limit = 20) {
      const exact = withCode(query).sort((a, b) => a - b);
      const rows = new Set([...exact, ...rowsMatching(index, query, limit)]);
      return [...rows].slice(0, limit).map(airportAt);
    },

    within(centre, radiusNm) {
      return cellsAround(centre, radiusNm)
        .flatMap((cell) => rowsOf(index, cell))
        .map(airportAt)
        .map((airport) => ({ airport, distanceNm: distanceNm(centre, airport) }))
        .filter((near) => near.distanceNm <= radiusNm)
        .sort((a, b) => a.distanceNm - b.distanceNm)
        .map((near) => ({ ...near, bearingDeg: bearingDeg(centre, near.airport) }));
    },
  };
}

function cellsAround({ lat, lon }: { lat: number; lon: number }, radiusNm: number): string[] {
  const latRadius = radiusNm / NM_PER_DEGREE;
  const south = Math.max(-90, lat - latRadius);
  const north = Math.min(90, lat + latRadius);
  const narrowest = Math.cos(toRadians(Math.max(-south, north)));
  const lonRadius = Math.min(180, latRadius / narrowest);
  const cells = new Set<string>();
  for (let y = Math.floor(south); y <= north; y++) {
    for (let x = Math.floor(lon - lonRadius); x <= lon + lonRadius; x++) cells.add(cellTerm(y, x));
  }
  return [...cells];
}
