import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  tone: 'success' | 'danger' | 'warning';
  title: string;
  message?: string;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<Toast>) => payload,
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
