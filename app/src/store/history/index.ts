import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'history', initialState: {}, reducers: {} });
