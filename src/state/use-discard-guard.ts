import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from './feedback';

/** Asks before a screen with unsaved text is left. The returned function leaves without asking. */
export function useDiscardGuard(hasUnsavedText: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
    navigation.goBack();
  };
}
