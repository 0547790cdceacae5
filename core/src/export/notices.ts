import type { Proximity } from '../geo';
import { digest, groupByType, headline, plainText, statusText } from '../notams';
import {
  describeBarred,
  describeHeights,
  describeProximity,
  describeTimes,
  describeValidity,
  tfrTitle,
  type Tfr,
  type TfrArea,
} from '../tfrs';
import type { Instant } from '../time';
import { withPilotUnits, type Wording } from '../units';
import {
  concernsPilots,
  emptyText,
  isMarkedRead,
  NOTAM_TYPE_NAMES,
  type AirportRequest,
} from '../verdict';
import { counted, saying } from './parts';
import type { DocumentLine, DocumentSection } from './types';

const CLOSURES_IN_OVERVIEW = 3;

interface ListedTfr {
  tfr: Tfr;
  areas: { area: TfrArea; proximity?: Proximity }[];
}

function tfrLines({ tfr, areas }: ListedTfr, wording: Wording, now: Instant): DocumentLine[] {
  const details = areas.map(({ area, proximity }) =>
    [
      proximity && describeProximity(proximity),
      describeHeights(area, wording),
      describeTimes(area, wording, now),
      describeBarred(tfr, area),
    ]
      .filter(Boolean)
      .join('. ')
  );
  if (areas.length === 0)
    details.push(`${describeValidity(tfr, wording, now)}. ${describeBarred(tfr)}`);
  return [
    { style: 'heading', text: tfrTitle(tfr) },
    ...details.map((text) => ({ text: `${text}.` })),
    ...(tfr.text ? [{ style: 'raw' as const, text: tfr.text }] : []),
  ];
}

/** `none` is what to say when no TFR that concerns a pilot is listed. */
export function tfrSection(
  listed: ListedTfr[],
  near: string,
  none: string,
  wording: Wording,
  now: Instant
): DocumentSection {
  const main = listed.filter(({ tfr }) => concernsPilots(tfr));
  const others = listed.filter(({ tfr }) => !concernsPilots(tfr));
  const lines = [...main, ...others].flatMap((one) => tfrLines(one, wording, now));
  const also = `It also lists ${counted(others.length, 'notice')} for drones or with no area.`;
  return {
    topic: 'tfrs',
    title: 'TFRs',
    lines: main.length > 0 ? lines : [{ text: none }, ...lines],
    overview: [
      main.length > 0 ? `The briefing lists ${counted(main.length, 'TFR')} near ${near}.` : none,
      ...(others.length > 0 ? [also] : []),
    ],
  };
}

export function notamSection(request: AirportRequest): DocumentSection {
  const { briefing, wording, now, window } = request;
  const { airport } = briefing;
  const notams = digest(briefing.notams, window.from);
  const section = { topic: 'notams', title: 'NOTAMs' } as const;
  if (notams.length === 0) return { ...section, ...saying(emptyText(briefing, 'notam')) };

  const closures = notams.filter(({ type }) => type === 'CLOSURE');
  const among = closures.length > 0 ? `, with ${counted(closures.length, 'closure')}` : '';
  return {
    ...section,
    lines: groupByType(notams).flatMap((group): DocumentLine[] => [
      { style: 'heading', text: `${NOTAM_TYPE_NAMES[group.type]} (${group.notams.length})` },
      ...group.notams.flatMap((notam): DocumentLine[] => [
        // Worded only when read: the card and the voice need none of what may be hundreds.
        {
          get text() {
            return `${notam.id} ${withPilotUnits(plainText(notam), wording.units)}`.trim();
          },
          get aside() {
            const status = statusText(notam, wording, now, airport, window.from);
            return isMarkedRead(notam, request) ? `${status} · Marked as read` : status;
          },
        },
        { style: 'raw', text: notam.text },
      ]),
    ]),
    overview: [
      `${airport.id} has ${counted(notams.length, 'NOTAM')}${among}.`,
      // A few of many would read as all of them.
      ...(closures.length <= CLOSURES_IN_OVERVIEW ? closures : []).map(
        (notam) =>
          `${headline(notam, { ...wording, timeZone: undefined }, window.from, airport).replace(/\.$/, '')}.`
      ),
    ],
  };
}
