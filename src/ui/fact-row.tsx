import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Row } from './layout';
import { Text } from './text';

/** A name, a dotted leader and a value, like a line on a menu. */
export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <Row accessible gap="sm" wraps>
      <Text color="muted">{label}</Text>
      <View aria-hidden style={styles.leader}>
        <Svg width="100%" height={2}>
          <Line
            x1={1}
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.outline}
            strokeDasharray="0.1 6"
            strokeLinecap="round"
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <Text preset="label">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  leader: { flex: 1, paddingTop: 10 },
});
