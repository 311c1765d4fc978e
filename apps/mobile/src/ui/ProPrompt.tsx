import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../navigation/routes';
import { Badge } from './Badge';
import { ListRow, ListSection } from './List';

/** Stands where a Pro view is hidden, and opens the Paywall. */
export function ProPrompt({ title, message }: { title: string; message?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListSection>
      <ListRow
        icon={Sparkles}
        title={title}
        subtitle={message}
        accessory={<Badge tone="accent" label={t('common.pro')} />}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListSection>
  );
}
