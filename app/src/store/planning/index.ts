import {
  routeAircraftOf,
  routeSchema,
  type Route,
  type RouteSnapshot,
} from '@preflight/core/planning';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { selectAircraft } from '@store/aircraft';
import { backendChanged } from '@store/connection';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';
import { putById } from '@store/putById';

/** Where a briefing is on show: the Route tab has the last one opened, and the kneeboard its own. */
export type RouteSlot = 'last' | 'kneeboard';

const schema = z.object({ saved: z.array(routeSchema) });

/** Briefings are large, so each has a file of its own: see `actions.ts`. */
const initialState: z.infer<typeof schema> & { [Slot in RouteSlot]?: RouteSnapshot } = {
  saved: [],
};

const slice = createSlice({
  name: 'routes',
  initialState,
  reducers: {
    routeSaved(state, { payload }: PayloadAction<Route>) {
      putById(state.saved, payload);
    },
    routeDeleted(state, { payload: id }: PayloadAction<string>) {
      state.saved = state.saved.filter((route) => route.id !== id);
    },
    routeShown(state, { payload }: PayloadAction<{ slot: RouteSlot; snapshot: RouteSnapshot }>) {
      state[payload.slot] = payload.snapshot;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(backendChanged, (state) => {
      delete state.last;
      delete state.kneeboard;
    }),
});

export const { routeSaved, routeDeleted, routeShown } = slice.actions;
export const reducer = persisted(slice.reducer, { name: 'routes', schema });

export const selectSavedRoutes = (state: RootState): Route[] => state.planning.saved;

/** With its aircraft's figures as they are now. */
export const selectShownRoute = createSelector(
  [
    (state: RootState, slot: RouteSlot) => state.planning[slot],
    (state: RootState, slot: RouteSlot) =>
      selectAircraft(state, state.planning[slot]?.route.aircraftId),
  ],
  (snapshot, aircraft): RouteSnapshot | undefined =>
    snapshot && aircraft ? { ...snapshot, aircraft: routeAircraftOf(aircraft) } : snapshot
);
