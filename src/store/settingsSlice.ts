import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Settings} from '../domain/model';

/** Mirrors the settings row; null until the database is open. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: null as Settings | null,
  reducers: {
    setSettings: (state, {payload}: PayloadAction<Settings>) =>
      shallowEqual(state, payload) ? state : payload,
  },
});

export const {setSettings} = settingsSlice.actions;
