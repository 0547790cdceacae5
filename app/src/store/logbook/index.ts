import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'logbook', initialState: {}, reducers: {} });
