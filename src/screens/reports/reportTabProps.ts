import type {LedgerOutline} from '../../services/ledgerView';
import type {EntrySelection} from './EntryListOverlay';
import type {PeriodProps} from './PeriodBar';

export interface ReportTabProps extends PeriodProps {
  ledger: LedgerOutline;
  onSelectEntries(selection: EntrySelection): void;
}
