import type { AirportSnapshot } from '@preflight/core/sources';
import type { Instant } from '@preflight/core/time';
import type { BriefingRequest } from '@preflight/core/verdict';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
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

const keptSchema = z.object({
  /** The airports whose snapshot is in a file, the last used first. */
  cachedIds: z.array(z.string()),
  trendView: z.enum(TREND_VIEWS),
});

interface BriefingState extends z.infer<typeof keptSchema> {
  /** By airport, so that a late reply can only land under its own. */
  snapshots: Partial<Record<string, AirportSnapshot>>;
  loading: Partial<Record<string, boolean>>;
}

const initialState: BriefingState = {
  cachedIds: [],
  trendView: 'chart',
  snapshots: {},
  loading: {},
};

const slice = createSlice({
  name: 'briefing',
  initialState,
  reducers: {
    snapshotRestored(state, { payload }: PayloadAction<AirportSnapshot>) {
      state.snapshots[payload.airport.id] ??= payload;
    },
    snapshotRequested(state, { payload: id }: PayloadAction<string>) {
      state.loading[id] = true;
    },
    snapshotReceived(state, { payload }: PayloadAction<AirportSnapshot>) {
      state.snapshots[payload.airport.id] = payload;
      delete state.loading[payload.airport.id];
    },
    cacheChanged(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of state.cachedIds) if (!ids.includes(id)) delete state.snapshots[id];
      state.cachedIds = ids;
    },
    trendViewChosen(state, { payload }: PayloadAction<BriefingState['trendView']>) {
      state.trendView = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(backendChanged, (state) => {
      state.snapshots = {};
    }),
});

export const {
  snapshotRestored,
  snapshotRequested,
  snapshotReceived,
  cacheChanged,
  trendViewChosen,
} = slice.actions;
export const reducer = persisted(slice.reducer, { name: 'briefing', schema: keptSchema.partial() });

export const selectSnapshot = (state: RootState, id: string) => state.briefing.snapshots[id];
export const selectIsLoading = (state: RootState, id: string) =>
  state.briefing.loading[id] ?? false;
export const selectTrendView = (state: RootState) => state.briefing.trendView;

/** What the pilot asks of every live briefing: on a screen, in an export or for an alert. */
export const selectBriefingRequest = (state: RootState, now: Instant): BriefingRequest => ({
  now,
  minimums: selectMinimums(state),
  minimumsName: selectChosenSet(state)?.name,
  nightCurrencyEnds: selectNightCurrencyEnds(state, now),
  defaults: selectMinimumsAreDefault(state),
  units: selectUnits(state),
  offline: !selectOnline(state),
});
