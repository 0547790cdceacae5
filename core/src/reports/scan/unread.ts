import { addUnreadLayer } from '../groups/sky';
import { follows } from '../span';
import type { GroupKind, Span } from '../types';
import { addUnreadChange } from './unreadChanges';
import { markUnknown } from './periods';
import type { Draft } from './reader';

/** Each allows for a wrong, missing or extra character, and for two groups run together. */
const GROUP_SHAPES: [GroupKind, RegExp][] = [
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
const MAX_GROUP_LENGTH = 24;

const MAX_HEADING_LENGTH = 11;

function likelyKindsOf(word: string): GroupKind[] {
  const start = word.slice(0, MAX_GROUP_LENGTH);
  return GROUP_SHAPES.filter(([, shape]) => shape.test(start)).map(([element]) => element);
}

const JOINED_HEADING = /(?:BECMG|TEMPO) \d{4}\/\d{4}/y;

/** The end of the word at `start`, or of its first part when a whole change group is glued on. */
export function unreadEnd({ report: { raw }, inRemarks }: Draft, start: number): number {
  const space = raw.indexOf(' ', start);
  if (space < 0) return raw.length;
  const heading = space - 'TEMPO'.length;
  if (inRemarks || heading <= start) return space;
  JOINED_HEADING.lastIndex = heading;
  return JOINED_HEADING.test(raw) ? heading : space;
}

/** Records a word that no reader matched, and marks the values it may affect as unknown. */
export function addUnread(draft: Draft, span: Span): void {
  const { report, inRemarks, unreadChange, period } = draft;
  const previous = report.unread[report.unread.length - 1];
  if (inRemarks && previous?.inRemarks && follows(previous.span, span)) {
    previous.span.end = span.end;
    previous.text = report.raw.slice(previous.span.start, span.end);
    return;
  }

  const text = report.raw.slice(span.start, span.end);
  const likelyKinds = inRemarks ? [] : likelyKindsOf(text);
  const [mayBe] = likelyKinds;
  if (likelyKinds.includes('sky')) addUnreadLayer(draft.conditions, text, span);
  for (const element of likelyKinds) markUnknown(draft, element);
  if (mayBe !== 'change') {
    if (!unreadChange) report.unread.push({ text, span, inRemarks, mayBe, during: period });
    return;
  }
  addUnreadChange(draft, span);
  // A change indicator this long has the next group run into it.
  if (text.length > MAX_HEADING_LENGTH) markUnknown(draft, 'visibility');
}
