import { currencyOf } from '@preflight/core/currency';
import { addTo, calendarDateOf } from '@preflight/core/logbook';
import type { Instant } from '@preflight/core/time';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@store/index';
import { selectAuthority } from '@store/settings';
import { selectEntries, selectLogStatus } from '.';

/** The midnight at which night currency ends. Absent unless a logbook is in use and was read whole. */
export const selectNightCurrencyEnds = createSelector(
  [
    selectEntries,
    selectLogStatus,
    selectAuthority,
    (_: RootState, now: Instant) => calendarDateOf(now),
  ],
  (entries, status, authority, today): Instant | undefined => {
    if (status !== 'whole' || entries.every((entry) => entry.carriedForward)) return undefined;
    const night = currencyOf(entries, authority, today).statuses.find(
      ({ kind }) => kind === 'night'
    );
    if (!night || night.state === 'notTracked') return undefined;
    return night.through ? new Date(`${addTo(night.through, 1, 'days')}T00:00:00`).getTime() : 0;
  }
);
