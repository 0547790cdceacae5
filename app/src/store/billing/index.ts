import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'billing', initialState: {}, reducers: {} });
