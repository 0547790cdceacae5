import type { Instant } from '../../time';
import { withCapital, type Units, type Wording } from '../../units';
import { CLOSING_NOTES } from '../groups/closingNotes';
import { PERIOD_NOTES } from '../groups/periodNotes';
import { RUNWAY_NOTES } from '../groups/runway';
import { formsCeiling } from '../groups/sky';
import { SUPPLEMENTARY_NOTES } from '../groups/supplementary';
import { noChange } from '../groups/trends';
import { REMARK_NOTES } from '../remarks';
import type { Conditions, Line, Note, Report, GroupKind, Sky, Span, Topic } from '../types';
import {
  ceilingText,
  clearSkyText,
  layerText,
  visibilityText,
  weatherText,
  windShearText,
  windText,
} from './elements';

export const line = (topic: Topic, label: string, text: string, span?: Span): Line => ({
  topic,
  label,
  text: withCapital(text),
  span: span && span.end > span.start ? span : undefined,
});

export const missingLine = (topic: Topic, label: string, text = 'not reported'): Line => ({
  ...line(topic, label, text),
  missing: true,
});

/** A line whose words already say what it is about. */
export const selfEvident = (each: Line): Line => ({ ...each, speech: 'textOnly' });

function skyLines(sky: Sky, units: Units): Line[] {
  const lines = sky.layers.map((layer) =>
    selfEvident(line('sky', 'Clouds', layerText(layer, units), layer.span))
  );
  if (sky.clear && lines.length === 0) {
    return [line('sky', 'Sky', clearSkyText(sky.clear, units), sky.span)];
  }
  const lowest = sky.layers.find((layer) => formsCeiling(layer) && layer.baseFt === sky.ceilingFt);
  return [line('sky', 'Ceiling', ceilingText(sky, units), lowest?.span ?? sky.span), ...lines];
}

/** `absent` gives the words for an element that is not there, or nothing to leave it out. */
export function conditionLines(
  { wind, visibility, weather = [], sky, windShear = [] }: Conditions,
  { units, oneUnit }: Wording,
  absent: (element: GroupKind) => string | undefined
): Line[] {
  const gap = (element: 'wind' | 'visibility' | 'sky') => {
    const text = absent(element);
    return text ? [missingLine(element, withCapital(element), text)] : [];
  };
  return [
    ...(wind ? [line('wind', 'Wind', windText(wind, units), wind.span)] : gap('wind')),
    ...(visibility
      ? [
          line(
            'visibility',
            'Visibility',
            visibilityText(visibility, units, oneUnit),
            visibility.span
          ),
        ]
      : gap('visibility')),
    ...weather.map((each) => selfEvident(line('weather', 'Weather', weatherText(each), each.span))),
    ...(sky ? skyLines(sky, units) : gap('sky')),
    ...windShear.map((each) => line('hazard', 'Wind shear', windShearText(each, units), each.span)),
  ];
}

const NOTE_READERS = new Map(
  [noChange, RUNWAY_NOTES, SUPPLEMENTARY_NOTES, PERIOD_NOTES, CLOSING_NOTES, REMARK_NOTES]
    .flat()
    .map((reader) => [reader.kind, reader])
);

/** With `topic`, every line takes that one instead of its own. */
export function noteLines(
  notes: Note[],
  wording: Wording,
  today: Instant,
  at: Instant,
  topic?: Topic
): Line[] {
  return notes.flatMap(({ kind, parts, span }) => {
    const reader = NOTE_READERS.get(kind);
    if (!reader) return [];
    const text = reader.describe(parts, { ...wording, at, today });
    return { ...line(topic ?? reader.topic, reader.label, text, span), speech: reader.speech };
  });
}

export const GROUP_KIND_WORDS: Record<GroupKind, string> = {
  wind: 'the wind',
  visibility: 'the visibility',
  sky: 'a cloud layer',
  change: 'a change in the forecast',
};

/** What was repaired, and what could not be read at all. */
export function doubtLines({ repaired, unread }: Report): Line[] {
  return [
    ...repaired.map(({ text, readAs, span }) =>
      line('unread', 'Repaired', `"${text}" was read as "${readAs}"`, span)
    ),
    ...unread.map(({ text, span, inRemarks, mayBe }) => {
      const guess = mayBe ? `, which may be ${GROUP_KIND_WORDS[mayBe]}` : '';
      return line(
        'unread',
        inRemarks ? 'Remark not decoded' : 'Not decoded',
        `"${text}"${guess}`,
        span
      );
    }),
  ];
}
