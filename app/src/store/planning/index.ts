import {
  flownBy,
  stopsOf,
  routeSchema,
  type Route,
  type RouteSnapshot,
} from '@preflight/core/planning';
import type { Instant } from '@preflight/core/time';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { selectAircraft } from '@store/aircraft';
import { backendChanged } from '@store/connection';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';
import { putById } from '@store/putById';

/** Where a briefing is on show: the Route tab has the last one opened, and the kneeboard its own. */
export type RouteSlot = 'last' | 'kneeboard';

const schema = z.object({
  saved: z.array(routeSchema),
  /** Each take-off and landing that the pilot has given for the kneeboard's route, in turn. */
  flight: z.object({ routeId: z.string(), times: z.array(z.number()) }).optional(),
});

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
    flightChanged(state, { payload }: PayloadAction<z.infer<typeof schema>['flight']>) {
      state.flight = payload;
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

export const { routeSaved, routeDeleted, flightChanged, routeShown } = slice.actions;
export const reducer = persisted(slice.reducer, { name: 'routes', schema });

export const selectSavedRoutes = (state: RootState): Route[] => state.planning.saved;

const NO_TIMES: Instant[] = [];

export const selectFlightTimes = ({ planning: { flight, kneeboard } }: RootState): Instant[] =>
  flight && flight.routeId === kneeboard?.route.id ? flight.times : NO_TIMES;

/** The kneeboard's flight has left, and has not made its last landing. */
export function selectIsFlying(state: RootState): boolean {
  const { length } = selectFlightTimes(state);
  return length > 0 && length < 2 * (stopsOf(state.planning.kneeboard!).length + 1);
}

/** With its aircraft's figures as they are now. */
export const selectShownRoute = createSelector(
  [
    (state: RootState, slot: RouteSlot) => state.planning[slot],
    (state: RootState, slot: RouteSlot) =>
      selectAircraft(state, state.planning[slot]?.route.aircraftId),
  ],
  (snapshot, aircraft): RouteSnapshot | undefined =>
    snapshot && aircraft ? { ...snapshot, ...flownBy(snapshot.route, aircraft) } : snapshot
);
