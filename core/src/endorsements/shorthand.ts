/** Each way that instructors write a thing, and the one way that the phrases expect it. */
const SPELLINGS: [string, string][] = [
  ['(?:cross|x) ?(?:countr(?:y|ies)|ctry|cntry|cty)|x c|xcs|nav ?ex|qxc', 'xc'],
  ['par(?: test| written)?', 'private written'],
  ['ira(?: test| written)?', 'instrument written'],
  ['cax(?: test| written)?', 'commercial written'],
  ['fia(?: test| written)?', 'cfi written'],
  ['fii(?: test| written)?', 'cfii written'],
  ['sxc', 'solo xc'],
  ['(?:check|chk|ck) ?rides?|(?:practical|skills?|flight) (?:test|exam)s?|practical', 'checkride'],
  ['(?:knowledge|written|theory) (?:test|exam\\w*)s?|writtens|knowledge|theory|akt', 'written'],
  [
    'bfr|bi[ae]nn\\w+(?: flight)?(?: review)?|(?:flt|flight) rev(?:iew)?|fr|61\\.56',
    'flight review',
  ],
  ['(?:instrument|inst|ifr) (?:proficiency|prof|competency|comp) (?:check|chk)|icc', 'ipc'],
  ['sign ?offs?|endorsements|endos?|endt', 'endorsement'],
  ['tail ?(?:wheels?|draggers?)|tw|conventional gear|wheel landings?', 'tailwheel'],
  ['(?:high|hi) ?perf(?:ormance)?', 'high performance'],
  ['horse ?power|horses|bhp', 'hp'],
  ['(?:class|cl) (?:b|bravo)|bravo|b airspace', 'class b'],
  ['stu|stud|students|learner|trainee', 'student'],
  ['ppl?|pvt|priv|ppc', 'private'],
  ['cpl|comm?l?', 'commercial'],
  ['ir|ifr|inst', 'instrument'],
  ['rec', 'recreational'],
  ['light sport|spl', 'sport'],
  ['cfi i|double i', 'cfii'],
  ['multi ?engine|amel|mel|twin', 'multi'],
  ['heli|helo|chopper|rotorcraft|rotary|gyro(?:plane|copter)?', 'helicopter'],
  ['sailplanes?|gliders', 'glider'],
  ['r (22|44)', 'r$1'],
  ['1 st', 'first'],
  ['2 nd', 'second'],
  ['nite|nights|nighttime|(?:after|in the) dark|after (?:sunset|twilight)', 'night'],
  ['solos|soloing|alone|by (?:him|her|them)sel\\w+|on (?:his|her|their) own|without me', 'solo'],
  ['(?:cut|turn)\\w* (?:him|her|them) loose', 'solo'],
  ['soloe?d', 'flew solo'],
  ['out of instrument currency', 'lapsed instrument currency'],
  ['(?:switch|mov|transition)ing', 'wants checkout'],
  ['presolo', 'pre solo'],
  ['arpt|apt|aerodrome|airfield|airports|fields?', 'airport'],
  ['ldgs?|t ?& ?gs?|tngs?|touch (?:and|n) go(?:e?s)?', 'landings'],
  ['nautical miles?|nmi|miles?|mi', 'nm'],
  ['yrs?|years', 'year'],
  ['mos?|mths?|months', 'month'],
  ['wks?|weeks', 'week'],
  ['days', 'day'],
  ['check ?(?:(?:him|her|them) )?out|checked out|checking out', 'checkout'],
  ['(?:do|does|did|will|wo|is|are|was|were|could|would|ca|can) ?no?t', 'not'],
  ['(?:has|have|had) ?no?t', 'hasnt'],
  ['her|their', 'his'],
];
const COUNTS = 'one two three four five six seven eight nine ten'.split(' ');
const REWRITES = SPELLINGS.map(
  ([written, meant]) => [new RegExp(`\\b(?:${written})\\b`, 'g'), meant] as const
);

/** Lower-case words and clause marks, one space apart, with shorthand spelled out. */
export function plainWords(text: string): string {
  const spaced = text
    .toLowerCase()
    .replace(/\b(s?he|it|who|what)['’`]s\b/g, '$1 is')
    .replace(/['’`](?:s\b)?/g, '')
    .replace(/(?<=61\.\d+(?:\(\w+\))*)\((\w+)\)/g, '$1')
    .replace(/\bw\/o\b/g, ' without ')
    .replace(/\bw\//g, ' with ')
    .replace(/\b([xt])\/([cw])\b/g, '$1$2')
    .replace(/\bu\.s\.?/g, 'us ')
    .replace(/(\d),(\d{3})\b/g, '$1$2')
    .replace(/(\d)([a-z%])/g, '$1 $2')
    .replace(/\s[-–—]+\s|[;:!?()\n–—]|\.(?!\d)/g, ' ; ')
    .replace(/\s&\s|\+/g, ' and ')
    .replace(/[,/]/g, ' $& ')
    .replace(/[^a-z0-9.,;/&%\u00C0-\u1FFF\u2E80-\uD7FF]+/g, ' ');
  const counted = spaced.replace(/[a-z]+/g, (word) => `${COUNTS.indexOf(word) + 1 || word}`);
  return REWRITES.reduce(
    (words, [written, meant]) => words.replace(written, meant),
    counted
  ).trim();
}
