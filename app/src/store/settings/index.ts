import { AUTHORITIES } from '@preflight/core/authorities';
import { BASE_UNITS, UNIT_CHOICES } from '@preflight/core/units';
import { defaultMinimumsIn, minimumsSchema } from '@preflight/core/verdict';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { TEXT_SCALE } from '@assets/tokens';
import type { RootState } from '@store/index';
import { putById } from '@store/putById';
import { persisted } from '@store/storage/persisted';

export const THEME_CHOICES = ['automatic', 'light', 'dark'] as const;

export const MAX_MINIMUM_SETS = 8;
/** What a pilot's first set is called until they rename it. */
export const FIRST_SET_NAME = 'Personal';

const minimumSetSchema = z.object({ id: z.string(), name: z.string(), minimums: minimumsSchema });
export type MinimumSet = z.infer<typeof minimumSetSchema>;

const settingsSchema = z.object({
  setupDone: z.boolean(),
  authority: z.enum(AUTHORITIES),
  /** The home airport's directory id: its ICAO code where it has one. */
  homeIcao: z.string(),
  textScale: z.number().min(TEXT_SCALE.min).max(TEXT_SCALE.max),
  highContrast: z.boolean(),
  theme: z.enum(THEME_CHOICES),
  units: z.object({
    height: z.enum(UNIT_CHOICES.height),
    length: z.enum(UNIT_CHOICES.length),
    visibility: z.enum(UNIT_CHOICES.visibility),
    wind: z.enum(UNIT_CHOICES.wind),
    temperature: z.enum(UNIT_CHOICES.temperature),
    pressure: z.enum(UNIT_CHOICES.pressure),
    weight: z.enum(UNIT_CHOICES.weight).default(BASE_UNITS.weight),
    fuel: z.enum(UNIT_CHOICES.fuel).default(BASE_UNITS.fuel),
  }),
  /** Empty until the pilot sets their own. */
  minimumSets: z.array(minimumSetSchema),
  /** The first set is in use when this names none. */
  chosenSetId: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  setupDone: false,
  authority: 'FAA',
  homeIcao: '',
  textScale: 1,
  highContrast: false,
  theme: 'automatic',
  units: BASE_UNITS,
  minimumSets: [],
  chosenSetId: '',
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
    /** A newer directory knows an airport by another code. */
    airportRenamed(state, { payload }: PayloadAction<{ from: string; to: string }>) {
      if (state.homeIcao === payload.from) state.homeIcao = payload.to;
    },
    minimumSetSaved(state, { payload }: PayloadAction<MinimumSet>) {
      if (!state.minimumSets.some(({ id }) => id === payload.id)) state.chosenSetId = payload.id;
      putById(state.minimumSets, payload);
    },
    minimumSetDeleted(state, { payload }: PayloadAction<string>) {
      state.minimumSets = state.minimumSets.filter(({ id }) => id !== payload);
    },
  },
});

/** Version 1 had one set of minimums, and one unit for both heights and runways. */
function toNamedSets({ minimums, units, ...rest }: Record<string, unknown>) {
  const old = z.looseObject({ height: z.unknown() }).optional().parse(units);
  return {
    ...(minimums ? { minimumSets: [{ id: 'first', name: FIRST_SET_NAME, minimums }] } : {}),
    ...(old && { units: { length: old.height, ...old } }),
    ...rest,
  };
}

export const { settingsChanged, airportRenamed, minimumSetSaved, minimumSetDeleted } =
  slice.actions;
export const reducer = persisted(slice.reducer, {
  name: 'settings',
  schema: settingsSchema.partial(),
  migrations: [toNamedSets],
});

export const selectSettings = (state: RootState) => state.settings;
export const selectUnits = (state: RootState) => state.settings.units;
export const selectAuthority = (state: RootState) => state.settings.authority;
export const selectHomeId = (state: RootState) => state.settings.homeIcao;
export const selectMinimumSets = (state: RootState) => state.settings.minimumSets;

/** The set that every briefing and alert is judged by. Absent while the defaults apply. */
export const selectChosenSet = ({ settings: { minimumSets, chosenSetId } }: RootState) =>
  minimumSets.find(({ id }) => id === chosenSetId) ?? minimumSets[0];

export const selectDefaultMinimums = createSelector([selectUnits], defaultMinimumsIn);
export const selectMinimums = (state: RootState) =>
  selectChosenSet(state)?.minimums ?? selectDefaultMinimums(state);
export const selectMinimumsAreDefault = (state: RootState) => !selectChosenSet(state);
