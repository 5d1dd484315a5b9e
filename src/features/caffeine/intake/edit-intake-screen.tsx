import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { IntakeForm } from './intake-form';
import type { Intake } from '../../../domain/caffeine/schema';
import type { ScreenProps } from '../../../routes';
import { useFeedback } from '../../../state/feedback';
import { useIntake, useUpdateIntake } from '../../../state/intakes';
import { useDeleteRecord } from '../../../state/use-delete-record';
import { IconButton } from '../../../ui/button';
import { RecordGate } from '../../../ui/record-gate';

export function EditIntakeScreen({ navigation, route }: ScreenProps<'EditIntake'>): ReactNode {
  const storedIntake = useIntake(route.params.intakeId);
  const updateIntake = useUpdateIntake();
  const deleteIntake = useDeleteRecord('intakes', 'Drink deleted');
  const { requestConfirmation } = useFeedback();

  async function confirmDelete({ id, name }: Intake): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this drink?',
      message: `${name} will be removed from your log.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteIntake(id);
  }

  return (
    <RecordGate record={storedIntake} onBack={navigation.goBack}>
      {(intake) => (
        <IntakeForm
          intake={intake}
          initialSelection={{ drink: intake }}
          onSave={(draft) => updateIntake(intake, draft)}
          actions={<IconButton label="Delete" icon={Trash} onPress={() => confirmDelete(intake)} />}
        />
      )}
    </RecordGate>
  );
}
