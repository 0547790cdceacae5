import { seenSchema, type Seen } from '@preflight/core/briefing';
import { failuresIn, knownFailuresSchema, type AirportSnapshot } from '@preflight/core/sources';
import { fromIso, type Instant } from '@preflight/core/time';
import type { BriefingRequest } from '@preflight/core/verdict';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { config } from '@config';
import { backendChanged, selectOnline } from '@store/connection';
import type { RootState } from '@store/index';
import { selectNightCurrencyEnds } from '@store/logbook/nightCurrency';
import {
  selectChosenSet,
  selectMinimums,
  selectMinimumsAreDefault,
  selectUnits,
} from '@store/settings';
import { persisted } from '@store/storage/persisted';

export const TREND_VIEWS = ['chart', 'list'] as const;

const MOST_READ_MARKS = 200;

const keptSchema = z.object({
  /** The airports whose snapshot is in a file, the last used first. */
  cachedIds: z.array(z.string()),
  trendView: z.enum(TREND_VIEWS),
  /** From the latest load. They hold for every briefing that was cached before it. */
  failures: knownFailuresSchema.optional(),
  /** What the pilot last saw of each cached airport. */
  seen: z.record(z.string(), seenSchema),
  /** The notices that the pilot has marked as read, the latest first. */
  readNotices: z.array(z.string()),
});

interface BriefingState extends z.infer<typeof keptSchema> {
  /** By airport, so that a late reply can only land under its own. */
  snapshots: Partial<Record<string, AirportSnapshot>>;
  loading: Partial<Record<string, boolean>>;
}

const initialState: BriefingState = {
  cachedIds: [],
  trendView: 'chart',
  seen: {},
  readNotices: [],
  snapshots: {},
  loading: {},
};

const slice = createSlice({
  name: 'briefing',
  initialState,
  reducers: {
    snapshotsRestored(state, { payload }: PayloadAction<AirportSnapshot[]>) {
      for (const snapshot of payload) state.snapshots[snapshot.airport.id] ??= snapshot;
    },
    snapshotsRequested(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) state.loading[id] = true;
    },
    snapshotsReceived(state, { payload }: PayloadAction<AirportSnapshot[]>) {
      for (const snapshot of payload) {
        state.snapshots[snapshot.airport.id] = snapshot;
        delete state.loading[snapshot.airport.id];
      }
      // A slow reply from before a failure does not clear it. One from a clock since set back does.
      const [first] = payload;
      const lead =
        state.failures && first ? fromIso(state.failures.takenAt) - fromIso(first.takenAt) : 0;
      if (first && (lead <= 0 || lead > config.requestTimeoutMs))
        state.failures = failuresIn(first);
    },
    cacheChanged(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of state.cachedIds.filter((other) => !ids.includes(other))) {
        delete state.snapshots[id];
        delete state.seen[id];
      }
      state.cachedIds = ids;
    },
    briefingSeen(state, { payload }: PayloadAction<{ id: string; seen: Seen }>) {
      state.seen[payload.id] = payload.seen;
    },
    readMarkToggled(state, { payload: mark }: PayloadAction<string>) {
      const others = state.readNotices.filter((other) => other !== mark);
      const wasMarked = others.length < state.readNotices.length;
      state.readNotices = wasMarked ? others : [mark, ...others].slice(0, MOST_READ_MARKS);
    },
    trendViewChosen(state, { payload }: PayloadAction<BriefingState['trendView']>) {
      state.trendView = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(backendChanged, (state) => {
      Object.assign(state, { snapshots: {}, seen: {}, failures: undefined });
    }),
});

export const {
  snapshotsRestored,
  snapshotsRequested,
  snapshotsReceived,
  briefingSeen,
  cacheChanged,
  readMarkToggled,
  trendViewChosen,
} = slice.actions;
export const reducer = persisted(slice.reducer, { name: 'briefing', schema: keptSchema.partial() });

export const selectSnapshot = (state: RootState, id: string) => state.briefing.snapshots[id];
export const selectSeen = (state: RootState, id: string): Seen | undefined =>
  state.briefing.seen[id];

/** What the pilot asks of every live briefing: on a screen, in an export or for an alert. */
export const selectBriefingRequest = (state: RootState, now: Instant): BriefingRequest => ({
  now,
  minimums: selectMinimums(state),
  minimumsName: selectChosenSet(state)?.name,
  nightCurrencyEnds: selectNightCurrencyEnds(state, now),
  defaults: selectMinimumsAreDefault(state),
  units: selectUnits(state),
  offline: !selectOnline(state),
  failures: state.briefing.failures,
  readNotices: state.briefing.readNotices,
});
