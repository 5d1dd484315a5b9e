import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { formatCount } from '../../../domain/formatters';
import { IconButton } from '../../../ui/button';
import { FieldFrame } from '../../../ui/field-frame';
import { Row } from '../../../ui/layout';

const RATINGS = [1, 2, 3, 4, 5];

export function RatingField({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (rating: number) => void;
}): ReactNode {
  return (
    <FieldFrame label="Rating">
      <Row role="radiogroup" aria-label="Rating" gap="none" justify="space-between">
        {RATINGS.map((rating) => (
          <IconButton
            key={rating}
            role="radio"
            aria-checked={rating === value}
            label={formatCount(rating, 'star')}
            icon={Star}
            isFilled={rating <= (value ?? 0)}
            variant="secondary"
            onPress={() => onChange(rating)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
