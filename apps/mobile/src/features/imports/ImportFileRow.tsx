import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui';
import { useFilePicker } from './use-file-picker';

export function ImportFileRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pickFile = useFilePicker((file) => navigation.navigate('Import', { file }));
  return (
    <ListRow
      testID="import-file"
      icon={Import}
      title={t('dataImport.title')}
      subtitle={t('dataImport.rowSubtitle')}
      onPress={pickFile}
    />
  );
}
