import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { config } from '@config';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';

const placesSchema = z.object({
  /** The airport on Brief. Null means the home airport. */
  briefed: z.string().nullable(),
  recents: z.array(z.string()),
  favourites: z.array(z.string()),
});

const initialState: z.infer<typeof placesSchema> = { briefed: null, recents: [], favourites: [] };

const without = (ids: string[], id: string) => ids.filter((other) => other !== id);

const slice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    airportBriefed(state, { payload: id }: PayloadAction<string>) {
      state.briefed = id;
      state.recents = [id, ...without(state.recents, id)].slice(0, config.recentAirports);
    },
    favouriteToggled(state, { payload: id }: PayloadAction<string>) {
      const { favourites } = state;
      state.favourites = favourites.includes(id) ? without(favourites, id) : [...favourites, id];
    },
  },
});

export const { airportBriefed, favouriteToggled } = slice.actions;
export const reducer = persisted(slice.reducer, { name: 'places', schema: placesSchema });

export const selectBriefedId = (state: RootState) =>
  state.places.briefed ?? state.settings.homeIcao;
export const selectRecents = (state: RootState) => state.places.recents;
export const selectFavourites = (state: RootState) => state.places.favourites;
