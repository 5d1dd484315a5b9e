import type { ReactNode } from 'react';

import { detectColumns, type ColumnField } from '../../domain/import/columns';
import type { CsvOptions } from '../../domain/import/csv-log';
import type { CsvTable } from '../../domain/import/csv-table';
import { Card } from '../../ui/card';
import type { Option } from '../../ui/choice';
import { Disclosure } from '../../ui/disclosure';
import { SelectField } from '../../ui/select-field';

const NO_COLUMN = 'none';

const FIELD_LABELS: Record<ColumnField, string> = {
  date: 'Date',
  time: 'Time',
  name: 'Drink',
  caffeine: 'Caffeine (mg)',
  volume: 'Volume',
  unit: 'Volume unit',
  zone: 'Time zone',
  sipMinutes: 'Sipped over (min)',
};

/** These are offered only for a file that has a matching header. */
const RARE_FIELDS: ColumnField[] = ['unit', 'zone', 'sipMinutes'];

interface CsvColumnsProps {
  table: CsvTable;
  options: CsvOptions;
  onChange: (options: CsvOptions) => void;
}

/** Lets the user correct which column each field is read from. */
export function CsvColumns({ table, options, onChange }: CsvColumnsProps): ReactNode {
  const { columns } = options;
  const detectedColumns = detectColumns(table.headers);
  const fields = (Object.keys(FIELD_LABELS) as ColumnField[]).filter(
    (field) => !RARE_FIELDS.includes(field) || field in detectedColumns,
  );
  const columnOptions: Option<string>[] = [
    ...table.headers.map((header, index) => ({
      value: String(index),
      label: header || `Column ${index + 1}`,
      detail: table.rows[0]?.cells[index],
    })),
    { value: NO_COLUMN, label: 'None' },
  ];

  function setColumn(field: ColumnField, value: string): void {
    const columnIndex = value === NO_COLUMN ? undefined : Number(value);
    onChange({ ...options, columns: { ...columns, [field]: columnIndex } });
  }

  return (
    <Card>
      <Disclosure
        title="Columns"
        detail="Choose where each value comes from"
        isForcedOpen={columns.date === undefined || columns.caffeine === undefined}
      >
        {fields.map((field) => (
          <SelectField
            key={field}
            label={FIELD_LABELS[field]}
            options={columnOptions}
            value={String(columns[field] ?? NO_COLUMN)}
            onChange={(value) => setColumn(field, value)}
          />
        ))}
      </Disclosure>
    </Card>
  );
}
