import type { Airspace, AirspaceKind, Basis, AirspaceStatus } from './areas';
import type { Activity } from './hours';

const KIND_NAMES: Record<AirspaceKind, string> = {
  prohibited: 'Prohibited area',
  restricted: 'Restricted area',
  moa: 'Military operations area',
  alert: 'Alert area',
  warning: 'Warning area',
  danger: 'Danger area',
  other: 'Special-use area',
};

export const ACTIVITY_NAMES: Record<Activity, string> = {
  active: 'Active',
  mayBeActive: 'May be active',
  inactive: 'Not active',
};

const BASIS_TEXTS: Record<Basis, string> = {
  always: ' at all times',
  hours: ' by its published hours',
  notam: ' by NOTAM',
  noHours: ': the FAA’s data gives no hours',
  unreadHours: ': its hours could not be worked out',
  notamsUnread: ': NOTAMs could not be checked',
  notamMayCome: ': a NOTAM can still be issued',
};

/** "Restricted area R-2601A, FORT CARSON". A MOA's name says where it is. */
export const airspaceTitle = ({ kind, name, place }: Airspace): string =>
  `${KIND_NAMES[kind]} ${kind === 'moa' ? name.replace(/ MOA\b.*/, '') : [name, place].filter(Boolean).join(', ')}`;

/** "Active by NOTAM". */
export const describeStatus = ({ activity, basis }: AirspaceStatus): string =>
  activity === 'inactive'
    ? 'Not active there and then, by its hours and the NOTAMs'
    : ACTIVITY_NAMES[activity] + BASIS_TEXTS[basis];
