import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../navigation/routes';
import { Badge } from './Badge';
import { ListRow, ListSection } from './List';

export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="accent" label={t('common.pro')} />;
}

/** Replaces a view that needs Pro, and opens the Paywall. */
export function ProPrompt({ title, message }: { title: string; message?: string }): ReactNode {
  const navigation = useRootNavigation();
  return (
    <ListSection>
      <ListRow
        icon={Sparkles}
        title={title}
        subtitle={message}
        accessory={<ProBadge />}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListSection>
  );
}
