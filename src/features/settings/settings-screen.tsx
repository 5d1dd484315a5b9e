import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { PresetPicker } from './preset-picker';
import { BedtimeSetting, NumberSetting } from './setting-fields';
import { parseDecimal } from '../../domain/number-text';
import {
  DAILY_LIMIT_RANGE_MG,
  HALF_LIFE_RANGE_H,
  THRESHOLD_RANGE_MG,
} from '../../domain/settings/limits';
import { PREFERENCE_LABELS, PREFERENCE_NAMES } from '../../domain/settings/preferences';
import type { Navigation } from '../../routes';
import { useSettings } from '../../state/contexts';
import { useDeleteAllData, useUpdateSettings } from '../../state/settings';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { SegmentedControl, toOptions } from '../../ui/choice';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { Caption } from '../../ui/text';

const THEME_OPTIONS = toOptions(['system', 'light', 'dark']);
const TEMPERATURE_OPTIONS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;
const VOLUME_OPTIONS = [
  { value: 'ml', label: 'ml' },
  { value: 'floz', label: 'fl oz' },
] as const;

export function SettingsScreen({ backupSection }: { backupSection: ReactNode }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const deleteAllData = useDeleteAllData();

  async function handleDeleteAll(): Promise<void> {
    // Screens left open on other tabs would still show deleted records and typed text.
    if (await deleteAllData()) navigation.getParent()?.reset({ routes: [{ name: 'Settings' }] });
  }

  return (
    <Screen title="Settings">
      <CaffeineSection />
      <PreferencesSection />
      <AppSection />
      <Card>
        <ListRow
          title="Learn"
          detail="Ratios, grind, caffeine and sleep"
          leading={<Icon glyph={BookOpen} size={24} />}
          onPress={() => navigation.navigate('Learn')}
        />
      </Card>
      {backupSection}
      <Button label="Delete all my data" variant="danger" onPress={handleDeleteAll} />
      <Caption align="center">No account and no tracking. Everything stays on this device.</Caption>
    </Screen>
  );
}

function CaffeineSection(): ReactNode {
  return (
    <Section title="Caffeine and sleep">
      <BedtimeSetting />
      <NumberSetting
        name="halfLifeH"
        label="Half-life (hours)"
        hint="How long you take to clear half of it."
        rules={{ ...HALF_LIFE_RANGE_H, unit: 'hours', parse: parseDecimal }}
      />
      <NumberSetting
        name="thresholdMg"
        label="Threshold (mg)"
        hint="The level that counts as sleep-friendly."
        rules={{ ...THRESHOLD_RANGE_MG, unit: 'mg' }}
      />
      <NumberSetting
        name="dailyLimitMg"
        label="Daily limit (mg)"
        rules={{ ...DAILY_LIMIT_RANGE_MG, unit: 'mg' }}
      />
      <PresetPicker />
    </Section>
  );
}

function PreferencesSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Recommend only">
      {PREFERENCE_NAMES.map((name) => (
        <SwitchRow
          key={name}
          label={PREFERENCE_LABELS[name]}
          value={settings[name]}
          onChange={(isOn) => updateSettings({ [name]: isOn })}
        />
      ))}
    </Section>
  );
}

function AppSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Look and feel">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <SegmentedControl
        label="Temperature"
        options={TEMPERATURE_OPTIONS}
        value={settings.tempUnit}
        onChange={(tempUnit) => updateSettings({ tempUnit })}
      />
      <SegmentedControl
        label="Volume"
        options={VOLUME_OPTIONS}
        value={settings.volumeUnit}
        onChange={(volumeUnit) => updateSettings({ volumeUnit })}
      />
      <SwitchRow
        label="Haptics"
        value={settings.haptics}
        onChange={(haptics) => updateSettings({ haptics })}
      />
      <SwitchRow
        label="Chime at each stage end"
        value={settings.chime}
        onChange={(chime) => updateSettings({ chime })}
      />
    </Section>
  );
}
