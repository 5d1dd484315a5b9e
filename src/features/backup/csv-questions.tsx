import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { formatFullDate } from './import-text';
import type { CsvOptions } from '../../domain/import/csv-log';
import type { DateOrder } from '../../domain/import/date-text';
import type { ImportPreview } from '../../domain/import/import-plan';
import { Section } from '../../ui/card';
import { ChipGroup, SegmentedControl, type Option } from '../../ui/choice';
import { Notice } from '../../ui/notice';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

const VOLUME_UNIT_OPTIONS: Option<CsvOptions['volumeUnit']>[] = [
  { value: 'ml', label: 'Millilitres' },
  { value: 'floz', label: 'Fluid ounces' },
];

interface CsvQuestionsProps {
  options: CsvOptions;
  preview: ImportPreview;
  onChange: (options: CsvOptions) => void;
}

/** What the importer could not determine from the file. */
export function CsvQuestions({ options, preview, onChange }: CsvQuestionsProps): ReactNode {
  const { ambiguousDate, log } = preview;
  return (
    <>
      {options.columns.caffeine === undefined && (
        <Notice
          icon={CircleAlert}
          tone="warning"
          title="No column of caffeine in mg was found"
          detail="If the file has one, choose it below. Grams of coffee and numbers of cups can’t be imported."
        />
      )}
      {options.columns.date === undefined && (
        <Notice
          icon={CircleAlert}
          tone="warning"
          title="No column of dates was found"
          detail="If the file has one, choose it below."
        />
      )}
      {ambiguousDate && (
        <Section title="Does the day or month come first?">
          <ChipGroup
            label={`${ambiguousDate.text} can be read either way`}
            options={ambiguousDate.interpretations.map(({ order, date }) => ({
              value: order,
              label: DATE_ORDER_LABELS[order],
              detail: formatFullDate(date),
            }))}
            value={options.dateOrder}
            onChange={(dateOrder) => onChange({ ...options, dateOrder })}
          />
        </Section>
      )}
      {log && log.warningCounts.assumedVolumeUnit > 0 && (
        <Section title="Volumes have no unit">
          <SegmentedControl
            label="Read them as"
            options={VOLUME_UNIT_OPTIONS}
            value={options.volumeUnit}
            onChange={(volumeUnit) => onChange({ ...options, volumeUnit })}
          />
        </Section>
      )}
    </>
  );
}
