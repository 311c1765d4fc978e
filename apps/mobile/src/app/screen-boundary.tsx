import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../ui';

function ScreenError({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} title={t('common.screenError.title')} message={t('common.screenError.message')}>
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}

/** A navigator's `screenLayout`. It confines a render error to its screen, so that the others stay usable. */
export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>;
}
