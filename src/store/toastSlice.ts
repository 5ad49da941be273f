import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
}

interface ToastState extends Toast {
  isVisible: boolean;
  /** Increases with each toast, which restarts the display timer. */
  sequenceNumber: number;
}

const initialState: ToastState = { message: '', isVisible: false, sequenceNumber: 0 };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (state, action: PayloadAction<Toast>) => ({
      ...action.payload,
      isVisible: true,
      sequenceNumber: state.sequenceNumber + 1,
    }),
    toastDismissed(state) {
      state.isVisible = false;
    },
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
