import { chunk } from 'es-toolkit/array/chunk';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useHaptics } from '../../state/use-haptics';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface QuestionProps<Answer extends string> {
  prompt: string;
  answers: readonly Answer[];
  renderPicture: (answer: Answer) => ReactNode;
  onAnswer: (answer: Answer) => void;
}

/** A grid of large answer chips that fills the screen. */
export function Question<Answer extends string>({
  prompt,
  answers,
  renderPicture,
  onAnswer,
}: QuestionProps<Answer>): ReactNode {
  const haptics = useHaptics();

  function selectAnswer(answer: Answer): void {
    haptics.playTick();
    onAnswer(answer);
  }

  return (
    <>
      <Text color="muted">{prompt}</Text>
      <View style={styles.grid}>
        {chunk(answers, 2).map((pair) => (
          <View key={pair[0]} style={styles.row}>
            {pair.map((answer) => (
              <Touchable key={answer} onPress={() => selectAnswer(answer)} style={styles.chip}>
                {renderPicture(answer)}
                <Text preset="heading" align="center">
                  {upperFirst(answer)}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexGrow: 1, gap: theme.space.md },
  row: { flexDirection: 'row', flexGrow: 1, gap: theme.space.md },
  chip: {
    alignItems: 'center',
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    flex: 1,
    gap: theme.space.xs,
    justifyContent: 'center',
    paddingHorizontal: theme.space.xs,
    paddingVertical: theme.space.sm,
  },
}));
