import {getCurrency} from '../currencies';
import {formatDateRange} from '../dateFormatting';
import type {DateFormat, IsoDate} from '../dates';
import type {DeviceLocale} from '../locale';
import {formatMoney} from '../money';
import type {ExportPresentation} from './presentation';
import type {LedgerStatement} from './statement';

/** What the mail text and every PDF page of one export have in common. */
export interface ExportDocument extends ExportPresentation {
  fileName: string;
  subject: string;
  statements: readonly LedgerStatement[];
  locale: DeviceLocale;
  dateFormat: DateFormat;
  exportDate: IsoDate;
}

/** Returns plain text with the range and closing balance of each ledger. */
export function buildMailBody({
  fileName,
  statements,
  wording,
  locale,
  dateFormat,
}: ExportDocument): string {
  const paragraphs = statements.map(
    ({ledger, range, entryCount, closingBalanceMinor}) =>
      wording.formatMailParagraph({
        ledger,
        entryCount,
        rangeText: formatDateRange(range, dateFormat),
        closingBalanceText: formatMoney(
          closingBalanceMinor,
          getCurrency(ledger.currency),
          locale,
        ),
      }),
  );
  return [
    wording.formatMailIntroduction(fileName, statements.length),
    ...paragraphs,
  ].join('\n\n');
}
