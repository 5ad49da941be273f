import { createSlice } from '@reduxjs/toolkit';

export const uploadSlice = createSlice({ name: 'uploads', initialState: {}, reducers: {} });
