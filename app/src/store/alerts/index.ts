import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'alerts', initialState: {}, reducers: {} });
