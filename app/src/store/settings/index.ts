import { AUTHORITIES } from '@preflight/core/authorities';
import { BASE_UNITS, UNIT_CHOICES } from '@preflight/core/units';
import { DEFAULT_MINIMUMS, minimumsSchema } from '@preflight/core/verdict';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { TEXT_SCALE } from '@assets/tokens';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';

export const THEME_CHOICES = ['automatic', 'light', 'dark'] as const;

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
    visibility: z.enum(UNIT_CHOICES.visibility),
    wind: z.enum(UNIT_CHOICES.wind),
    temperature: z.enum(UNIT_CHOICES.temperature),
    pressure: z.enum(UNIT_CHOICES.pressure),
  }),
  /** Null until the pilot sets their own. */
  minimums: minimumsSchema.nullable(),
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
  minimums: null,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = slice.actions;
export const reducer = persisted(slice.reducer, {
  name: 'settings',
  schema: settingsSchema.partial(),
});

export const selectSettings = (state: RootState) => state.settings;
export const selectUnits = (state: RootState) => state.settings.units;
export const selectAuthority = (state: RootState) => state.settings.authority;
export const selectHomeId = (state: RootState) => state.settings.homeIcao;
export const selectMinimums = (state: RootState) => state.settings.minimums ?? DEFAULT_MINIMUMS;
export const selectMinimumsAreDefault = (state: RootState) => state.settings.minimums === null;
