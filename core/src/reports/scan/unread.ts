import { addUnreadLayer } from '../groups/sky';
import type { Resemblance, Span } from '../types';
import { loseChange } from './lostChanges';
import { markUnknown } from './periods';
import type { Draft } from './reader';

/** Each allows for a wrong, missing or extra character, and for two groups run together. */
const RESEMBLANCES: [Resemblance, RegExp][] = [
  ['change', /FM.?\d|^F\D?\d{6}|^\D?M\d{6}|^FM$|INTER|PR.?B|.?ROB\d|P.?OB\d/],
  ['change', /TEMP|EMPO|T.?MPO|TE.?PO|TEM.?O|BECM|ECMG|B.?CMG|BE.?MG|BEC.?G/],
  ['change', /^[^A-Z/]{3,6}\/[^A-Z/]{3,6}$|^\d{4}\D\d{4}$|\d{4}\/\d{4}/],
  ['sky', /FEW|SCT|BKN|OVC|VV|^SKY|^CIG|^CEIL|^BROKEN|^OVERCAST|^OBSC/],
  ['sky', /^(?![QART]\d|SLP|QF|RWY)(?:\D{2,3}|\D\d\D|\d\D\D|V)\d{3}(?:CB|TCU|\/{3})?$/],
  ['sky', /^(?:B.?K.?N|O.?V.?C)\d/],
  ['wind', /KT|MPS|KMH|^VRB|^\d{5}(?:\D{0,3}|G\d.*)$|^\d{3}V\d|^G(?:UST|\d\d)/],
  ['visibility', /SM|CAV|VOK|^[PM]?\d(?:\/?\d)?(?:S.?|.?M|.)?$/],
  [
    'visibility',
    /^(?=(?:\D?\d){3})[^AQRT/][^/]{2,3}[NSEWM]{0,2}$|^\d{4}[^\d/KMGVZ]|(?:KT|MPS).?\d{4}/,
  ],
  ['visibility', /^(?:\d{3}00|99999|[AQRT]\d?\d00|S\dM|\dMS)$/],
  ['visibility', /^\d\d[05]0(?!KT|KMH|MPS)[KMGVZ](?:[-+]|[A-Z]{2})/],
];

/** No real group is longer, so the start of a word is all that is looked at. */
const LONGEST_GROUP = 24;

const LONGEST_HEADING_WORD = 11;

function resemblancesOf(word: string): Resemblance[] {
  const start = word.slice(0, LONGEST_GROUP);
  return RESEMBLANCES.filter(([, shape]) => shape.test(start)).map(([element]) => element);
}

const GLUED_HEADING = /(?:BECMG|TEMPO) \d{4}\/\d{4}/y;

/** The end of the word at `start`, or of its first part when a whole change group is glued on. */
export function unreadEnd({ report: { raw }, inRemarks }: Draft, start: number): number {
  const space = raw.indexOf(' ', start);
  if (space < 0) return raw.length;
  const heading = space - 'TEMPO'.length;
  if (inRemarks || heading <= start) return space;
  GLUED_HEADING.lastIndex = heading;
  return GLUED_HEADING.test(raw) ? heading : space;
}

/** Lists a word that no reader took, and withdraws the values that it puts in doubt. */
export function listUnread(draft: Draft, span: Span): void {
  const { report, inRemarks, lostChange, period } = draft;
  const previous = report.unread[report.unread.length - 1];
  if (inRemarks && previous?.inRemarks && previous.span.end + 1 === span.start) {
    previous.span.end = span.end;
    previous.text = report.raw.slice(previous.span.start, span.end);
    return;
  }

  const text = report.raw.slice(span.start, span.end);
  const resemblances = inRemarks ? [] : resemblancesOf(text);
  const [mayBe] = resemblances;
  if (resemblances.includes('sky')) addUnreadLayer(draft.conditions, text, span);
  for (const element of resemblances) markUnknown(draft, element);
  if (mayBe !== 'change') {
    if (!lostChange) report.unread.push({ text, span, inRemarks, mayBe, during: period });
    return;
  }
  loseChange(draft, span);
  // A heading this long has swallowed the first group after it.
  if (text.length > LONGEST_HEADING_WORD) markUnknown(draft, 'visibility');
}
