import { createSlice } from '@reduxjs/toolkit';

export const claimDraftsSlice = createSlice({ name: 'claimDrafts', initialState: {}, reducers: {} });
