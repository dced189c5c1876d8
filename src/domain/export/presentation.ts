/** The translated text and theme colors of an export, which its caller supplies. All text is plain, not markup. */
import type {Column} from '../columns';
import type {Ledger} from '../model';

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
  columnHeadings: Record<Column, string>;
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
