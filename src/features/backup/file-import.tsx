import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';

import { CsvColumns } from './csv-columns';
import { CsvQuestions } from './csv-questions';
import { describePlan } from './import-text';
import { PlanSummary } from './plan-summary';
import { ProgressBar } from './progress-bar';
import { RejectedRows } from './rejected-rows';
import { SampleRows } from './sample-rows';
import type { PickedFile } from '../../domain/files';
import { formatCount } from '../../domain/formatters';
import { hasChanges, type ImportPlan } from '../../domain/import/import-plan';
import type { Navigation } from '../../routes';
import { useFeedback } from '../../state/feedback';
import { useImport } from '../../state/use-import';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

interface FileImportProps {
  file: PickedFile;
  onChooseFile: () => void;
}

/** The Import screen for one file: its check, its preview and its result. */
export function FileImport({ file, onChooseFile }: FileImportProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { showToast } = useFeedback();
  const { source, preview, errorMessage, checkProgress, writeProgress, setCsvOptions, writePlan } =
    useImport(file);
  const [resultMessage, setResultMessage] = useState<string>();
  const plan = preview?.plan;
  const rejectedRows = preview?.log?.rejectedRows ?? [];

  useAnnouncement(errorMessage ?? resultMessage);

  async function handleImport(confirmedPlan: ImportPlan): Promise<void> {
    if (!(await writePlan(confirmedPlan))) return;
    const message = `Imported ${describePlan(confirmedPlan)}`;
    setResultMessage(message);
    if (!navigation.isFocused()) showToast({ message });
  }

  function renderFooter(): ReactNode {
    if (checkProgress !== null) return <ProgressBar label="Checking" fraction={checkProgress} />;
    if (writeProgress !== null) return <ProgressBar label="Importing" fraction={writeProgress} />;
    if (!plan || !hasChanges(plan)) {
      return <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />;
    }
    return (
      <>
        {rejectedRows.length > 0 && (
          <Caption color="warning" align="center">
            {`${formatCount(rejectedRows.length, 'row')} will be left out`}
          </Caption>
        )}
        <Button label={`Import ${describePlan(plan)}`} onPress={() => handleImport(plan)} />
      </>
    );
  }

  if (resultMessage) {
    // Done is not in the footer, where the second half of a double tap on Import would press it.
    // The key resets the preview's scroll position.
    return (
      <Screen key="result" title="Import" onBack={navigation.goBack}>
        <Column role="alert">
          <EmptyState
            icon={CircleCheck}
            title={resultMessage}
            prompt="Everything you had is still here."
          />
        </Column>
        <RejectedRows rows={rejectedRows} />
        <Button label="Done" onPress={navigation.goBack} />
      </Screen>
    );
  }

  const editableCsv = source?.kind === 'csv' && writeProgress === null ? source : null;
  return (
    <Screen title="Import" onBack={navigation.goBack} footer={renderFooter()}>
      <Caption>{file.name}</Caption>
      {errorMessage !== undefined && (
        <Column role="alert">
          <EmptyState icon={FileX} title="Nothing was imported" prompt={errorMessage} />
        </Column>
      )}
      {preview && editableCsv && (
        <CsvQuestions options={editableCsv.options} preview={preview} onChange={setCsvOptions} />
      )}
      {plan && <PlanSummary plan={plan} log={preview.log} />}
      <RejectedRows rows={rejectedRows} />
      {preview?.log && <SampleRows intakes={plan?.records.intakes ?? []} />}
      {preview && editableCsv && (
        <CsvColumns
          table={editableCsv.table}
          options={editableCsv.options}
          onChange={setCsvOptions}
        />
      )}
    </Screen>
  );
}
