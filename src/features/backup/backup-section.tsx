import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Sheet from 'lucide-react-native/icons/sheet';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';

import { ProgressBar } from './progress-bar';
import type { CsvKind } from '../../domain/backup/csv-columns';
import type { Navigation } from '../../routes';
import { useSettings } from '../../state/contexts';
import { setPendingFile, useFilePicker } from '../../state/picked-file';
import { useExport } from '../../state/use-export';
import { useFormatters } from '../../state/use-formatters';
import { useNow } from '../../state/use-now';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Column, Fill, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';

export function BackupSection(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { progress, exportBackup, exportCsv } = useExport();
  const [isCsvDialogOpen, setIsCsvDialogOpen] = useState(false);
  const openPicker = useFilePicker((file) => {
    setPendingFile(file);
    navigation.navigate('Import');
  });
  const isExporting = progress !== null;
  const progressBar = isExporting && <ProgressBar label="Exporting" fraction={progress} />;

  async function handleCsvExport(kind: CsvKind): Promise<void> {
    await exportCsv(kind);
    // The dialog closes last: iOS cannot present the share sheet while a modal is being dismissed.
    setIsCsvDialogOpen(false);
  }

  return (
    <Section title="Backup">
      <LastBackup />
      <Button label="Export backup" icon={Upload} disabled={isExporting} onPress={exportBackup} />
      <Row gap="sm" wraps>
        <Fill minWidth={152}>
          <Button
            label="Export CSV"
            icon={Sheet}
            variant="secondary"
            disabled={isExporting}
            onPress={() => setIsCsvDialogOpen(true)}
          />
        </Fill>
        <Fill minWidth={152}>
          <Button
            label="Import"
            icon={Download}
            variant="secondary"
            disabled={isExporting}
            onPress={openPicker}
          />
        </Fill>
      </Row>
      {isCsvDialogOpen ? (
        <Dialog title="Export for a spreadsheet" onClose={() => setIsCsvDialogOpen(false)}>
          <Text color="muted">One row for each drink you logged, or for each brew.</Text>
          <Button
            label="Intakes"
            variant="secondary"
            disabled={isExporting}
            onPress={() => handleCsvExport('intakes')}
          />
          <Button
            label="Brews"
            variant="secondary"
            disabled={isExporting}
            onPress={() => handleCsvExport('brews')}
          />
          {progressBar}
        </Dialog>
      ) : (
        progressBar
      )}
    </Section>
  );
}

function LastBackup(): ReactNode {
  const { lastBackupAt } = useSettings();
  const { formatDayAndTime } = useFormatters();
  const now = useNow();
  return (
    <Column gap="none">
      <Text preset="label">
        {lastBackupAt === null
          ? 'No backup yet'
          : `Last backup: ${formatDayAndTime(lastBackupAt, now)}`}
      </Text>
      <Caption>Your data is only on this device. Keep a backup somewhere else.</Caption>
    </Column>
  );
}
