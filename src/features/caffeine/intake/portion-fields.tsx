import { toPortionFields } from '../../../domain/caffeine/portion-fields';
import type { Settings } from '../../../domain/settings/schema';
import { withFieldGroup } from '../../../ui/form/use-app-form';
import { Column, Fill, Row } from '../../../ui/layout';

/** Name, caffeine and volume, for any form that has those three fields. */
export const PortionFieldGroup = withFieldGroup({
  defaultValues: toPortionFields(null, 'ml'),
  props: {} as Pick<Settings, 'volumeUnit'>,
  render: function PortionFields({ group, volumeUnit }) {
    const volumeLabel = volumeUnit === 'ml' ? 'Volume (ml)' : 'Volume (fl oz)';
    return (
      <Column>
        <group.AppField name="name">{(field) => <field.TextField label="Name" />}</group.AppField>
        <Row align="flex-start" wraps>
          <Fill minWidth={120}>
            <group.AppField name="caffeineMg">
              {(field) => <field.NumberField label="Caffeine (mg)" />}
            </group.AppField>
          </Fill>
          <Fill minWidth={120}>
            <group.AppField name="volume">
              {(field) => <field.NumberField label={volumeLabel} placeholder="Optional" />}
            </group.AppField>
          </Fill>
        </Row>
      </Column>
    );
  },
});

export const PORTION_FIELD_NAMES = {
  name: 'name',
  caffeineMg: 'caffeineMg',
  volume: 'volume',
} as const;
