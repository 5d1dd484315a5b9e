import type { LucideIcon } from 'lucide-react-native';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme';
import type { Verdict } from '../domain/caffeine/advice';
import { describeSleepVerdict } from '../domain/caffeine/sentences';

interface Appearance {
  glyph: LucideIcon;
  color: ColorName;
}

const WARNING: Appearance = { glyph: TriangleAlert, color: 'warning' };

const APPEARANCES: Record<Verdict['sleep']['kind'], Appearance> = {
  caffeineFree: { glyph: Leaf, color: 'muted' },
  fits: { glyph: Moon, color: 'success' },
  activeAtBedtime: WARNING,
  peaksAfterBedtime: WARNING,
};

/** What a drink would do to tonight's sleep and to the daily limit. */
export function VerdictLine({
  verdict: { sleep, exceededLimitMg },
}: {
  verdict: Verdict;
}): ReactNode {
  return (
    <Column gap="xs">
      <Statement {...APPEARANCES[sleep.kind]} text={describeSleepVerdict(sleep)} />
      {exceededLimitMg !== null && (
        <Statement {...WARNING} text={`Over your ${exceededLimitMg} mg daily limit`} />
      )}
    </Column>
  );
}

function Statement({ glyph, color, text }: Appearance & { text: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon glyph={glyph} color={color} size={16} />
      <Text preset="captionBold" color={color}>
        {text}
      </Text>
    </Row>
  );
}
