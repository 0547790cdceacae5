import { createSlice } from '@reduxjs/toolkit';

export const { reducer } = createSlice({ name: 'checklists', initialState: {}, reducers: {} });
