import type { Applicability, Closure } from '../types';
import { alternativesIn, isSpecialCase, namesEveryone, namesOnlyOthers } from './audience';
import { namesAllLight } from './sizes';
import { TIME_WORDS, type Terms } from './terms';

/** Exceptions that let in any light airplane. */
const OPEN_TO_ALL =
  /^(?:DAY(?:TIME|LIGHT)? )?(?:VFR|VMC|VFR\/VMC)(?: (?:OPS|FLTS?|FLIGHTS?|TFC))?$|\bRADIO[ -]EQUIPPED\b|\bGENERAL AVIATION(?: FLT)?$/;
const BY_DAY = /^(?:DURING |BY |IN )?(?:VFR )?(?:DAY(?:TIME|LIGHT)?|HJ)\b(?!.*\bPPR)/;
const AT_NIGHT = /\b(?:NIGHT(?:TIME)?|NGT|HN|DARKNESS|AFTER DARK)\b/;

function appliesOf({ to, except, part, proviso }: Terms): Applicability {
  const usable = except ? alternativesIn(except).filter((who) => !isSpecialCase(who)) : [];
  if (to && namesOnlyOthers(to)) return 'doesNotApply';
  if (usable.length > 0) {
    // After "EXC TAX", a size may be that of the aircraft that may taxi.
    const isOpenToLight =
      usable.every((who) => namesAllLight(who) || (OPEN_TO_ALL.test(who) && !BY_DAY.test(who))) &&
      !/\b(?:TAX|XNG)/.test(except ?? '');
    return isOpenToLight ? 'doesNotApply' : 'mayApply';
  }
  if (part || proviso || (to && !namesEveryone(to))) return 'mayApply';
  // Hours inside the exception may be those of the whole closure.
  return except && TIME_WORDS.test(except) ? 'mayApply' : 'closed';
}

function onlyForOf({ to = '', except = '', proviso = '' }: Terms): Closure['onlyFor'] {
  const limited = alternativesIn(`${to} ${proviso}`);
  const isNight =
    limited.length > 0 && limited.every((one) => AT_NIGHT.test(one) && !/\d{4}/.test(one));
  if (isNight || (!to && BY_DAY.test(except))) return 'night';
  const barsIfr = limited.some(
    (one) => /^(?:ALL )?IFR(?: \w+)?$/.test(one) && !/TR[AG]/.test(one.slice(4))
  );
  return barsIfr || /^V(?:FR|MC)\b/.test(except) ? 'instrument' : undefined;
}

/** A closure may apply unless it is clearly for everyone, or clearly for others. */
export function applicabilityOf(terms: Terms): Pick<Closure, 'applies' | 'onlyFor'> {
  const applies = appliesOf(terms);
  if (applies === 'closed' || !(terms.to || terms.except || terms.proviso)) return { applies };
  const onlyFor = onlyForOf(terms);
  // A bar on IFR and on private flights alike is not only for instrument flight.
  return {
    applies,
    onlyFor: onlyFor === 'instrument' && applies === 'mayApply' ? undefined : onlyFor,
  };
}
