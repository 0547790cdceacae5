// Words that end a limit, and so name it without imposing it.
import { AIRPORT, RUNWAY } from './rewording';

/** "PPR CANCELLED" is missing on purpose: it may withdraw the permissions that were given. */
const LIMIT =
  '(?:CLOSURES?|RESTRICTIONS?|LIMITATIONS?|BAN|EMBARGO|CURFEW|PROHIBITION|SUSPENSION|(?:PPR|PN|PRIOR PERMISSION) REQUIREMENTS?)';
const FIELD = `(?:THE )?(?:${RUNWAY}|${AIRPORT})`;
const IS = '(?: (?:IS|ARE|HAS|HAVE|BEEN|NOW))*';
const ENDED =
  '(?:CANCELL?ED|CNL|LIFTED|WITHDRAWN|REMOVED|REVOKED|RESCINDED|ENDED|TERMINATED|POSTPONED|CALLED OFF|(?:WILL|DOES) NOT TAKE PLACE|NO LONGER (?:APPL\\w+|REQUIRED|VALID|IN (?:FORCE|EFFECT)))';
const ANNOUNCED = String.raw`(?:ANNOUNCED|NOTIFIED|PUBLISHED|PLANNED|SCHEDULED) (?:(?:BY|IN) NOTAM \S+|(?:FOR|ON) \d\d? [A-Z]{3,9})`;
const AWAITED = '(?:UNTIL|TILL?|UNLESS|WHEN|ONCE|IF|AFTER)(?: THE| ALL)? ';
/** Only as a fact that ends a clause: "LIFTED FOR HEL" and "UNTIL THE BAN IS LIFTED" leave a limit standing. */
const LIFTED = new RegExp(
  String.raw`\b(?=[ABCELNPRST])(?<!${AWAITED})(?:${LIMIT}(?: (?:OF|ON) ${FIELD}| ON(?: (?!AND)[A-Z]+){1,2})?(?: ${ANNOUNCED})?${IS} ${ENDED}|${FIELD}${IS} (?:NO LONGER (?:CLSD|CLOSED)|RE-?OPENED))(?= ?$|[.,]| DUE\b)`,
  'g'
);
const NAMES_ONLY_THE_FIELD = new RegExp(
  String.raw`^(?:${FIELD}|\b(?:THE|ALL|PLANNED|TEMPO|IS|HAS|NOW|OPN|OPEN|AVBL)\b|[ .,])*$`
);
const MAX_BARE_LENGTH = 60;

/** The message without the limits that it lifts. Empty when it says nothing else. */
export function withoutLifted(message: string): string {
  const rest = message.replace(LIFTED, '');
  if (rest === message) return message;
  return rest.length <= MAX_BARE_LENGTH && NAMES_ONLY_THE_FIELD.test(rest) ? '' : rest;
}
