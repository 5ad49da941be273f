import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SignInState {
  /** "failed" means that the keychain could not be read. */
  status: 'restoring' | 'failed' | 'signedOut' | 'signedIn';
  accountId: string | null;
}

const initialState: SignInState = { status: 'restoring', accountId: null };

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<string>): SignInState => ({
      status: 'signedIn',
      accountId: action.payload,
    }),
    signedOut: (): SignInState => ({ status: 'signedOut', accountId: null }),
    signInFailed: (): SignInState => ({ status: 'failed', accountId: null }),
  },
});

export const { signedIn, signedOut, signInFailed } = signInSlice.actions;
