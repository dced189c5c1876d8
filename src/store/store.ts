import {configureStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import type {Settings} from '../domain/model';
import {fileViewSlice} from './fileViewSlice';
import {settingsSlice} from './settingsSlice';
import {statementDraftsSlice} from './statementDraftsSlice';

export function createAppStore() {
  return configureStore({
    reducer: {
      settings: settingsSlice.reducer,
      fileView: fileViewSlice.reducer,
      statementDrafts: statementDraftsSlice.reducer,
    },
  });
}

type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector =
  useSelector.withTypes<ReturnType<AppStore['getState']>>();

/** Follows the database: change a setting with the `updateSettings` service. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  const value = useAppSelector(state => state.settings?.[key]);
  if (value === undefined) {
    throw new Error('useSetting must be called inside ServiceProvider');
  }
  return value;
}
