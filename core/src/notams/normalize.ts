import { withoutInvisible } from '../reports';

const ENTITIES: Record<string, string> = { APOS: "'", QUOT: '"', AMP: '&', LT: '<', GT: '>' };

const FRACTIONS = ['1/4', '1/2', '3/4', '1/8', '3/8', '5/8', '7/8'];

/** Upper case, with the escapes and stray characters of the FAA's feeds undone. Lines are kept. */
export function normalizeNotam(raw: string): string {
  const text = raw.toUpperCase();
  if (/^[^&<\u0080-\uffff]*$/.test(text)) return text;
  return withoutInvisible(text)
    .replace(/&(APOS|QUOT|AMP|LT|GT);/g, (_, name: string) => ENTITIES[name] ?? '')
    .replace(/&,150;|[\u0096\u2010-\u2015]/g, '-')
    .replace(/&#(\d{2,4});/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/[\u00bc-\u00be\u215b-\u215e]/g, (sign) => ` ${FRACTIONS['¼½¾⅛⅜⅝⅞'.indexOf(sign)]}`)
    .replace(/[\u0092\u2018\u2019]/g, "'")
    .replace(/[\u00a0\u2000-\u200a\u2028\u2029\u202f]|<\/?PRE>/g, ' ');
}

/** Splitting on plain strings is several times as fast on Hermes as replacing by pattern. */
export function oneLine(text: string): string {
  let line = text;
  if (line.includes('\r')) line = line.split('\r').join(' ');
  if (line.includes('\n')) line = line.split('\n').join(' ');
  if (line.includes('\t')) line = line.split('\t').join(' ');
  while (line.includes('  ')) line = line.split('  ').join(' ');
  return line.trim();
}
