import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { BeanKind } from './constants';
import { beanSchema, type Bean } from './session-schema';
import {
  createOptionalNumberFieldSchema,
  createTextFieldSchema,
  nameFieldSchema,
} from '../field-schemas';
import type { Draft } from '../record-schema';
import { getDayStart, type Instant } from '../time';

interface BeanFields {
  name: string;
  roaster: string;
  kind: BeanKind;
  bagWeightG: string;
  roastDate: Instant | null;
}

export function toBeanFields(bean: Bean | null): BeanFields {
  return {
    name: bean?.name ?? '',
    roaster: bean?.roaster ?? '',
    kind: bean?.kind ?? 'arabica',
    bagWeightG: String(bean?.bagWeightG ?? ''),
    roastDate: bean?.roastDate ? parseISO(bean.roastDate).getTime() : null,
  };
}

export function createBeanFieldsSchema(now: Instant): z.ZodType<Draft<Bean>, BeanFields> {
  return z.object({
    name: nameFieldSchema,
    roaster: createTextFieldSchema(),
    kind: beanSchema.shape.kind,
    bagWeightG: createOptionalNumberFieldSchema({ min: 1, max: 100_000, unit: 'g' }),
    roastDate: z
      .number('Enter a date')
      .lt(getDayStart(now, 1), 'Choose today or an earlier day')
      .transform((day) => format(day, 'yyyy-MM-dd'))
      .nullable(),
  });
}
