import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@store/index';
import { persisted } from '@store/storage/persisted';

const slice = createSlice({
  name: 'connection',
  initialState: { online: true, demo: false },
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    /** From demo to live or back. Each slice drops what the other backend gave it. */
    backendChanged(state, { payload }: PayloadAction<boolean>) {
      state.demo = payload;
    },
  },
});

export const { onlineChanged, backendChanged } = slice.actions;

// `demo` is kept, so that cached demo data is still labelled on an offline start.
export const reducer = persisted(slice.reducer, {
  name: 'connection',
  schema: z.object({ demo: z.boolean() }),
});

export const selectConnection = (state: RootState) => state.connection;
export const selectOnline = (state: RootState) => state.connection.online;
export const selectDemo = (state: RootState) => state.connection.demo;
