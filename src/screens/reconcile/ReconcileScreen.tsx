import {Screen} from '../../components/layout/Screen';
import {ReadFallback} from '../../components/ReadFallback';
import {useRead} from '../../context/useRead';
import {readLedgerOutline} from '../../services/ledgerView';
import type {ScreenProps} from '../routes';
import {ReconcileView} from './ReconcileView';

export function ReconcileScreen({navigation, route}: ScreenProps<'Reconcile'>) {
  const ledgerState = useRead(readLedgerOutline, route.params.ledgerId);
  return ledgerState.data ? (
    <ReconcileView ledger={ledgerState.data} onClose={navigation.goBack} />
  ) : (
    <Screen title="" onBack={navigation.goBack}>
      <ReadFallback state={ledgerState} />
    </Screen>
  );
}
