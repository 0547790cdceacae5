import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'routes', initialState: {}, reducers: {} });
