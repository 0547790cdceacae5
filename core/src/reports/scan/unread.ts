import { addUnreadLayer } from '../groups/sky';
import type { Resemblance, Span } from '../types';
import { loseChange, markUnknown } from './periods';
import type { Draft } from './reader';

/** The first that fits. Each allows for a wrong, missing or extra character. */
const RESEMBLANCES: [Resemblance, RegExp][] = [
  ['change', /^(?:FM.?\d|F.\d{6}|.?M\d{6}|FM$|INTER|PR.?B|.ROB\d|P.OB\d)|TEMP|EMPO|BECM|ECMG/],
  [
    'change',
    /^(?:TE.PO|TEM.O|T.MPO|B.CMG|BE.MG|BEC.G)$|^[^A-Z/]{3,6}\/[^A-Z/]{3,6}$|^\d{4}\D\d{4}$/,
  ],
  [
    'sky',
    /FEW|SCT|BKN|OVC|^VV|^(?![QART]\d|SLP|QF|RWY)(?:\D{2,3}|\D\d\D|\d\D\D)\d{3}(?:CB|TCU)?$|^(?:SKY|CIG)/,
  ],
  ['wind', /KTS?$|MPS$|KMH$|^VRB|^\d{5}(?:\D{0,3}|G\d.*)$|^\d{3}V\d/],
  [
    'visibility',
    /SM$|^[PM]?\d(?:\/?\d)?S?.?$|^(?=(?:\D?\d){3})[^AQRT/][^/]{2,3}[NSEWM]{0,2}$|^CAV|VOK$/,
  ],
];

/** No real group is longer, so the start of a word is all that is looked at. */
const LONGEST_GROUP = 24;

function resemblanceOf(word: string): Resemblance | undefined {
  const start = word.slice(0, LONGEST_GROUP);
  return RESEMBLANCES.find(([, shape]) => shape.test(start))?.[0];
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
  const mayBe = inRemarks ? undefined : resemblanceOf(text);
  if (mayBe === 'change') return loseChange(draft, span);
  if (!lostChange) report.unread.push({ text, span, inRemarks, mayBe, during: period });
  if (mayBe) markUnknown(draft, mayBe);
  if (mayBe === 'sky') addUnreadLayer(draft.conditions, text, span);
}
