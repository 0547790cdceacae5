import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { config } from '@config';
import type { RootState } from '@store/index';
import { airportRenamed, settingsChanged } from '@store/settings';
import { persisted } from '@store/storage/persisted';

const placesSchema = z.object({
  recents: z.array(z.string()),
  favourites: z.array(z.string()),
});

interface Places extends z.infer<typeof placesSchema> {
  /** The airport on Brief. Null means the home airport, as after a restart. */
  briefed: string | null;
}

const initialState: Places = { briefed: null, recents: [], favourites: [] };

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
  extraReducers: (builder) =>
    builder
      .addCase(settingsChanged, (state, { payload }) => {
        if (payload.homeIcao) state.briefed = null;
      })
      .addCase(airportRenamed, (state, { payload: { from, to } }) => {
        state.favourites = [...new Set(state.favourites.map((id) => (id === from ? to : id)))];
        if (state.briefed === from) state.briefed = to;
      }),
});

export const { airportBriefed, favouriteToggled } = slice.actions;
export const reducer = persisted(slice.reducer, { name: 'places', schema: placesSchema });

export const selectBriefedId = (state: RootState) =>
  state.places.briefed ?? state.settings.homeIcao;
export const selectRecents = (state: RootState) => state.places.recents;
export const selectFavourites = (state: RootState) => state.places.favourites;
