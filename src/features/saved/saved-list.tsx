import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { SwipeRow } from './swipe-row';
import type { Navigation, TabName } from '../../routes';
import type { PagedRecords } from '../../state/use-paged-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { ListRowProps } from '../../ui/list-row';
import { RecordList } from '../../ui/record-list';

interface SavedListProps<T> {
  pages: PagedRecords<T>;
  getKey: (record: T) => string;
  describeRow: (record: T) => ListRowProps;
  onDelete: (key: string) => void;
  /** The empty state, whose button opens the tab that fills this list. */
  empty: { icon: LucideIcon; title: string; prompt: string; buttonLabel: string; tabName: TabName };
}

export function SavedList<T>({
  pages,
  getKey,
  describeRow,
  onDelete,
  empty,
}: SavedListProps<T>): ReactNode {
  const navigation = useNavigation<Navigation>();
  return (
    <RecordList
      {...pages}
      getKey={getKey}
      renderRow={(record) => (
        <SwipeRow {...describeRow(record)} recordId={getKey(record)} onDelete={onDelete} />
      )}
      empty={
        <EmptyState {...empty}>
          <Button label={empty.buttonLabel} onPress={() => navigation.navigate(empty.tabName)} />
        </EmptyState>
      }
    />
  );
}
