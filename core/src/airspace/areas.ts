import type { AirspaceRecord, AirspaceReply } from '../api';
import type { Point } from '../geo';
import { activeSpans, notamFromRecord, type Notam } from '../notams';
import { heightFromRecord, type Volume } from '../tfrs';
import type { Instant, TimeSpan } from '../time';
import { activatedPart } from './activations';
import { ACTIVITIES, activityByHours, readHours, type Activity, type Hours } from './hours';

export type AirspaceKind = AirspaceRecord['kind'];

/** What an activity was told from. */
export type Basis =
  'always' | 'hours' | 'notam' | 'noHours' | 'unreadHours' | 'notamsUnread' | 'notamMayCome';

export interface AirspaceStatus {
  activity: Activity;
  basis: Basis;
}

/** A range of an area's heights, with its own times of use. */
export interface AirspaceLayer extends Volume {
  statusDuring(span: TimeSpan): AirspaceStatus;
}

/** One outline of a special-use area. */
export interface Airspace
  extends Volume, Pick<AirspaceRecord, 'name' | 'place' | 'kind' | 'hours' | 'agency'> {
  activations: Notam[];
  /** The whole of it as published, then the part that each activation covers. */
  layers: AirspaceLayer[];
}

const placeOf = ({ polygon: [[lat, lon] = [0, 0]] }: AirspaceRecord): Point => ({ lat, lon });

/** `notamsAt` is when the centres' NOTAMs were last known. */
function publishedStatus(
  record: AirspaceRecord,
  hours: Hours | undefined,
  span: TimeSpan,
  notamsAt?: Instant
): AirspaceStatus {
  const maybe = (basis: Basis): AirspaceStatus => ({ activity: 'mayBeActive', basis });
  if (record.kind === 'prohibited' || hours?.continuous) {
    return { activity: 'active', basis: 'always' };
  }
  if (!hours) return maybe(record.hours ? 'unreadHours' : 'noHours');
  const activity = activityByHours(hours, span, { ...record, ...placeOf(record) });
  if (activity === 'active') return { activity, basis: 'hours' };
  if (activity === 'mayBeActive') return maybe('unreadHours');
  if (notamsAt === undefined) return maybe('notamsUnread');
  if (span.to > notamsAt + (hours.noticeMs ?? Infinity)) return maybe('notamMayCome');
  return { activity, basis: 'hours' };
}

function activatedStatus(notam: Notam, span: TimeSpan, place: Point): AirspaceStatus {
  if (activeSpans(notam, span, place).length === 0) return { activity: 'inactive', basis: 'notam' };
  return notam.schedule?.problem
    ? { activity: 'mayBeActive', basis: 'unreadHours' }
    : { activity: 'active', basis: 'notam' };
}

/** The areas of a reply that was taken at `takenAt`. */
export function readAirspace(reply: AirspaceReply | undefined, takenAt: Instant): Airspace[] {
  // A reply that failed may hold a cached copy, whose activations are old.
  const notamsAt = reply?.status.ok && reply.activationsRead ? takenAt : undefined;
  return (reply?.data ?? []).map((record) => {
    const { name, place, kind, agency, polygon, holes } = record;
    const [floor, ceiling] = [record.floor, record.ceiling].map(heightFromRecord);
    const volume = { polygon, holes, floor, ceiling };
    const hours = readHours(record.hours);
    const activations = (record.activations ?? []).map((one) => notamFromRecord(one, takenAt));
    const layers: AirspaceLayer[] = [
      { ...volume, statusDuring: (span) => publishedStatus(record, hours, span, notamsAt) },
      ...activations.map((notam) => ({
        ...volume,
        ...activatedPart(volume, notam.body),
        statusDuring: (span: TimeSpan) => activatedStatus(notam, span, placeOf(record)),
      })),
    ];
    return { ...volume, name, place, kind, agency, hours: record.hours, activations, layers };
  });
}

/** Of the busiest layer. */
export const statusOfArea = ({ layers }: Airspace, span: TimeSpan): AirspaceStatus =>
  layers
    .map((layer) => layer.statusDuring(span))
    .sort((a, b) => ACTIVITIES.indexOf(a.activity) - ACTIVITIES.indexOf(b.activity))[0]!;

/** Whether it is closed to an ordinary flight while it is active. */
export const barsFlight = ({ kind }: Airspace): boolean =>
  kind === 'prohibited' || kind === 'restricted';
