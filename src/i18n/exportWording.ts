import type {TFunction} from 'i18next';
import type {ExportWording} from '../domain/export/presentation';

export function createExportWording(t: TFunction): ExportWording {
  return {
    columnHeadings: t('exporting.pdf.columnHeadings', {returnObjects: true}),
    labels: t('exporting.pdf.labels', {returnObjects: true}),
    formatSubject: (fileName, ledgerName) =>
      ledgerName === undefined
        ? t('exporting.mail.fileSubject', {fileName})
        : t('exporting.mail.ledgerSubject', {fileName, ledgerName}),
    formatMailIntroduction: (fileName, ledgerCount) =>
      t('exporting.mail.introduction', {fileName, count: ledgerCount}),
    formatMailParagraph: ({
      ledger,
      rangeText,
      entryCount,
      closingBalanceText,
    }) =>
      t('exporting.mail.paragraph', {
        name: ledger.name,
        currency: ledger.currency,
        dates: rangeText,
        entries: t('common.entryCount', {count: entryCount}),
        balance: closingBalanceText,
      }),
    formatLedgerHeading: ({name, currency}) =>
      t('exporting.pdf.ledgerHeading', {
        name,
        currency,
        currencyName: t(`currencyNames.${currency}`),
      }),
    formatExportNote: date => t('exporting.pdf.exportNote', {date}),
    formatPageNumber: (pageNumber, pageCount) =>
      t('exporting.pdf.pageNumber', {pageNumber, pageCount}),
  };
}
