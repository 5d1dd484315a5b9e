import {
  computeDoseG,
  computeWaterG,
  getAmountLabel,
  isYieldBased,
} from '../../../domain/brew/amounts';
import type { SetupFields } from '../../../domain/brew/brew-fields';
import { parseRatio } from '../../../domain/brew/format';
import type { Recipe } from '../../../domain/brew/recipe-schema';
import { parseAmount, parseDecimal } from '../../../domain/number-text';
import { withForm } from '../../../ui/form/use-app-form';
import { Fill, Row } from '../../../ui/layout';

/** Dose, ratio and the amount to make. Editing the dose or the amount makes the other follow. */
export const AmountFields = withForm({
  defaultValues: {} as SetupFields,
  props: {} as { recipe: Recipe },
  render: function AmountFields({ form, recipe }) {
    const steps = isYieldBased(recipe) ? { doseG: 0.5, ratio: 0.25 } : { doseG: 1, ratio: 0.5 };

    function updateWater(): void {
      const doseG = parseDecimal(form.getFieldValue('doseG'));
      const ratio = parseRatio(form.getFieldValue('ratio'));
      if (doseG === null || !ratio) return;
      form.setFieldValue('waterG', String(computeWaterG(recipe, { doseG, ratio })), {
        dontRunListeners: true,
      });
    }

    function updateDose(): void {
      const waterG = parseAmount(form.getFieldValue('waterG'));
      const ratio = parseRatio(form.getFieldValue('ratio'));
      if (waterG === null || !ratio) return;
      form.setFieldValue('doseG', String(computeDoseG(recipe, waterG, ratio)), {
        dontRunListeners: true,
      });
    }

    return (
      <Row align="flex-start" wraps>
        <Fill minWidth={150}>
          <form.AppField name="doseG" listeners={{ onChange: updateWater }}>
            {(field) => (
              <field.StepperField
                label="Dose (g)"
                noun="dose"
                step={steps.doseG}
                min={recipe.doseMinG}
                max={recipe.doseMaxG}
              />
            )}
          </form.AppField>
        </Fill>
        <Fill minWidth={100}>
          <form.AppField name="waterG" listeners={{ onChange: updateDose }}>
            {(field) => <field.NumberField label={`${getAmountLabel(recipe)} (g)`} />}
          </form.AppField>
        </Fill>
        <Fill minWidth={150}>
          <form.AppField name="ratio" listeners={{ onChange: updateWater }}>
            {(field) => (
              <field.StepperField
                label="Ratio (1 to …)"
                noun="ratio"
                step={steps.ratio}
                min={recipe.ratioMin}
                max={recipe.ratioMax}
              />
            )}
          </form.AppField>
        </Fill>
      </Row>
    );
  },
});
