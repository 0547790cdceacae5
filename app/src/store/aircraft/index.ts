import {
  aircraftSchema,
  scenarioSchema,
  type Aircraft,
  type LoadingScenario,
} from '@preflight/core/loading';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { putById } from '@store/putById';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';

const schema = z.object({
  list: z.array(aircraftSchema),
  /** The loading on an aircraft's sheet has that aircraft's id. The others are its what-ifs. */
  scenarios: z.array(scenarioSchema).default([]),
});

const initialState: z.infer<typeof schema> = { list: [], scenarios: [] };

const slice = createSlice({
  name: 'aircraft',
  initialState,
  reducers: {
    aircraftSaved(state, { payload }: PayloadAction<Aircraft>) {
      putById(state.list, payload);
    },
    aircraftDeleted(state, { payload: id }: PayloadAction<string>) {
      state.list = state.list.filter((aircraft) => aircraft.id !== id);
      state.scenarios = state.scenarios.filter(({ aircraftId }) => aircraftId !== id);
    },
    scenarioSaved(state, { payload }: PayloadAction<LoadingScenario>) {
      putById(state.scenarios, payload);
    },
    scenarioDeleted(state, { payload: id }: PayloadAction<string>) {
      state.scenarios = state.scenarios.filter((scenario) => scenario.id !== id);
    },
  },
});

export const { aircraftSaved, aircraftDeleted, scenarioSaved, scenarioDeleted } = slice.actions;
export const reducer = persisted(slice.reducer, { name: 'aircraft', schema });

export const selectAircraftList = (state: RootState): Aircraft[] => state.aircraft.list;

export const selectAircraft = (state: RootState, id: string | undefined): Aircraft | undefined =>
  state.aircraft.list.find((aircraft) => aircraft.id === id);

export const selectScenario = (state: RootState, id: string | undefined) =>
  state.aircraft.scenarios.find((scenario) => scenario.id === id);

export const selectWhatIfs = createSelector(
  [(state: RootState) => state.aircraft.scenarios, (_state: RootState, id: string) => id],
  (scenarios, id) =>
    scenarios.filter((scenario) => scenario.aircraftId === id && scenario.id !== id)
);

export const selectCurrentLoading = createSelector(
  [selectScenario, (_state: RootState, id: string) => id],
  (saved, id): LoadingScenario => saved ?? { id, aircraftId: id, name: '', weights: {}, fuelGal: 0 }
);
