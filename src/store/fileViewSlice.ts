import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {EntryFilter} from '../domain/entryFilter';

interface FileViewState {
  activeLedgerIdsByFileId: Record<string, string>;
  /** A ledger has a filter, possibly an empty one, while its search bar is open. */
  filtersByLedgerId: Record<string, EntryFilter | undefined>;
}

const initialState: FileViewState = {
  activeLedgerIdsByFileId: {},
  filtersByLedgerId: {},
};

export const fileViewSlice = createSlice({
  name: 'fileView',
  initialState,
  reducers: {
    activateLedger(
      state,
      {payload}: PayloadAction<{fileId: string; ledgerId: string}>,
    ) {
      state.activeLedgerIdsByFileId[payload.fileId] = payload.ledgerId;
    },
    setFilter(
      state,
      {
        payload,
      }: PayloadAction<{ledgerId: string; filter: EntryFilter | undefined}>,
    ) {
      state.filtersByLedgerId[payload.ledgerId] = payload.filter;
    },
  },
});

export const {activateLedger, setFilter} = fileViewSlice.actions;
