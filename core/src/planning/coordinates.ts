import type { Point } from '../geo';

const NUMBER = String.raw`\d{1,7}(?:\.\d+)?`;
const ANGLE = `${NUMBER}(?: ${NUMBER}){0,2}`;
const SIGNED = /^([-+]?\d{1,2}(?:\.\d+)?) ?[,;/ ] ?([-+]?\d{1,3}(?:\.\d+)?)$/;
const LETTER_LAST = new RegExp(`^(${ANGLE}) ?([NS])[ ,;/]{0,3}(${ANGLE}) ?([EW])$`);
const LETTER_FIRST = new RegExp(`^([NS]) ?(${ANGLE})[ ,;/]{0,3}([EW]) ?(${ANGLE})$`);

/** "39.5", "39 30", "39 30 15", or run together as in a flight plan: "3930", "393015". */
function readAngle(text: string, degreeDigits: number): number {
  const whole = text.split(/[ .]/)[0]!.length;
  const cut = whole - (whole >= 6 ? 4 : 2);
  const runTogether =
    whole >= 6 ? [text.slice(cut, cut + 2), text.slice(cut + 2)] : [text.slice(cut)];
  const parts = whole > degreeDigits ? [text.slice(0, cut), ...runTogether] : text.split(' ');
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(Number);
  const ambiguous = (degreeDigits === 2 && whole % 2 === 1 && whole > 1) || /\.\d+ /.test(text);
  return minutes < 60 && seconds < 60 && !ambiguous ? degrees + minutes / 60 + seconds / 3600 : NaN;
}

function lettered(lat = '', northSouth = '', lon = '', eastWest = ''): Point {
  return {
    lat: readAngle(lat, 2) * (northSouth === 'S' ? -1 : 1),
    lon: readAngle(lon, 3) * (eastWest === 'W' ? -1 : 1),
  };
}

/** Reads "39.5, -104.25", "3930N10415W", "39-30-00N 104-15-00W" and "N39°30' W104°15'". */
export function readCoordinates(typed: string): Point | undefined {
  const plain = typed
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[\s°º'′’"″”:()]+/g, ' ')
    .trim();
  // The Chart Supplement joins degrees, minutes and seconds with hyphens.
  const text = /[NS]/.test(plain) ? plain.replace(/(\d)-(?=\d)/g, '$1 ') : plain;
  const [signed, last, first] = [SIGNED, LETTER_LAST, LETTER_FIRST].map((form) => form.exec(text));
  const point =
    (signed && { lat: Number(signed[1]), lon: Number(signed[2]) }) ??
    (last && lettered(last[1], last[2], last[3], last[4])) ??
    (first && lettered(first[2], first[1], first[4], first[3]));
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 ? point : undefined;
}

/** "39.5,-104.25", which `readCoordinates` reads back. */
export const formatCoordinates = ({ lat, lon }: Point): string =>
  [lat, lon].map((degrees) => Number(degrees.toFixed(4))).join();
