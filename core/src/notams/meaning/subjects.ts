// What a sentence is about.
import { flatMap } from '../regex';
import type { Closure, RunwayScope, Subject } from '../types';
import { oppositeEnd, runwayEndsIn, surfaceIn } from './runways';
import { has, type Token } from './tokens';
import { anyOf } from './vocabulary';

export const AIRPORT: Subject = { subject: 'airport', runwayEnds: [], what: 'AD' };

export const isOfTheField = ({ subject }: Closure): boolean =>
  subject === 'airport' || subject === 'runway' || subject === 'unknown';

export const isField = anyOf('runway airport');
export const isGround = anyOf('taxiway apron');
export const isDevice = anyOf('light edgeLight fitting marking verge navaid');
/** Something at or near the airport, other than the airport itself and its runways. */
export const isSideThing = anyOf(
  'taxiway apron light edgeLight fitting marking verge navaid fuel service obstacle airspace datum wildlife drones'
);
export const isVerb = anyOf('closed out barred faulty dark open warning');

const isPlace = anyOf('runway airport taxiway apron');
const isDetail = anyOf('detail marking');
const isQualifier = anyOf('place paving figure code');
const locates = anyOf('between near adjacent when');
const relates = anyOf('of for to');
const isFault = anyOf('out faulty dark');
export const isListing = anyOf('and comma');

/** Marks the places that only say where: the runway of "TWY K BTN RWY 08 AND TWY B CLSD". */
export function markLandmarks(tokens: Token[]): void {
  /** What the clause has named so far. */
  let named: 'nothing' | 'place' | 'equipment' = 'nothing';
  let isBetween = false;
  let listsLandmarks = false;
  let joint: Token | undefined;
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at]!;
    const { kind } = token;
    if (isPlace(token)) {
      const next = tokens[at + 1];
      const endsBetween: boolean = isBetween && joint?.kind === 'and';
      const isOfThing =
        relates(joint) ||
        joint?.text === '(' ||
        (at > 0 && tokens[at - 1]!.kind === 'place') ||
        (kind === 'runway' &&
          (isDevice(joint) || (isDetail(next) && !isVerb(joint) && !isListing(joint))));
      // In "PAPI ON RWY 08 U/S" it is the equipment that is out.
      const isOfEquipment =
        named === 'equipment' &&
        isField(token) &&
        isFault(next) &&
        joint?.text !== 'AND' &&
        joint?.text !== ',';
      const isListed: boolean = listsLandmarks && isListing(joint);
      const isLandmark: boolean =
        locates(joint) ||
        endsBetween ||
        isListed ||
        isOfEquipment ||
        (named !== 'nothing' && isOfThing);
      listsLandmarks = isLandmark && !endsBetween;
      isBetween &&= !endsBetween;
      if (isLandmark) token.kind = 'landmark';
      if (named === 'nothing' && kind !== 'airport') named = 'place';
    } else if (isVerb(token)) {
      named = 'nothing';
      isBetween = listsLandmarks = false;
    } else if (kind === 'between') isBetween = true;
    else if (kind === 'detail' || kind === 'unknown') listsLandmarks = false;
    else if (named !== 'equipment' && isSideThing(token))
      named =
        (isDevice(token) || kind === 'service') && tokens[0]!.kind !== 'due'
          ? 'equipment'
          : 'place';
    if (!isQualifier(token) && !(kind === 'of' && joint?.kind === 'near')) joint = token;
  }
}

/** The runways among some tokens, or else the airport. "AD AP" ahead of a runway is only a keyword. */
export function subjectsIn(tokens: Token[], message: string): Subject[] {
  const subjects: Subject[] = [];
  let airport: Subject | undefined;
  tokens.forEach(({ kind, text, from, to }, at) => {
    if (kind === 'airport' && !isField(tokens[at + 1]) && tokens[at + 1]?.kind !== 'paving')
      airport ??= { ...AIRPORT, what: message.slice(from, to) };
    if (kind !== 'runway') return;
    const paving = has(tokens, 'paving')
      ? tokens.slice(Math.max(0, at - 1), at + 3).find((one) => one.kind === 'paving')
      : undefined;
    const runwayEnds = runwayEndsIn(text);
    const isAll = runwayEnds.length === 0 && /ALL|BOTH|S$/.test(text);
    subjects.push({
      subject: 'runway',
      runwayEnds,
      allRunways: isAll || undefined,
      surface: paving && surfaceIn(paving.text),
      what: message.slice(Math.min(from, paving?.from ?? from), to),
    });
  });
  return airport && (subjects.length === 0 || tokens.some(isListing)) && !subjects[0]?.allRunways
    ? [airport, ...subjects]
    : subjects;
}

/** Both directions of the runways. The airport stands for all of them. */
export function wholeRunways(subjects: Subject[]): RunwayScope {
  const named = flatMap(subjects, ({ runwayEnds }) => runwayEnds);
  const isAll = subjects.some(({ subject, allRunways }) => allRunways ?? subject === 'airport');
  return {
    runwayEnds: named
      .concat(named.map(oppositeEnd))
      .filter((end, at, all) => all.indexOf(end) === at),
    allRunways: (named.length === 0 && isAll) || undefined,
    surface: subjects.length === 1 ? subjects[0]!.surface : undefined,
  };
}
