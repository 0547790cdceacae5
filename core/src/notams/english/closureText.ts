import type { Closure } from '../types';
import { withCapital } from '../../units';
import { expandContractions, expandPhrase } from './expand';
import { shortened } from './shortened';

/** Longer terms are free text, which does not fit in a headline. */
const LONGEST_TERM = 60;
const CONTACT = / (?:\+?\d[\d-]{6,}\d|1[1-3]\d\.\d{1,3})(?:\/[\d.-]+)?$/;

const bracketed = (text: string) => `(${expandPhrase(text).replace(/^\(([^()]*)\)$/, '$1')})`;

/** "Runway 08/26 closed, except for taxiing". `when` follows "closed": " until 14:00 local". */
export function closureText(closure: Closure, when = ''): string {
  const { subject, applies, what, part, to, except, proviso, limitation } = closure;
  if (limitation)
    return shortened(
      expandContractions(limitation.replace(/^AD AP (?=PPR|NOW|OFF|ALL)/, 'AIRPORT: '))
    ).replace(/[.:]$/, '');
  if (subject === 'unknown') return 'Possible closure: read the notice';
  const thing = withCapital(subject === 'airport' ? 'airport' : expandPhrase(what));
  const exception = except?.replace(CONTACT, '');
  const terms = [part, to, exception, proviso].filter((term) => term !== undefined);
  const isUncertain = applies === 'mayApply' && terms.length === 0;
  if (isUncertain || terms.some((term) => term.length > LONGEST_TERM && term !== to)) {
    return `${thing} may be closed: read the notice`;
  }
  return [
    thing,
    part
      ? ` partly closed ${bracketed(part)}`
      : proviso && applies === 'mayApply'
        ? ' may be closed'
        : ' closed',
    to && ` ${expandPhrase(`TO ${to}`)}`,
    // A proviso often holds times of its own.
    proviso ? ` ${bracketed(proviso)}` : when,
    except && `, ${expandPhrase(`EXC ${exception}`)}`,
  ]
    .filter(Boolean)
    .join('');
}
