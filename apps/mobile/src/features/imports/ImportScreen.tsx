import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Card, ListRow, ListSection, Screen, Text } from '../../ui';
import { FileImport } from './FileImport';
import { PastImports } from './PastImports';
import { useFilePicker } from './use-file-picker';

const SOURCES = ['apps', 'spreadsheet'] as const;

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const [{ file, pickCount }, setSelection] = useState({ file: route.params?.file, pickCount: 0 });
  const pickFile = useFilePicker((pickedFile) => setSelection({ file: pickedFile, pickCount: pickCount + 1 }));

  if (file !== undefined) return <FileImport key={pickCount} file={file} onPickFile={pickFile} />;
  return (
    <Screen
      footer={<Button testID="import-choose" icon={FolderOpen} label={t('dataImport.chooseFile')} onPress={pickFile} />}
    >
      <Card>
        <Text role="heading" variant="title">
          {t('dataImport.introduction.title')}
        </Text>
        <Text color="secondaryText">{t('dataImport.introduction.message')}</Text>
      </Card>
      <PastImports />
      <ListSection title={t('dataImport.sources.title')}>
        {SOURCES.map((source) => (
          <ListRow
            key={source}
            title={t(`dataImport.sources.${source}.title`)}
            subtitle={t(`dataImport.sources.${source}.hint`)}
          />
        ))}
        <ListRow title={t('dataImport.sources.backup')} onPress={() => navigation.navigate('Backup')} />
      </ListSection>
    </Screen>
  );
}
