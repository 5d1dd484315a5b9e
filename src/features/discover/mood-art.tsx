import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { Mood } from '../../domain/drinks/questions';

interface MoodDrawing {
  glaze: string;
  face: string;
  /** What rises from the mug in place of steam. */
  vapour: string;
}

const FACE_COLOR = '#2A1B12';
const COFFEE_COLOR = '#5A3320';

const MUG_BODY = 'M22 42v26c0 14 10 22 28 22s28-8 28-22V42z';
const MUG_HANDLE = 'M78 50h4c11 0 11 22-1 22h-3';
const MUG_RIM = 'M22 42a28 6.5 0 1 0 56 0a28 6.5 0 1 0-56 0';

const DRAWINGS: Record<Mood, MoodDrawing> = {
  tired: {
    glaze: '#B9AFD0',
    face: 'M33 62h11M56 62h11M35.5 66q3 2 6 0M58.5 66q3 2 6 0M47 76a3 4 0 1 0 6 0a3 4 0 1 0-6 0',
    vapour: 'M38 22h7l-7 7h7M53 9h11L53 21h11',
  },
  stressed: {
    glaze: '#E8917A',
    face: 'M35 59l8 4-8 4M65 59l-8 4 8 4M40 78l5-4 5 4 5-4 5 4',
    vapour: 'M53 7l-8 12h10l-7 11M33 19l4 7M67 19l-4 7',
  },
  calm: {
    glaze: '#A9C5A3',
    face: 'M34 63q5 5 10 0M56 63q5 5 10 0M45 75q5 4 10 0',
    vapour: 'M44 29c-6-7 6-11 0-19M56 29c-6-7 6-11 0-19',
  },
  happy: {
    glaze: '#F0C463',
    face: 'M34 64q5-7 10 0M56 64q5-7 10 0M41 71h18c0 13-18 13-18 0',
    vapour: 'M41 29a9 9 0 0 1 18 0M50 8v6M35 14l4 4M65 14l-4 4M29 28h5M71 28h-5',
  },
  low: {
    glaze: '#9DBBD1',
    face: 'M39 65v2M61 65v2M34 61l8-3M66 61l-8-3M44 79q6-6 12 0',
    vapour:
      'M40 22a5 5 0 0 1 1-10 9 9 0 0 1 17-1 5.5 5.5 0 0 1 2 11zM43 27l-1 3M51 27l-1 3M59 27l-1 3',
  },
  restless: {
    glaze: '#EFB184',
    face: 'M34 63a5 5 0 1 0 10 0a5 5 0 1 0-10 0M56 63a5 5 0 1 0 10 0a5 5 0 1 0-10 0M41 62.5v1M63 62.5v1M42 77q4-4 8 0t8 0',
    vapour: 'M34 27c14 2 20-14 12-14s-2 16 10 13c8-2 12-8 10-14M15 56q-3 8 0 16M9 59q-2 5 0 10',
  },
};

/** A mug that looks the way `mood` feels. */
export function MoodArt({ mood }: { mood: Mood }): ReactNode {
  const { colors } = useUnistyles().theme;
  const { glaze, face, vapour } = DRAWINGS[mood];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <G
          fill="none"
          stroke={colors.text}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={2.2}
        >
          <Path d={vapour} stroke={colors.accent} />
          <Path d={MUG_HANDLE} />
          <Path d={MUG_BODY} fill={glaze} />
          <Path d={MUG_RIM} fill={COFFEE_COLOR} />
          <Path d={face} stroke={FACE_COLOR} />
        </G>
      </Svg>
    </View>
  );
}

// The drawing grows with its chip, so all six moods fit on a small phone.
const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', flexGrow: 1, height: 64, maxHeight: 112 },
});
