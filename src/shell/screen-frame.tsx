import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';

import { RecoveryBoundary } from './recovery-screen';
import type { TabName } from '../routes';
import { StoreContext } from '../state/contexts';
import { ToastContext } from '../ui/toast';

/** Holds a screen back until the store is open, contains its errors, and gives it the toast while in view. */
export function ScreenFrame({
  tabName,
  children,
}: {
  tabName: TabName;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const isFirstScreen = useRoute().name === 'Home';
  const isFocused = useIsFocused();
  const store = use(StoreContext);
  const toast = use(ToastContext);

  // The mood question needs no stored data, so launch does not wait for the database.
  const isMoodQuestion = tabName === 'Discover' && isFirstScreen;
  if (!store && !isMoodQuestion) return null;
  return (
    <ToastContext value={isFocused ? toast : null}>
      <RecoveryBoundary onBack={isFirstScreen ? undefined : navigation.goBack}>
        {children}
      </RecoveryBoundary>
    </ToastContext>
  );
}
