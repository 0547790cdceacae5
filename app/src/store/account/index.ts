import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'account', initialState: {}, reducers: {} });
