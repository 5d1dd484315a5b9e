import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NO_BEAN_ID } from '../../domain/brew/constants';
import type { Bean } from '../../domain/brew/session-schema';
import type { Navigation } from '../../routes';
import { useBeanPages } from '../../state/beans';
import type { Option } from '../../ui/choice';
import { SelectField } from '../../ui/select-field';

const ADD_BEAN_VALUE = 'add-bean';

interface BeanSelectProps {
  /** May be a bean that is no longer stored, or older than the listed ones. */
  selectedBean: Pick<Bean, 'id' | 'name'> | null;
  onChange: (bean: Bean | null) => void;
}

/** Offers the newest page of beans. */
export function BeanSelect({ selectedBean, onChange }: BeanSelectProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const beans = useBeanPages().records ?? [];
  const selectedId = selectedBean?.id ?? NO_BEAN_ID;
  const options: Option<string>[] = beans.map(({ id, name, roaster }) => ({
    value: id,
    label: name,
    detail: roaster,
  }));
  if (selectedBean && !beans.some(({ id }) => id === selectedId))
    options.push({ value: selectedId, label: selectedBean.name });

  function selectOption(value: string): void {
    if (value === ADD_BEAN_VALUE) navigation.navigate('BeanEditor');
    else if (value !== selectedId) onChange(beans.find(({ id }) => id === value) ?? null);
  }

  return (
    <SelectField
      label="Bean"
      options={[
        { value: NO_BEAN_ID, label: 'None' },
        ...options,
        { value: ADD_BEAN_VALUE, label: 'Add a bean…' },
      ]}
      value={selectedId}
      onChange={selectOption}
    />
  );
}
