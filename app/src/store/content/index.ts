import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'content', initialState: {}, reducers: {} });
