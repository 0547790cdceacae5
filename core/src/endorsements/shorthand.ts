/** Each way that instructors write a thing, and the one way that the phrases expect it. */
const SPELLINGS: [string, string][] = [
  ['(?:cross|x) ?(?:countr(?:y|ies)|ctry|cntry|cty)|x c|xcs|nav ?ex|qxc', 'xc'],
  ['par(?: test| written)?', 'private written'],
  ['ira(?: test| written)?', 'instrument written'],
  ['cax(?: test| written)?', 'commercial written'],
  ['fia(?: test| written)?', 'cfi written'],
  ['fii(?: test| written)?', 'cfii written'],
  ['both (?:tests|exams)', 'both written and checkride'],
  ['sxc', 'solo xc'],
  ['8710', 'checkride'],
  ['(?:check|chk|ck) ?rides?|(?:practical|skills?|flight) (?:test|exam)s?|practical', 'checkride'],
  ['(?:knowledge|written|theory) (?:test|exam\\w*)s?|writtens|knowledge|theory|akt', 'written'],
  [
    'bfr|bi[ae]nn\\w+(?: flight)?(?: review)?|(?:flt|flight) rev(?:iew)?|fr|61\\.56',
    'flight review',
  ],
  ['(?:instrument|inst|ifr) (?:proficiency|prof|competency|comp) (?:check|chk)|icc', 'ipc'],
  ['sign ?offs?|endorsements|endo?s?|endt', 'endorsement'],
  ['tail ?(?:wheels?|draggers?)|tw|conventional gear|wheel landings?', 'tailwheel'],
  ['(?:high|hi) ?perf(?:ormance)?', 'high performance'],
  ['horse ?power|horses|bhp', 'hp'],
  ['(?:class|cl) (?:b|bravo)|bravo|b airspace', 'class b'],
  ['stu|stud|students|learner|trainee', 'student'],
  ['ppl?|pvt|priv|ppc', 'private'],
  ['cpl|comm?l?', 'commercial'],
  ['ir|ifr|inst|instr', 'instrument'],
  ['rec', 'recreational'],
  ['light sport|spl', 'sport'],
  ['cfi i|double i', 'cfii'],
  ['multi ?engine|amel|mel|twin', 'multi'],
  ['heli|helo|chopper|rotorcraft|rotary|gyro(?:plane|copter)?', 'helicopter'],
  ['sailplanes?|gliders', 'glider'],
  ['r (22|44)', 'r$1'],
  ['1 st', 'first'],
  ['2 nd', 'second'],
  ['3 rd', 'third'],
  ['nite|nights|nighttime|(?:after|in the) dark|after (?:sunset|twilight)', 'night'],
  ['solos|soloing|alone|by (?:him|her|them)sel\\w+|on (?:his|her|their) own|without me', 'solo'],
  ['(?:cut|turn|let)\\w*(?: \\w+){1,2} loose', 'solo'],
  ['solod', 'soloed'],
  ['presolo', 'pre solo'],
  ['arpt|apt|aerodrome|airfield|airports', 'airport'],
  ['ldgs?|t ?& ?gs?|tngs?|touch (?:and|n) go(?:e?s)?', 'landings'],
  ['nautical miles?|nmi|miles?|mi', 'nm'],
  ['kts?|kcas|kias', 'knots'],
  ['yrs?|years', 'year'],
  ['mos?|mths?|months', 'month'],
  ['wks?|weeks', 'week'],
  ['days', 'day'],
  ['ninety', '90'],
  ['thru', 'through'],
  ['pressuri[sz](?:ed|ation)', 'pressurized'],
  ['check ?(?:(?:him|her|them) )?out|checked out|checking out', 'checkout'],
  ['(?:do|does|did|will|wo|is|are|was|were|could|would|ca|can) ?no?t', 'not'],
  ['(?:has|have|had) ?no?t', 'hasnt'],
  ['her|their', 'his'],
  ['hrs?|hour', 'hours'],
];
const REWRITES = SPELLINGS.map(
  ([written, meant]) => [new RegExp(`\\b(?:${written})\\b`, 'g'), meant] as const
);

/** Words that decide an answer and are long enough for a slip to be unmistakable. */
const KEY_WORDS = `student private commercial instrument instructor recreational checkride practical
  knowledge written country tailwheel taildragger complex performance pressurized retractable
  proficiency review flight endorsement expired helicopter glider seaplane airport landings
  discontinued citizenship repeated towered altitude solo night first bravo cross sport`.split(
  /\s+/
);
/** Real words one slip away from a key word. */
const OTHER_WORDS = new Set(
  `county writer slight fright flights slider glide glides glided expires expire lowered powered
   towed attitude latitude aptitude preview reviewed reviews landing repeater instruct instructors
   instruments fight light alight plight`.split(/\s+/)
);

/** One letter added, dropped or changed, or two swapped. A short word may only have a swap. */
function oneSlipApart(typed: string, word: string): boolean {
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at++;
  const restFits = (skipTyped: number, skipWord: number) =>
    typed.slice(at + skipTyped) === word.slice(at + skipWord);
  if (typed[at] === word[at + 1] && typed[at + 1] === word[at] && restFits(2, 2)) return true;
  return word.length > 5 && (restFits(1, 1) || restFits(1, 0) || restFits(0, 1));
}

const corrected = (typed: string): string =>
  OTHER_WORDS.has(typed) ? typed : (KEY_WORDS.find((word) => oneSlipApart(typed, word)) ?? typed);

/** Lower-case words and clause marks, one space apart, with shorthand and slips put right. */
export function plainWords(text: string): string {
  const spaced = text
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/\bw\/o\b/g, ' without ')
    .replace(/\bw\//g, ' with ')
    .replace(/\b([xt])\/([cw])\b/g, '$1$2')
    .replace(/\bu\.s\.?/g, 'us ')
    .replace(/(\d),(\d{3})\b/g, '$1$2')
    .replace(/(\d)([a-z%])/g, '$1 $2')
    .replace(/\s[-–—]+\s|[;:!?()\n–—]|\.(?!\d)/g, ' ; ')
    .replace(/\s&\s|\+/g, ' and ')
    .replace(/->|→/g, ' to ')
    .replace(/[,/]/g, ' $& ')
    .replace(/[^a-z0-9.,;/&%]+/g, ' ')
    .replace(/[a-z]{4,}/g, corrected);
  return REWRITES.reduce((words, [written, meant]) => words.replace(written, meant), spaced).trim();
}
