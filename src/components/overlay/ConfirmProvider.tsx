import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequiredContext} from '../../context/useRequiredContext';
import {Button} from '../Button';
import {Text} from '../Text';
import {Dialog} from './Dialog';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const RequestContext = createContext<RequestConfirmation | undefined>(
  undefined,
);
const PendingContext = createContext<PendingConfirmation | undefined>(
  undefined,
);

/** Wraps `OverlayProvider`, so that the content of a sheet can ask too. */
export function ConfirmProvider({children}: PropsWithChildren) {
  const [pendingConfirmation, setPendingConfirmation] =
    useState<PendingConfirmation>();

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => {
        setPendingConfirmation({
          ...confirmation,
          onAnswer(isConfirmed) {
            setPendingConfirmation(undefined);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );

  return (
    <RequestContext value={requestConfirmation}>
      <PendingContext value={pendingConfirmation}>{children}</PendingContext>
    </RequestContext>
  );
}

/** Shows the pending confirmation. Mounted once, inside `OverlayProvider`. */
export function ConfirmDialog() {
  const {t} = useTranslation();
  const confirmation = useContext(PendingContext);
  if (!confirmation) {
    return null;
  }

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    onAnswer,
  } = confirmation;
  return (
    <Dialog
      title={title}
      onRequestClose={() => onAnswer(false)}
      actions={
        <>
          <Button
            variant="text"
            label={cancelLabel}
            onPress={() => onAnswer(false)}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </>
      }>
      <Text color="secondaryText">{message}</Text>
    </Dialog>
  );
}

/** Returns a function that asks the user a question and resolves to the answer. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(RequestContext, 'ConfirmProvider');
}

/** Returns a function that asks whether to discard typed text. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
