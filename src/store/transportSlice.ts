import { createSlice } from '@reduxjs/toolkit';

export const transportSlice = createSlice({ name: 'transport', initialState: {}, reducers: {} });
