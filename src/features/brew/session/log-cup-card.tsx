import { useSelector } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { estimateCup } from '../../../domain/brew/cup-caffeine';
import type { BrewSession } from '../../../domain/brew/session-schema';
import { caffeineFieldSchema } from '../../../domain/caffeine/portion-fields';
import type { Portion } from '../../../domain/caffeine/schema';
import { useLogDrinkNow } from '../../../state/usual-drinks';
import { Card } from '../../../ui/card';
import { SegmentedControl } from '../../../ui/choice';
import { Disclosure } from '../../../ui/disclosure';
import { useAppForm } from '../../../ui/form/use-app-form';

const SHARE_OPTIONS = [
  { value: 1, label: 'All' },
  { value: 3 / 4, label: '¾' },
  { value: 1 / 2, label: '½' },
  { value: 1 / 3, label: '⅓' },
  { value: 1 / 4, label: '¼' },
];

const cupFieldsSchema = z.object({ caffeineMg: caffeineFieldSchema });

/** Logs the brew's estimated caffeine in one tap. The share and the figure can be changed first. */
export function LogCupCard({ session }: { session: BrewSession }): ReactNode {
  const { recipe, bean } = session;
  const cup = estimateCup(recipe, session, bean?.kind ?? 'arabica');
  return (
    <CupForm
      key={cup.caffeineMg}
      cup={{ ...cup, name: recipe.name }}
      isGlass={recipe.glassMl !== null}
    />
  );
}

function CupForm({
  cup,
  isGlass,
}: {
  cup: Portion & { volumeMl: number };
  isGlass: boolean;
}): ReactNode {
  const logDrinkNow = useLogDrinkNow();
  const [share, setShare] = useState(1);
  const form = useAppForm({
    defaultValues: { caffeineMg: String(cup.caffeineMg) },
    validators: { onChange: cupFieldsSchema },
    onSubmit: ({ value }) =>
      logDrinkNow({
        ...cupFieldsSchema.parse(value),
        drinkId: null,
        name: cup.name,
        volumeMl: Math.ceil(cup.volumeMl * share),
      }),
  });
  const caffeineText = useSelector(form.store, (state) => state.values.caffeineMg);

  function selectShare(nextShare: number): void {
    setShare(nextShare);
    form.setFieldValue('caffeineMg', String(Math.round(cup.caffeineMg * nextShare)));
  }

  return (
    <form.AppForm>
      <Card>
        <Disclosure
          title={`About ${caffeineText || '–'} mg${isGlass ? ' in a glass' : ' of caffeine'}`}
          detail="Shared it, or know better? Adjust it."
          isForcedOpen={!caffeineFieldSchema.safeParse(caffeineText).success}
        >
          <SegmentedControl
            label="How much did you drink?"
            options={SHARE_OPTIONS}
            value={share}
            onChange={selectShare}
          />
          <form.AppField name="caffeineMg">
            {(field) => <field.NumberField label="Caffeine (mg)" />}
          </form.AppField>
        </Disclosure>
        <form.SubmitButton label="Log this cup" variant="secondary" />
      </Card>
    </form.AppForm>
  );
}
