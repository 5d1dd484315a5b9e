import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from './empty-state';
import { Screen } from './screen';

interface NotFoundScreenProps {
  message?: string;
  onBack: () => void;
}

export function NotFoundScreen({
  message = 'Nothing here',
  onBack,
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen title="Not found" onBack={onBack}>
      <EmptyState icon={SearchX} title={message} prompt="It was removed, or the link is wrong." />
    </Screen>
  );
}
