import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { suggestAdjustment } from '../../domain/brew/coach';
import { formatRatio } from '../../domain/brew/format';
import type { Recipe } from '../../domain/brew/recipe-schema';
import type { BrewSession } from '../../domain/brew/session-schema';
import type { BrewParameters } from '../../domain/brew/setup-schema';
import { joinDetails } from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { useFormatters } from '../../state/use-formatters';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';

type Change = Partial<BrewParameters>;

interface CoachNoticeProps {
  recipe: Recipe;
  /** The recipe's recent sessions, newest first. */
  history: readonly BrewSession[];
  beanId: string;
  /** Given in Setup, where the change can be applied to `parameters`. */
  setup?: { parameters: BrewParameters; onApply: (parameters: BrewParameters) => void };
}

/** The one change that the coach proposes for the next brew of this recipe and bean. */
export function CoachNotice({ recipe, history, beanId, setup }: CoachNoticeProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const sessions = history.filter((session) => session.beanId === beanId);
  const advice = suggestAdjustment(recipe, sessions);
  if (!advice) return null;
  return (
    <Notice icon={Compass} title={advice.headline} detail={advice.reason}>
      <Row gap="xs" justify="flex-end" wraps>
        <Button
          label="Learn why"
          variant="plain"
          onPress={() => navigation.navigate('Article', { topicId: advice.topicId })}
        />
        {setup && advice.change && <ApplyButton change={advice.change} {...setup} />}
      </Row>
    </Notice>
  );
}

function ApplyButton({
  change,
  parameters,
  onApply,
}: NonNullable<CoachNoticeProps['setup']> & { change: Change }): ReactNode {
  const { formatTemperature } = useFormatters();
  const nextParameters = { ...parameters, ...change };
  const isApplied = isEqual(nextParameters, parameters);
  const value = joinDetails(
    change.grinderSetting !== undefined && `grinder ${change.grinderSetting}`,
    change.ratio !== undefined && formatRatio(change.ratio),
    change.tempC !== undefined && formatTemperature(change.tempC),
  );
  return (
    <Button
      label={`${isApplied ? 'Using' : 'Use'} ${value}`}
      disabled={isApplied}
      onPress={() => onApply(nextParameters)}
    />
  );
}
