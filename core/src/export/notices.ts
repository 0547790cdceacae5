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
import { emptyText, NOTAM_TYPE_NAMES, type AirportRequest } from '../verdict';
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
    ]
      .filter(Boolean)
      .join('. ')
  );
  return [
    { style: 'heading', text: `${tfrTitle(tfr)}. ${describeBarred(tfr)}.` },
    ...(details.length > 0 ? details : [describeValidity(tfr, wording, now)]).map((text) => ({
      text: `${text}.`,
    })),
    ...(tfr.text ? [{ style: 'raw' as const, text: tfr.text }] : []),
  ];
}

/** `none` is what to say when no TFR with an area of its own is listed. */
export function tfrSection(
  listed: ListedTfr[],
  near: string,
  none: string,
  wording: Wording,
  now: Instant
): DocumentSection {
  const isGeneral = ({ tfr }: ListedTfr) => tfr.extent === 'general';
  const general = listed.filter(isGeneral).length;
  const local = listed.length - general;
  const lines = [...listed]
    .sort((a, b) => Number(isGeneral(a)) - Number(isGeneral(b)))
    .flatMap((one) => tfrLines(one, wording, now));
  return {
    topic: 'tfrs',
    title: 'TFRs',
    lines: local > 0 ? lines : [{ text: none }, ...lines],
    overview: [
      local > 0 ? `The briefing lists ${counted(local, 'TFR')} near ${near}.` : none,
      ...(general > 0 ? [`It also lists ${counted(general, 'general airspace notice')}.`] : []),
    ],
  };
}

export function notamSection({ briefing, wording, now, window }: AirportRequest): DocumentSection {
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
            return statusText(notam, wording, now, airport, window.from);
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
