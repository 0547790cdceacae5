const HEADING = /\b([A-Z]{2})\.\. ?(?:AIRSPACE ([^]{2,70}?)(?:, ?[A-Z .]{2,20}?)? ?\.\.)?/;
const HEADING_LENGTH = 160;
const KEEPS_CAPITALS = /^(?:AFB|USN|USAF|NAS|MCAS|DC|SFRA|FRZ|LMA|[NS][EW]|[NSEW][NS][EW]|\d+NM)$/;
const SMALL_WORD = /^(?:AND|AT|OF|THE)$/;

export const inTitleCase = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[A-Z0-9']+/g, (word, index: number) => {
      if (KEEPS_CAPITALS.test(word)) return word;
      if (index > 0 && SMALL_WORD.test(word)) return word.toLowerCase();
      return word.replace(
        /^(MC(?=..)|')?(.)(.*)/,
        (_, prefix = '', first, rest) =>
          `${prefix === 'MC' ? 'Mc' : prefix}${first}${rest.toLowerCase()}`
      );
    })
    .replace(/(\d)NM\b/, '$1 nm');

/** From a heading such as "CO..AIRSPACE BEULAH, CO..". */
export function readPlace(body: string): { name?: string; region?: string } {
  const heading = body.slice(0, HEADING_LENGTH);
  const [whole = '', headingRegion, town] = HEADING.exec(heading) ?? [];
  if (!headingRegion || (!town && !heading.startsWith(whole))) {
    return /\bWASHINGTON,? DC\b/.test(heading) ? { name: 'Washington, DC', region: 'DC' } : {};
  }
  // The state after the town is the town's; the one in front is sometimes the centre's.
  const region = /, ?([A-Z]{2}) ?\.\.$/.exec(whole)?.[1] ?? headingRegion;
  return { name: town && `${inTitleCase(town)}, ${region}`, region };
}
