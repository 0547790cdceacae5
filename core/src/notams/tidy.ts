const ENTITIES: Record<string, string> = { APOS: "'", QUOT: '"', AMP: '&', LT: '<', GT: '>' };

/** Upper case, with the escapes and stray characters of the FAA's feeds undone. Lines are kept. */
export const tidy = (raw: string): string =>
  raw
    .toUpperCase()
    .replace(/&(APOS|QUOT|AMP|LT|GT);/g, (_, name: string) => ENTITIES[name] ?? '')
    .replace(/&,150;|[\u0096\u2010-\u2015]/g, '-')
    .replace(/&#(\d{2,4});/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/[\u0092\u2018\u2019]/g, "'")
    .replace(/<\/?PRE>/g, ' ');

export const oneLine = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
