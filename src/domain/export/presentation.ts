/** The translated text and theme colors of an export, which its caller supplies. All text is plain, not markup. */
import type {Ledger} from '../model';

export const PDF_COLUMNS = [
  'rowNumber',
  'date',
  'reference',
  'description',
  'category',
  'payment',
  'deposit',
  'cleared',
  'balance',
] as const;
export type PdfColumn = (typeof PDF_COLUMNS)[number];

type PdfLabel =
  | 'openingBalance'
  | 'deposits'
  | 'payments'
  | 'closingBalance'
  | 'broughtForward'
  | 'totals'
  | 'noEntries'
  | 'memoPrefix';

export type PdfColors = Record<
  | 'card'
  | 'background'
  | 'alternateRow'
  | 'divider'
  | 'text'
  | 'secondaryText'
  | 'accent'
  | 'success'
  | 'error',
  string
>;

export interface ExportWording {
  columnHeadings: Record<PdfColumn, string>;
  labels: Record<PdfLabel, string>;
  /** Without `ledgerName`, the subject is that of all ledgers. */
  formatSubject(fileName: string, ledgerName?: string): string;
  formatMailIntroduction(fileName: string, ledgerCount: number): string;
  formatMailParagraph(values: {
    ledger: Ledger;
    rangeText: string;
    entryCount: number;
    closingBalanceText: string;
  }): string;
  formatLedgerHeading(ledger: Ledger): string;
  formatExportNote(dateText: string): string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}

export interface ExportPresentation {
  wording: ExportWording;
  colors: PdfColors;
}
