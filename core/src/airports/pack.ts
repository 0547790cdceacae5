import { FORMAT, ROWS_PER_PAGE, writeRow } from './rows';
import { writeIndex } from './termIndex';
import {
  GENERIC_WORDS,
  cellTerm,
  codeTerm,
  spellOut,
  regionTerm,
  townTerm,
  wordsOf,
} from './terms';
import type { Airport, AirportData } from './types';

export interface Listing {
  airport: Airport;
  /** Former codes, which find the airport unless another one now holds them. */
  otherCodes?: string[];
  /** Other names for the airport or its town, which are searched but not shown. */
  otherNames?: string[];
  /** Its state and country, which narrow a search but are not one by themselves. */
  regionNames?: string[];
}

/** Name prefixes written both joined and apart: "De Kalb", "DeKalb". */
const PARTICLES = new Set(['de', 'du', 'el', 'la', 'le', 'mc', 'van']);

function searchWords({ airport, otherNames = [] }: Listing): string[] {
  const words = [airport.name, airport.city ?? '', ...otherNames].flatMap(wordsOf);
  const joined = words.flatMap((word, at) =>
    PARTICLES.has(word) ? word + (words[at + 1] ?? '') : []
  );
  return [...words.map(spellOut), ...joined].filter((word) => !GENERIC_WORDS.includes(word));
}

/** Packs airports, given most prominent first, into what `openDirectory` reads. */
export function packDirectory(
  listings: Listing[],
  about: Pick<AirportData, 'version' | 'attribution'>
): AirportData {
  const rowsByTerm = new Map<string, Set<number>>();
  const add = (term: string, row: number) =>
    rowsByTerm.set(term, (rowsByTerm.get(term) ?? new Set<number>()).add(row));

  // A code's first row is the one that `find` answers with.
  for (const kind of ['id', 'icao', 'faa', 'iata'] as const) {
    listings.forEach(({ airport }, row) => {
      const code = airport[kind];
      if (code) add(codeTerm(code), row);
    });
  }
  listings.forEach((listing, row) => {
    const { lat, lon, city, region } = listing.airport;
    for (const term of (listing.otherCodes ?? []).map(codeTerm)) {
      if (!rowsByTerm.has(term)) add(term, row);
    }
    for (const word of searchWords(listing)) add(word, row);
    // Town terms only affect ranking, so small strips do without them.
    if (city && listing.airport.icao) add(townTerm(wordsOf(city.replace(/[(,].*/, ''))), row);
    const regionWords = [region ?? '', ...(listing.regionNames ?? [])].flatMap(wordsOf);
    for (const word of regionWords) add(regionTerm(word), row);
    add(cellTerm(lat, lon), row);
  });

  const rows = listings.map(({ airport }) => writeRow(airport));
  const pages = Array.from({ length: Math.ceil(rows.length / ROWS_PER_PAGE) }, (_, page) =>
    rows.slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE).join('\n')
  );
  return { format: FORMAT, ...about, size: rows.length, pages, index: writeIndex(rowsByTerm) };
}
