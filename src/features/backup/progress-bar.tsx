import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Caption } from '../../ui/text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.floor(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="sm"
    >
      <Caption>{`${label}… ${percent}%`}</Caption>
      <Meter fraction={fraction} />
    </Column>
  );
}
