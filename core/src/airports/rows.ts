import type { Airport, Frequency, Runway, RunwayEnd } from './types';

/** Raised whenever rows or index terms change meaning, so that an older app refuses the file. */
export const FORMAT = 1;
export const ROWS_PER_PAGE = 16;

const clean = (value: string | number | undefined): string =>
  String(value ?? '').replace(/[|;\n]/g, ' ');

export function writeRow(airport: Airport): string {
  const fields = [
    airport.id,
    airport.icao === airport.id ? '=' : airport.icao,
    airport.iata,
    airport.faa === airport.id ? '=' : airport.faa,
    airport.name,
    airport.city,
    airport.region,
    airport.country,
    airport.lat,
    airport.lon,
    airport.elevationFt,
    airport.timeZone,
  ];
  const runways = airport.runways.map(writeRunway).join(';');
  const frequencies = airport.frequencies.map(({ use, mhz }) => `${mhz} ${clean(use)}`).join(';');
  return [...fields.map(clean), runways, frequencies].join('|');
}

function writeRunway(runway: Runway): string {
  const marks =
    (runway.ends[0]?.headingEstimated ? 'e' : '') + (runway.notForLandplanes ? 'x' : '');
  return [runway.ident, runway.lengthFt, runway.widthFt, runway.surface, runway.headingDeg, marks]
    .map((value) => clean(value).replace(/,/g, ' '))
    .join(',')
    .replace(/,+$/, '');
}

export function readRow(row: string): Airport {
  const [id = '', icao, iata, faa, name = '', city, region, country = '', ...rest] = row.split('|');
  const [lat, lon, elevationFt, timeZone, runways, frequencies] = rest;
  const airport: Airport = {
    id,
    name,
    country,
    lat: parseFloat(lat ?? ''),
    lon: parseFloat(lon ?? ''),
    elevationFt: parseFloat(elevationFt ?? ''),
    runways: runways ? runways.split(';').map(readRunway) : [],
    frequencies: frequencies ? frequencies.split(';').map(readFrequency) : [],
  };
  if (icao) airport.icao = icao === '=' ? id : icao;
  if (iata) airport.iata = iata;
  if (faa) airport.faa = faa === '=' ? id : faa;
  if (city) airport.city = city;
  if (region) airport.region = region;
  if (timeZone) airport.timeZone = timeZone;
  return airport;
}

function readRunway(text: string): Runway {
  const [ident = '', lengthFt, widthFt, surface, heading, marks = ''] = text.split(',');
  const ends = (ident ? ident.split('/') : []).map((endIdent, position) => {
    const end: RunwayEnd = { ident: endIdent };
    if (heading) end.headingDeg = (Number(heading) + 180 * position) % 360 || 360;
    if (marks.includes('e')) end.headingEstimated = true;
    return end;
  });
  const runway: Runway = { ident, ends };
  if (lengthFt) runway.lengthFt = Number(lengthFt);
  if (widthFt) runway.widthFt = Number(widthFt);
  if (surface) runway.surface = surface;
  if (heading) runway.headingDeg = Number(heading);
  if (marks.includes('x')) runway.notForLandplanes = true;
  return runway;
}

function readFrequency(text: string): Frequency {
  const space = text.indexOf(' ');
  return { use: text.slice(space + 1), mhz: Number(text.slice(0, space)) };
}
