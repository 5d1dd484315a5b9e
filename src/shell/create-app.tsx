import '../ui/theme';

import type { ComponentType, ReactNode } from 'react';

import { AppFrame } from './app-frame';
import { FeedbackProvider } from './feedback-provider';
import { Navigator } from './navigator';
import { RecoveryBoundary } from './recovery-screen';
import { StoreProvider } from './store-provider';
import type { Services } from '../domain/services';
import { ServicesContext } from '../state/contexts';

export function createApp(services: Services): ComponentType {
  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <AppFrame>
          <RecoveryBoundary>
            <StoreProvider>
              <FeedbackProvider>
                <Navigator />
              </FeedbackProvider>
            </StoreProvider>
          </RecoveryBoundary>
        </AppFrame>
      </ServicesContext>
    );
  };
}
