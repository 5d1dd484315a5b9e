import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { findCatalogueItem, getCatalogueArt } from '../../content/catalogue';
import type { Intake } from '../../domain/caffeine/schema';
import {
  formatMg,
  joinDetails,
  UNLISTED_DRINK_LABEL,
  type Formatters,
} from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { DrinkArt } from '../../ui/drink-art/drink-art';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

export function IntakeRow({
  intake,
  formatters,
}: {
  intake: Intake;
  formatters: Formatters;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { id, drinkId, name, caffeineMg, volumeMl, takenAt, sipMinutes } = intake;
  return (
    <ListRow
      title={name}
      detail={joinDetails(
        formatters.formatTime(takenAt),
        volumeMl !== null && formatters.formatVolume(volumeMl),
        sipMinutes > 0 && `over ${sipMinutes} min`,
        drinkId !== null && !findCatalogueItem(drinkId) && UNLISTED_DRINK_LABEL,
      )}
      leading={<DrinkArt art={getCatalogueArt(drinkId)} size={44} />}
      trailing={<Text preset="captionBold">{formatMg(caffeineMg)}</Text>}
      onPress={() => navigation.navigate('EditIntake', { intakeId: id })}
    />
  );
}
