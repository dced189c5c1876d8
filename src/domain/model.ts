/** The stored records and their limits. */
import type {DateFormat, IsoDate} from './dates';

export const MAX_LEDGER_COUNT = 5;

/** Maximum lengths of the text fields, in Unicode code points. */
export const MAX_LENGTH = {
  fileName: 60,
  ledgerName: 30,
  reference: 20,
  description: 120,
  category: 40,
  memo: 500,
} as const;

export const ENTRY_TYPES = ['deposit', 'withdrawal', 'payment'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const FILE_SORT_ORDERS = ['modified', 'name'] as const;
export type FileSortOrder = (typeof FILE_SORT_ORDERS)[number];

/** A UTC instant, as `Date.prototype.toISOString` writes it. */
export type IsoDateTime = string;

export interface LedgerFile {
  id: string;
  name: string;
  defaultCurrency: string;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

export interface Ledger {
  id: string;
  fileId: string;
  /** 1..MAX_LEDGER_COUNT, unique within the file. */
  slot: number;
  name: string;
  currency: string;
  openingBalanceMinor: number;
  openingDate: IsoDate;
  updatedAt: IsoDateTime;
}

/** The part of an entry that the user edits. Absent optional text is ''. */
export interface EntryFields {
  date: IsoDate;
  type: EntryType;
  /** Always positive; `type` gives the sign. */
  amountMinor: number;
  reference: string;
  description: string;
  category: string;
  memo: string;
  cleared: boolean;
}

export interface Entry extends EntryFields {
  id: string;
  ledgerId: string;
  /** Orders the entries of one date. Positive and distinct within that date; may have gaps. */
  seq: number;
  /** Identifies the bank CSV row that this entry came from or was matched to. */
  importFingerprint: string | null;
  /** Shared by the withdrawal and the deposit that form a transfer. */
  transferId: string | null;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface Settings {
  defaultCurrency: string;
  dateFormat: DateFormat;
  theme: ThemePreference;
  sortFilesBy: FileSortOrder;
  /** The format of the last export. */
  exportFormat: ExportFormat;
}
