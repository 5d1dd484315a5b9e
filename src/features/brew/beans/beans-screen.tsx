import BeanIcon from 'lucide-react-native/icons/bean';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { BeanCard } from './bean-card';
import type { ScreenProps } from '../../../routes';
import { useBeanPages } from '../../../state/beans';
import { useToday } from '../../../state/use-now';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { RecordList } from '../../../ui/record-list';
import { Screen } from '../../../ui/screen';

export function BeansScreen({ navigation }: ScreenProps<'Beans'>): ReactNode {
  const pages = useBeanPages();
  const today = useToday();
  return (
    <Screen
      title="Beans"
      onBack={navigation.goBack}
      hasList
      footer={
        <Button label="Add a bean" icon={Plus} onPress={() => navigation.navigate('BeanEditor')} />
      }
    >
      <RecordList
        {...pages}
        getKey={({ id }) => id}
        renderRow={(bean) => <BeanCard key={bean.id} bean={bean} today={today} />}
        empty={
          <EmptyState
            icon={BeanIcon}
            title="No beans yet"
            prompt="Add a bag to see how fresh it is, what is left, and its best brew."
          />
        }
      />
    </Screen>
  );
}
