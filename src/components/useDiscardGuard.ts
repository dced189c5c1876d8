import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirmDiscard} from './overlay/ConfirmProvider';

/** Asks before a screen with unsaved changes is left by going back. `popTo`, which follows a save, passes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedChanges, async ({data: {action}}) => {
    if (action.type === 'POP_TO' || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  });
}
