// Whom a notice bars or lets in, seen from an ordinary private flight in a light airplane.
import { METRES_PER_FOOT } from '../../units';
import type { Applicability, Closure } from '../types';
import { runwayEndsIn } from './runways';
import { isListing, isSideThing } from './subjects';
import { has, indexOf, splitAt, type Token } from './tokens';
import { anyOf, USER_KINDS, type Kind } from './vocabulary';

/** The largest that a light aircraft can be: design group I, and 12,500 lb (5,700 kg). */
const LIGHT = { wingspanFt: 49, tailFt: 20, weightLb: 12_500, seats: 9 };
const POUNDS_PER_KG = 2.20462;
/** Thousands are separated by a comma, space or period; a decimal comma has under 3 digits. */
const SIZE = /^(\d{1,3}(?:[, .]\d{3})+|\d{1,7})(?:[.,](\d\d?))? ?([A-Z]+)$/;

/** Whether the size named is at least that of the largest light aircraft. */
function coversLightAircraft(who: Token[]): boolean {
  const code = who.find(({ kind }) => kind === 'code');
  if (code) return /\b(?:[C-F]|II+|I?V|VI)$/.test(code.text) && !/\b[ABI]\b/.test(code.text);
  const figure = who.find(({ kind }) => kind === 'figure');
  const [, whole, fraction = '0', unit = ''] = SIZE.exec(figure?.text ?? '') ?? [];
  if (!whole) return has(who, 'large');
  const value = Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  if (unit === 'PAX' || unit === 'SEATS') return value >= LIGHT.seats;
  if (unit.startsWith('LB') || unit === 'POUNDS') return value >= LIGHT.weightLb;
  if (unit.startsWith('KG')) return value * POUNDS_PER_KG >= LIGHT.weightLb;
  // "2.500T" may be two and a half tonnes.
  if (unit.startsWith('T'))
    return parseFloat(`${whole}.${fraction}`) * 1000 * POUNDS_PER_KG >= LIGHT.weightLb;
  const feet = unit === 'M' ? value / METRES_PER_FOOT : value;
  const measure = who.find(({ kind }) => kind === 'measure')?.text ?? '';
  if (measure.startsWith('WING')) return feet >= LIGHT.wingspanFt;
  return measure.startsWith('TAIL') && feet >= LIGHT.tailFt;
}

const USER_WORDS = new Set([...USER_KINDS, 'figure']);
export const isUserWord = (token?: Token): boolean => USER_WORDS.has(token?.kind ?? '');
const isJoint = anyOf('of for to name number airport landmark');
export const isPlain = (who: Token[]): boolean =>
  who.every((token) => isUserWord(token) || isJoint(token) || isListing(token));

/** "HEL, MIL ACFT OR 1HR PPR" as its three parts. */
const alternativesIn = (tokens: Token[]): Token[][] => splitAt(tokens, isListing);

const isGeneral = anyOf('all flights airplanes of for to');
/** Whether it names these kinds of flight, and narrows them in no way. */
const namesJust = (who: Token[], isNamed: (token: Token) => boolean): boolean =>
  who.some(isNamed) && who.every((token) => isGeneral(token) || isNamed(token));

const isLarge = (who: Token[]): boolean =>
  !has(who, 'less') && (has(who, 'more') || !has(who, 'figure')) && coversLightAircraft(who);

const isOtherKind = anyOf('special drones practice ifr taxiing');
const isMovement = anyOf('landing takeoff');
const mayBeOurs = anyOf('all airplanes private small');

/** "HEL", "IFR TRAINING FLT", "ACFT OVER 12500LB". A word that is not known may mean anyone. */
export function namesOnlyOthers(tokens: Token[]): boolean {
  if (tokens.length === 0 || !isPlain(tokens)) return false;
  const all = alternativesIn(tokens);
  const isOther = (who: Token[]) => {
    const at = who.findIndex(isOtherKind);
    // In "ALL TFC FOR AIRSHOW", the last word is the occasion.
    const isOccasion =
      who.slice(1, at).some(isJoint) || (has(who, 'taxiing') && who.some(isMovement));
    return isLarge(who) || (at >= 0 && !isOccasion && !who.slice(at).some(mayBeOurs));
  };
  // "REPEATED TKOF AND LDG": what follows a kind of flying is of that kind too.
  const sharesKind = (who: Token[]) =>
    has(all[0]!, 'practice') &&
    all[0]!.some(isMovement) &&
    !who.some(mayBeOurs) &&
    namesJust(who, isMovement);
  return all.length > 0 && all.every((who) => isOther(who) || sharesKind(who));
}

/** "ALL TFC", "AIRPLANES AND ULM", "GA", "TKOF AND LDG". */
export function namesEveryone(tokens: Token[]): boolean {
  const all = alternativesIn(tokens);
  const names = (kind: Kind) => all.some((who) => namesJust(who, (token) => token.kind === kind));
  if (names('all') || names('airplanes')) return true;
  // In "GA AND TRAINING FLIGHTS", the kind of flying may narrow all that is listed.
  if (has(tokens, 'practice')) return false;
  return (
    names('private') ||
    all.every((who) => who.every(isGeneral)) ||
    (names('landing') && names('takeoff') && !all[0]!.some(isOtherKind))
  );
}

const isSpecial = anyOf('special drones taxiing taxiway');
const opensToOurs = anyOf('not private small');

/** Whether one exception is of no use to a private flight. Who gives the permission is no matter. */
function isSpecialCase(who: Token[]): boolean {
  const at = who.findIndex(isSpecial);
  const isGiver = who[at - 1]?.kind === 'of' && has(who.slice(0, at), 'permission');
  return at >= 0 && !isGiver && !who.some(opensToOurs);
}

const isLightClass = anyOf('small vfr private');
const isUpperLimit = anyOf('less measure figure name');
/** "VFR FLT", "ACFT WINGSPAN LESS THAN 118FT", with no further condition. */
const namesAllLight = (who: Token[]): boolean =>
  namesJust(who, isLightClass) || (namesJust(who, isUpperLimit) && coversLightAircraft(who));

/** To whom, except whom, which part, any other limit, and the reason or contact. */
export type Terms = Record<'to' | 'except' | 'part' | 'proviso' | 'free', Token[]>;

const restricts = anyOf('closed closure barred reserved warning alarm no runway');
const isOccasion = anyOf('time when night day number report of and comma');
const [isIfr, isByDay] = [anyOf('ifr'), anyOf('day vfr')];

export function appliesOf(
  { to, except, part, proviso, free }: Terms,
  mayBeReason: boolean
): Applicability {
  const isClear = () =>
    proviso.every(isOccasion) &&
    !has(part, 'unknown') &&
    free[0]?.kind !== 'works' &&
    !except.concat(free).some(restricts);
  // "CLSD FOR HEL OPS" may be closed so that helicopters can use it.
  if (namesOnlyOthers(to) && isClear() && (!mayBeReason || isLarge(to) || has(to, 'ifr')))
    return 'doesNotApply';
  const usable = alternativesIn(except).filter(
    (who, at) =>
      !isSpecialCase(who) &&
      !(at > 0 && (has(who, 'landmark') || except[except.indexOf(who[0]!) - 1]!.text === '('))
  );
  if (usable.length > 0) {
    // After "EXC TAX", a size may be that of the aircraft that may taxi.
    const isOpen = usable.every(namesAllLight) && isClear() && !has(except, 'taxiing');
    return isOpen ? 'doesNotApply' : 'mayApply';
  }
  const isNarrowed = part.length > 0 || proviso.length > 0 || (to.length > 0 && !namesEveryone(to));
  // Hours inside the exception may be those of the whole closure.
  return isNarrowed || has(except, 'time') || has(except, 'when') ? 'mayApply' : 'closed';
}

export function onlyForOf(
  { to, except, proviso }: Terms,
  applies: Applicability
): Closure['onlyFor'] {
  if (applies === 'closed') return undefined;
  const barred = alternativesIn(to.concat(proviso).filter(({ text }) => text !== 'DURING'));
  const allowed = except.filter(({ text }) => text !== 'DURING');
  if (applies === 'doesNotApply')
    return barred.some((who) => namesJust(who, isIfr)) || has(except, 'vfr')
      ? 'instrument'
      : undefined;
  const isNight =
    barred.length > 0
      ? barred.every((who) => has(who, 'night') && isPlain(who))
      : has(allowed, 'day') && namesJust(allowed, isByDay);
  return isNight ? 'night' : undefined;
}

const isException = anyOf('permission exempt except');
const isOurs = anyOf('private some vfr small');

/** Whether later words give a closure hours, or an exception that a private flight may use. */
export function loosens(later: Token[], { subject, runwayEnds }: Closure): boolean {
  if (later.some(isSideThing) || has(later, 'closed') || later[0]?.kind === 'no') return false;
  const named = later.flatMap(({ kind, text }) => (kind === 'runway' ? runwayEndsIn(text) : []));
  if (subject === 'runway' && named.length > 0 && !named.some((end) => runwayEnds.includes(end)))
    return false;
  const namesOurs = later.some((token, at) => isOurs(token) && later[at + 1]?.kind !== 'special');
  if (isSpecialCase(later) && !namesOurs) return false;
  const givesHours = later.some(({ kind, text }) => kind === 'time' && text.includes('-'));
  const open = indexOf(later, 'open');
  const opensToSome =
    open >= 0 && (has(later, 'only') || (open < later.length - 1 && !isListing(later[open + 1])));
  return (givesHours && !has(later, 'contact')) || opensToSome || later.some(isException);
}
