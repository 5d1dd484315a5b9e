import { hide as hideSplashScreen } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ErrorBoundary } from '../ui/error-boundary';
import { Screen } from '../ui/screen';
import { Caption } from '../ui/text';

const MAX_DETAIL_LENGTH = 200;

interface RecoveryScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  onBack?: () => void;
}

export function RecoveryScreen({ title, error, onRetry, onBack }: RecoveryScreenProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen title="Sorry" onBack={onBack} footer={<Button label="Retry" onPress={onRetry} />}>
      <EmptyState
        icon={CircleAlert}
        title={title}
        prompt="Nothing has been deleted. Try again, or close and reopen the app."
      >
        <Caption align="center" selectable>
          {String(error).slice(0, MAX_DETAIL_LENGTH)}
        </Caption>
      </EmptyState>
    </Screen>
  );
}

export function RecoveryBoundary({
  onBack,
  children,
}: Pick<RecoveryScreenProps, 'onBack'> & { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary
      renderFallback={(error, retry) => (
        <RecoveryScreen
          title="Something went wrong"
          error={error}
          onRetry={retry}
          onBack={onBack}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
