import { CUE_ORDER, PATTERNS, PEOPLE, RATINGS, type Cue, type Kind } from './phrases';

/** How the scenario speaks of a topic. `ahead` is "working toward", and `lacking` is "never flown". */
export type Stance = Exclude<Cue, 'soon'>;

/** A phrase of the scenario. */
export interface Mention {
  /** Undefined for a word that is not known. */
  kind?: Kind;
  words: string;
  clause: number;
  /** The filler words right before it. */
  before: string;
  stance: Stance;
  /** Its stance was said, and not taken for granted. */
  isCued?: boolean;
  /** Some part of the answer accounts for it. */
  isPlaced?: boolean;
  /** It has another reading, even if it was placed. */
  isDoubtful?: boolean;
}

export const isOneOf = ({ kind }: Mention, kinds: Kind[]) => kinds.includes(kind!);
export const doubt = (mentions: Mention[]) => mentions.forEach((one) => (one.isDoubtful = true));

/** Every word of the text is in one mention, or is a filler. */
function split(text: string): Mention[] {
  const spans: { kind?: Kind; words: string; start: number; end: number }[] = [];
  for (const { kind, pattern } of [...PATTERNS, { kind: undefined, pattern: /[^ ]+/g }]) {
    for (const { 0: words, index: start } of text.matchAll(pattern)) {
      const end = start + words.length;
      if (spans.every((span) => end <= span.start || start >= span.end))
        spans.push({ kind, words, start, end });
    }
  }
  const kept = spans.filter(({ kind }) => kind !== 'filler').sort((a, b) => a.start - b.start);
  let clause = 0;
  // In "fly it solo", the flight is the one named before.
  const flight = kept.find(({ kind }) => kind === 'crossCountry' || kind === 'night')?.kind;
  return kept.map(({ kind, words, start }, at) => ({
    kind: kind === 'sameFlight' ? flight : kind,
    words,
    clause: kind === 'link' ? ++clause : clause,
    before: text.slice(kept[at - 1]?.end ?? 0, start).trim(),
    stance: 'wanted',
  }));
}

/** What cues that stand together say: "has not passed" is lacking. */
function stanceOf(cues: Mention[], current?: Stance): Stance {
  const has = (cue: Cue) => cues.some(({ kind }) => kind === cue);
  const first = CUE_ORDER.find(has) ?? 'soon';
  // A day asks for a flight that one "has", and changes no other stance.
  const stance = first !== 'soon' ? first : current && current !== 'held' ? current : 'wanted';
  if (!has('denied') && !has('lacking')) return stance;
  if (has('failed') || has('lapsed')) doubt(cues);
  return has('lacking') || has('finished') || has('held') ? 'lacking' : 'denied';
}

const isOver = (stance: Stance) => /finished|held|lapsed|failed/.test(stance);
const A_SUBJECT = /\b(?:s?hes?|they|im?|we|is|are|its?)\b/;

/** Cues at the end of a clause speak of the topics before them: "his solo has expired". */
function cueBackward(cues: Mention[], run: Mention[], said: Stance | undefined): boolean {
  const stance = stanceOf(cues, said);
  if (stance === said || (stance === 'wanted' && (said !== 'held' || !run[0]))) return true;
  if (said && isOver(said) && /finished|held/.test(stance)) return true;
  if (!run[0] || (said && !/^(wanted (lapsed|failed)|held wanted)$/.test(`${said} ${stance}`)))
    return false;
  for (const one of run) Object.assign(one, { stance, isCued: true });
  return stance !== 'denied' && stance !== 'lacking';
}

/** Gives each topic the stance of the cues before it, or else after it. Returns the last topic. */
function readClause(clause: Mention[], previous: Mention | undefined): Mention | undefined {
  const [link, opening] = clause[0]?.kind === 'link' ? clause : [];
  const isListed =
    /^(and|or|plus|\/)$/.test(link?.words ?? '') && !A_SUBJECT.test(opening?.before ?? '');
  const carried = isListed && previous?.isCued ? previous.stance : undefined;
  if (link) link.isPlaced = link.words !== 'or' || carried === 'denied' || carried === 'lacking';
  let said: Stance | undefined;
  let [cues, run]: [Mention[], Mention[]] = [[], []];
  let last: Mention | undefined;
  const isBare = (one: Mention) =>
    !one.isCued && !isOneOf(one, [...RATINGS, 'endorsement', 'training', 'retest']);

  for (const one of clause) {
    if (isOneOf(one, CUE_ORDER)) cues.push(one);
    if (!one.kind || isOneOf(one, [...CUE_ORDER, 'link', 'period'])) continue;
    if (cues[0]) {
      said = stanceOf(cues, said);
      // In "written passed checkride Friday", the cue may belong to either side.
      for (const cue of cues) cue.isPlaced = !(isOver(said) && run.some(isBare));
      [cues, run] = [[], []];
    } else if (said === 'denied' && one.before !== '') doubt([one]);
    one.stance = said ?? carried ?? 'wanted';
    one.isCued = !!(said ?? carried);
    run = isOneOf(one, PEOPLE) ? [] : [...run, one];
    if (!run[0] && said === 'held') said = undefined;
    last = one;
  }
  const isPlaced = !cues[0] || cueBackward(cues, run, said);
  for (const cue of cues) cue.isPlaced = isPlaced;
  // In "passed the written and the checkride is Friday", the list has ended.
  const isAsked = cues[0] && !said && stanceOf(cues) === 'wanted';
  if (isAsked && (!carried || A_SUBJECT.test(cues[0]!.before)))
    for (const one of run) Object.assign(one, { stance: 'wanted', isCued: true });
  // After "no night," or "has complex,", a bare topic may go on with the list.
  if (link?.words === ',' && /denied|held/.test(previous?.stance ?? ''))
    doubt(run.filter((one) => isBare(one) && !/only|just/.test(one.before)));
  return last;
}

/** The phrases of a scenario in order, each with its stance. `text` comes from `plainWords`. */
export function findMentions(text: string): Mention[] {
  const mentions = split(text);
  let previous: Mention | undefined;
  for (const number of new Set(mentions.map(({ clause }) => clause))) {
    const clause = mentions.filter((one) => one.clause === number);
    previous = readClause(clause, previous) ?? previous;
  }
  return mentions;
}

/** The words that nothing accounts for, with those that stand together joined. */
export function unplacedIn(mentions: Mention[]): string[] {
  const isOpen = (one?: Mention) => !!one && (!one.isPlaced || !!one.isDoubtful);
  const runs: string[] = [];
  for (const [at, one] of mentions.entries()) {
    const lead = isOpen(one) && isOpen(mentions[at - 1]) ? [runs.pop(), one.before] : [];
    if (isOpen(one)) runs.push([...lead, one.words].filter(Boolean).join(' '));
  }
  return [...new Set(runs)];
}
