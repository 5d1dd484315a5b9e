import FileInput from 'lucide-react-native/icons/file-input';
import { useEffect, useState, type ReactNode } from 'react';

import { FileImport } from './file-import';
import { MAX_CSV_SIZE_MB, MAX_JSON_SIZE_MB } from '../../domain/import/limits';
import type { ScreenProps } from '../../routes';
import { getPendingFile, setPendingFile, useFilePicker } from '../../state/picked-file';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const [file, setFile] = useState(getPendingFile);
  const [pickCount, setPickCount] = useState(0);
  const openPicker = useFilePicker((pickedFile) => {
    setFile(pickedFile);
    setPickCount((count) => count + 1);
  });
  useEffect(() => setPendingFile(null), []);

  if (file) {
    return <FileImport key={pickCount} file={file} onChooseFile={openPicker} />;
  }
  return (
    <Screen
      title="Import"
      onBack={navigation.goBack}
      footer={<Button label="Choose a file" onPress={openPicker} />}
    >
      <EmptyState
        icon={FileInput}
        title="Bring your data in"
        prompt="Choose a backup from this app or from Caffeine Health, or a caffeine log saved as CSV. You’ll see what it adds first."
      >
        <Caption align="center">{`Up to ${MAX_JSON_SIZE_MB} MB for a backup, ${MAX_CSV_SIZE_MB} MB for a CSV.`}</Caption>
      </EmptyState>
    </Screen>
  );
}
