import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { Button, IconButton } from '../../ui/button';
import { Fill } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';

interface SwipeRowProps extends ListRowProps {
  recordId: string;
  onDelete: (recordId: string) => void;
}

/** A row that a swipe opens to Delete. Its bin button does the same without a gesture. */
export function SwipeRow({ recordId, onDelete, onPress, ...row }: SwipeRowProps): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  // The list recycles this row for another record, which must not inherit an open Delete.
  const closeRow = useEffectEvent(() => {
    if (!isOpen) return;
    swipeable.current?.reset();
    swipeable.current?.close();
  });
  useEffect(() => closeRow(), [recordId]);

  return (
    <Swipeable
      ref={swipeable}
      onSwipeableClose={() => setIsOpen(false)}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      overshootRight={false}
      renderRightActions={() => (
        <View style={styles.action}>
          {isOpen && <Button label="Delete" variant="danger" onPress={() => onDelete(recordId)} />}
        </View>
      )}
    >
      <View style={styles.row}>
        <Fill>
          {/* A browser sends a click at the end of a mouse drag. */}
          <ListRow trailing={false} {...row} onPress={() => !isOpen && onPress()} />
        </Fill>
        <View style={styles.bin}>
          {!isOpen && (
            <IconButton
              label={`Delete ${row.title}`}
              icon={Trash}
              variant="quiet"
              onPress={() => onDelete(recordId)}
            />
          )}
        </View>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    alignItems: 'center',
    backgroundColor: theme.colors.background,
    borderBottomColor: theme.colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
  },
  bin: { width: theme.touchTarget },
  action: { justifyContent: 'center', width: 96 * runtime.fontScale, _web: { width: '6rem' } },
}));
