import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {IsoDate} from '../domain/dates';

/** A statement's fields as typed. */
export interface StatementValues {
  date: IsoDate;
  balance: string;
  isOverdrawn: boolean;
}

/** By ledger id. A ledger has a draft while its reconciliation is unfinished. */
const initialState: Record<string, StatementValues | undefined> = {};

export const statementDraftsSlice = createSlice({
  name: 'statementDrafts',
  initialState,
  reducers: {
    setStatementDraft(
      state,
      {
        payload,
      }: PayloadAction<{ledgerId: string; draft: StatementValues | undefined}>,
    ) {
      state[payload.ledgerId] = payload.draft;
    },
  },
});

export const {setStatementDraft} = statementDraftsSlice.actions;
