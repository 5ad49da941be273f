import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { signInSlice } from './signInSlice';
import { toastSlice } from './toastSlice';
import { uploadSlice } from './uploadSlice';

const reducer = combineSlices(signInSlice, toastSlice, uploadSlice);

export type StoreState = ReturnType<typeof reducer>;
export type AppStore = Store<StoreState>;

export function createStore(): AppStore {
  return configureStore({ reducer });
}
