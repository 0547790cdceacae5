import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'aircraft', initialState: {}, reducers: {} });
