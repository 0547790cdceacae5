/** What a number is said to be: "ceiling", say. */
export interface Role {
  /** Two where it could be either: "temperature and dew point are…". Empty when nothing is said. */
  names: string[];
  /** It is only compared with: "below 2,000 ft". */
  compared?: boolean;
}

const HEIGHT = ['ft', 'm'];
const SPEED = ['kt', 'mph', 'km/h', 'm/s'];
const WARMTH = ['°C', '°F', '°'];

/** Each thing that a briefing measures. One with no name only ends the reach of the one before. */
const SUBJECTS: [name: string, words: string, units: string[]][] = [
  ['ceiling', 'ceilings?', HEIGHT],
  ['density altitude', 'density altitudes?', HEIGHT],
  ['', 'clouds?|layers?|broken|overcast|scattered|few|cumul\\w+|bases?|sky|skies|vertical', HEIGHT],
  ['', 'surface|tops?|runways?|clear\\w*|altitude', HEIGHT],
  ['', 'your|min|max|minimums?|maximums?|limits?', [...HEIGHT, ...SPEED, 'sm', 'km']],
  ['visibility', 'visibilit(?:y|ies)', ['sm', 'km', 'm']],
  ['crosswind', 'crosswinds?', SPEED],
  ['wind', 'winds?', [...SPEED, '°']],
  ['gust', 'gust\\w*', SPEED],
  ['', 'vary\\w*|varies', ['°']],
  ['temperature', 'temperatures?', WARMTH],
  ['dew point', 'dew ?points?', WARMTH],
  ['spread', 'spread', WARMTH],
  ['altimeter', 'altimeter', ['inHg', 'hPa', 'inches']],
];
const SUBJECT = new RegExp(`\\b(?:${SUBJECTS.map(([, words]) => `(${words})`).join('|')})\\b`, 'g');

const COMPARED = /\b(?:below|under|above|over|than|short of|within|against)(?: the)? $/;
const EITHER_SPEED = ['wind', 'gust'];
const EARLIER_SPEED = /\d (?:kts?|knots?|mph|to)\b/;

/** Those that a number with this unit could measure. A bare number could measure any. */
const subjectsIn = (text: string, unit: string) =>
  [...text.matchAll(SUBJECT)].flatMap((match) => {
    const [name, , units] = SUBJECTS[match.slice(1).findIndex(Boolean)]!;
    const fits = unit === '' || units.includes(unit);
    return fits ? [{ name, from: match.index, to: match.index + match[0].length }] : [];
  });

const namesOf = (...subjects: ({ name: string } | false | undefined)[]) =>
  subjects.flatMap((subject) => (subject && subject.name) || []);

/** From the words of its own sentence: those `before` the number, and those `after` its unit. */
export function roleOf(before: string, unit: string, after: string): Role {
  const [next] = subjectsIn(after, unit);
  // "A 900 ft ceiling", but not "12 kt gusting to 20 kt".
  const leading = next?.from === 1 && /^ (?!gusting)/.test(after) && next;
  const compared = COMPARED.test(before);
  const [last, earlier] = subjectsIn(before, unit).reverse();
  if (leading || !last) return { names: namesOf(leading), compared };
  // "Wind 16 kt, peaking at 26 kt, then 12 kt."
  const goesOn = EITHER_SPEED.includes(last.name) && EARLIER_SPEED.test(before.slice(last.to));
  if (goesOn) return { names: EITHER_SPEED, compared };
  const isPair = earlier && /^ and (?:the )?$/.test(before.slice(earlier.to, last.from));
  return { names: namesOf(last, isPair && earlier), compared };
}
