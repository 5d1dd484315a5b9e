import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ReactNode } from 'react';
import type { ZodType } from 'zod';

import { DrinkPicker, type Selection } from './drink-picker';
import { PORTION_FIELD_NAMES, PortionFieldGroup } from './portion-fields';
import { SelectedDrink } from './selected-drink';
import { DEFAULT_TIMING, TIMING_FIELD_NAMES, TimingFieldGroup, type Timing } from './timing-fields';
import { assessDose } from '../../../domain/caffeine/advice';
import { computeWhatIf } from '../../../domain/caffeine/forecast';
import { validateIntakeTime } from '../../../domain/caffeine/intake-window';
import type { Dose } from '../../../domain/caffeine/model';
import {
  caffeineFieldSchema,
  createPortionFieldsSchema,
  toPortionFields,
  type PortionFields,
} from '../../../domain/caffeine/portion-fields';
import type { Intake, Portion } from '../../../domain/caffeine/schema';
import type { Draft } from '../../../domain/record-schema';
import type { Instant } from '../../../domain/time';
import { useInitialSettings, useServices } from '../../../state/contexts';
import { useForecast } from '../../../state/forecast';
import { useDiscardGuard } from '../../../state/use-discard-guard';
import { useFormatters } from '../../../state/use-formatters';
import { Card } from '../../../ui/card';
import { CaffeineChart } from '../../../ui/chart/caffeine-chart';
import { SegmentedControl, toOptions } from '../../../ui/choice';
import { useAppForm } from '../../../ui/form/use-app-form';
import { Screen } from '../../../ui/screen';
import { SwitchRow } from '../../../ui/switch-row';
import { VerdictLine } from '../../../ui/verdict-line';

type Source = 'catalogue' | 'custom';

interface IntakeFields extends PortionFields, Timing {
  keepsAsMyDrink: boolean;
}

interface IntakeFormProps {
  /** The intake being edited, if any. */
  intake?: Intake;
  initialSelection: Selection | null;
  /** Resolves to whether the draft was saved. */
  onSave: (draft: Draft<Intake>, options: { keepsAsMyDrink: boolean }) => Promise<boolean>;
  /** Called after a saved form has closed. */
  onClosed?: () => void;
  actions?: ReactNode;
}

const SOURCE_OPTIONS = toOptions<Source>(['catalogue', 'custom']);

/** The dose to preview, or `null` if it is invalid or outside the time window. */
function parseDose(caffeineText: string, timing: Timing, now: Instant): Dose | null {
  const caffeineMg = caffeineFieldSchema.safeParse(caffeineText).data;
  const takenAt = timing.takenAt ?? now;
  const isInWindow = validateIntakeTime(takenAt, now) === undefined;
  return caffeineMg !== undefined && isInWindow
    ? { caffeineMg, takenAt, sipMinutes: timing.sipMinutes }
    : null;
}

/** Choosing from the catalogue fills the same fields that Custom shows, so both save the same way. */
export function IntakeForm({
  intake,
  initialSelection,
  onSave,
  onClosed,
  actions,
}: IntakeFormProps): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { volumeUnit } = useInitialSettings();
  const { formatTime } = useFormatters();
  const forecast = useForecast(intake?.id);
  const [source, setSource] = useState<Source>(intake ? 'custom' : 'catalogue');
  const [selection, setSelection] = useState(initialSelection);
  const baseDrink = selection?.drink ?? null;
  const portionSchema = createPortionFieldsSchema(volumeUnit, baseDrink);

  const [defaultValues] = useState((): IntakeFields => {
    const { takenAt, sipMinutes } = intake ?? DEFAULT_TIMING;
    return {
      ...toPortionFields(baseDrink, volumeUnit),
      takenAt,
      sipMinutes,
      keepsAsMyDrink: false,
    };
  });
  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    // The schema ignores the form's other fields; the time field validates itself.
    validators: { onChange: portionSchema as ZodType<Portion, IntakeFields> },
    onSubmit: async ({ value }) => {
      const portion = portionSchema.parse(value);
      const drinkId = portion.name === baseDrink?.name ? baseDrink.drinkId : null;
      const draft = {
        ...portion,
        drinkId,
        takenAt: value.takenAt ?? clock.now(),
        sipMinutes: value.sipMinutes,
      };
      const keepsAsMyDrink = source === 'custom' && value.keepsAsMyDrink;
      if (!(await onSave(draft, { keepsAsMyDrink }))) return;
      closeScreen();
      onClosed?.();
    },
  });
  const { name, caffeineMg, volume, ...timing } = useSelector(form.store, (state) => state.values);
  const hasTypedText = !isEqual(
    { name, caffeineMg, volume },
    toPortionFields(baseDrink, volumeUnit),
  );
  const dose = forecast && parseDose(caffeineMg, timing, forecast.now);
  const closeScreen = useDiscardGuard(hasTypedText);

  function applySelection(nextSelection: Selection | null): void {
    setSelection(nextSelection);
    form.reset(
      { ...form.state.values, ...toPortionFields(nextSelection?.drink ?? null, volumeUnit) },
      { keepDefaultValues: true },
    );
  }

  function enterCustom(query: string): void {
    setSource('custom');
    form.setFieldValue('name', query);
  }

  // Typed text no longer matches the selection, so Catalogue then asks for a new one.
  const shownSelection = source === 'catalogue' && !hasTypedText ? selection : null;
  const isPicking = source === 'catalogue' && !shownSelection;

  return (
    <form.AppForm>
      <Screen
        title={intake ? 'Edit drink' : 'Add drink'}
        onBack={navigation.goBack}
        actions={actions}
        hasList={isPicking}
        footer={
          !isPicking && (
            <>
              {forecast && dose && <VerdictLine verdict={assessDose(forecast, dose)} />}
              <form.SubmitButton label="Save" />
            </>
          )
        }
      >
        <SegmentedControl
          label="Source"
          switchesView
          options={SOURCE_OPTIONS}
          value={source}
          onChange={setSource}
        />
        {isPicking && <DrinkPicker onSelect={applySelection} onEnterCustom={enterCustom} />}
        {shownSelection && <SelectedDrink selection={shownSelection} onChange={applySelection} />}
        {source === 'custom' && (
          <PortionFieldGroup form={form} fields={PORTION_FIELD_NAMES} volumeUnit={volumeUnit} />
        )}
        {source === 'custom' && !intake && (
          <form.Field name="keepsAsMyDrink">
            {(field) => (
              <SwitchRow
                label="Keep in my drinks"
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
        )}
        {!isPicking && (
          <>
            <TimingFieldGroup
              form={form}
              fields={TIMING_FIELD_NAMES}
              storedTakenAt={intake?.takenAt}
            />
            {forecast && dose && (
              <Card>
                <CaffeineChart
                  forecast={forecast}
                  whatIf={computeWhatIf(forecast, dose)}
                  formatTime={formatTime}
                />
              </Card>
            )}
          </>
        )}
      </Screen>
    </form.AppForm>
  );
}
