import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

interface RecordListProps<T> {
  /** `undefined` while loading. */
  records: readonly T[] | undefined;
  getKey: (record: T) => string;
  renderRow: (record: T) => ReactElement;
  /** Lets a list with several kinds of row recycle each only as its own kind. */
  getRowType?: (record: T) => string;
  loadMore?: () => void;
  /** The list scrolls back to its top whenever this changes. */
  scrollResetKey?: string;
  header?: ReactElement;
  empty?: ReactElement;
}

const ESTIMATED_ROW_HEIGHT = 64;
const KEYBOARD_PROPS = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;
const LIST_STYLE = { flex: 1 };
const CONTENT_STYLE = { paddingBottom: 16 };
const HEADER_STYLE = { paddingBottom: 12 };

/** A virtualised list. Rows are recycled, so a row must not keep state that belongs to a record. */
export function RecordList<T>({
  records,
  getKey,
  getRowType,
  renderRow,
  loadMore,
  scrollResetKey,
  header,
  empty,
}: RecordListProps<T>): ReactNode {
  const list = useRef<LegendListRef>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined)
      void list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  // A hidden list stands still. In a browser its rows measure 0, so it would keep loading more.
  const isFocused = useIsFocused();
  const [shownRecords, setShownRecords] = useState(isFocused ? records : undefined);
  if (isFocused && shownRecords !== records) setShownRecords(records);

  // Rows that were still being laid out when the list was hidden must not collapse either.
  function getLastRowHeight(_record: T, index: number): number {
    return list.current?.getState().sizeAtIndex(index) ?? ESTIMATED_ROW_HEIGHT;
  }

  if (!shownRecords) return null;
  return (
    <LegendList
      ref={list}
      contentContainerStyle={CONTENT_STYLE}
      data={shownRecords}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      extraData={renderRow}
      getFixedItemSize={!isFocused && Platform.OS === 'web' ? getLastRowHeight : undefined}
      getItemType={getRowType}
      keyExtractor={getKey}
      ListEmptyComponent={empty}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={HEADER_STYLE}
      onEndReached={isFocused ? loadMore : undefined}
      onEndReachedThreshold={2}
      recycleItems
      renderItem={({ item }) => renderRow(item)}
      showImmediately
      showsVerticalScrollIndicator={false}
      style={LIST_STYLE}
      {...(Platform.OS !== 'web' && KEYBOARD_PROPS)}
    />
  );
}
