import { useIsFocused } from '@react-navigation/native';
import { Fragment, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { NotFoundScreen } from './not-found-screen';

interface RecordGateProps<T> {
  /** `undefined` while loading, `null` if there is no such record. */
  record: T | null | undefined;
  onBack: () => void;
  children: (record: T) => ReactNode;
}

/** Renders a record's screen once it has loaded, and closes the screen if it is then deleted. */
export function RecordGate<T extends { id: string }>({
  record,
  onBack,
  children,
}: RecordGateProps<T>): ReactNode {
  const [hasLoaded, setHasLoaded] = useState(false);
  if (record && !hasLoaded) setHasLoaded(true);

  // Going back closes the top screen, so a covered screen waits until it is on top.
  const isFocused = useIsFocused();
  const shouldClose = isFocused && hasLoaded && record === null;
  const closeScreen = useEffectEvent(onBack);
  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose]);

  if (record) return <Fragment key={record.id}>{children(record)}</Fragment>;
  return record === null && !hasLoaded ? <NotFoundScreen onBack={onBack} /> : null;
}
