import { ImportFileError, MAX_FILE_MEGABYTES, type ParseOptions } from '@pressure-log/core/imports';
import { MAX_ENTRIES_PER_ACCOUNT } from '@pressure-log/core/sync';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PickedFile } from '../../interfaces/file-picker';
import { Button, EmptyState, Screen } from '../../ui';
import { ImportPreview } from './ImportPreview';
import { ProgressScreen } from './ProgressScreen';
import { useImportFile } from './use-import-file';

export function FileImport({ file, onPickFile }: { file: PickedFile; onPickFile: () => void }): ReactNode {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ParseOptions>({});
  const { content, error, progress } = useImportFile(file, options);

  if (error !== null) {
    const { code, detail } = error instanceof ImportFileError ? error : ({ code: 'unreadable', detail: '' } as const);
    const message = t(`dataImport.fileErrors.${code}`, {
      detail,
      megabytes: MAX_FILE_MEGABYTES,
      maxCount: MAX_ENTRIES_PER_ACCOUNT,
    });
    return (
      <Screen footer={<Button testID="import-choose" label={t('dataImport.chooseAnother')} onPress={onPickFile} />}>
        <View role="alert">
          <EmptyState icon={FileX} title={t('dataImport.fileErrors.title')} message={message} />
        </View>
      </Screen>
    );
  }
  if (content === null)
    return <ProgressScreen title={t('dataImport.reading')} fileName={file.name} progress={progress} />;
  return (
    <ImportPreview
      {...content}
      fileName={file.name}
      options={options}
      onChangeOptions={setOptions}
      onPickFile={onPickFile}
    />
  );
}
