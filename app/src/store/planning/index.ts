import { routeSchema, type Route, type RouteSnapshot } from '@preflight/core/planning';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { backendChanged } from '@store/connection';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';
import { putById } from '@store/putById';

const schema = z.object({ saved: z.array(routeSchema) });

/** `last` is large, so it has a file of its own: see `actions.ts`. */
const initialState: z.infer<typeof schema> & { last?: RouteSnapshot } = { saved: [] };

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
    lastRouteChanged(state, { payload }: PayloadAction<RouteSnapshot>) {
      state.last = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(backendChanged, (state) => void delete state.last),
});

export const { routeSaved, routeDeleted, lastRouteChanged } = slice.actions;
export const reducer = persisted(slice.reducer, { name: 'routes', schema });

export const selectSavedRoutes = (state: RootState): Route[] => state.planning.saved;
export const selectLastRoute = (state: RootState): RouteSnapshot | undefined => state.planning.last;
