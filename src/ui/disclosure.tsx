import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';

import { Icon } from './icon';
import { Column } from './layout';
import { ListRow } from './list-row';

interface DisclosureProps {
  title: string;
  detail?: string;
  /** Keeps the content visible, for example while one of its fields has an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

/** Keeps optional controls one tap away. */
export function Disclosure({ title, detail, isForcedOpen, children }: DisclosureProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (isForcedOpen && !isOpen) setIsOpen(true);
  return (
    <Column>
      <ListRow
        title={title}
        detail={detail}
        aria-expanded={isOpen}
        trailing={<Icon glyph={isOpen ? ChevronUp : ChevronDown} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && children}
    </Column>
  );
}
