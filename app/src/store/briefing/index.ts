import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'briefing', initialState: {}, reducers: {} });
