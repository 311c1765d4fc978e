import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline, useTier } from '../../services/hooks';
import { Banner, Button, ListSection, ProPrompt, RadioRow, Screen, Text, WrapRow } from '../../ui';
import { PeriodPicker } from './PeriodPicker';
import { EXPORT_FORMATS, useExport, type ExportFormat } from './use-export';
import { useExportPeriod, type PeriodSelection } from './use-export-period';

const FORMAT_ICONS = { pdf: FileText, csv: Table };
const BUTTONS = [
  { action: 'openFile', testID: 'export-open', variant: 'secondary', icon: Eye },
  { action: 'shareFile', testID: 'export-share', variant: 'primary', icon: Share },
] as const;

interface Choices {
  format: ExportFormat;
  selection: PeriodSelection;
}

function ExportForm(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [{ format, selection }, setChoices] = useState<Choices>({ format: 'pdf', selection: 'quarter' });
  const { period, error, entryCount } = useExportPeriod(selection);
  const { mutate: startExport, reset: resetExport, data: failure, isPending, variables } = useExport();
  const needsConnection = format === 'pdf' && !isOnline;
  const countText = entryCount === 0 ? t('dataExport.noEntries') : t('dataExport.entryCount', { count: entryCount });

  function updateChoices(changes: Partial<Choices>): void {
    if (isPending) return;
    resetExport();
    setChoices({ format, selection, ...changes });
  }

  return (
    <Screen
      footer={
        <>
          {needsConnection && <Banner icon={WifiOff} message={t('dataExport.offline')} />}
          {failure && !needsConnection && (
            <Banner role="alert" tone="caution" icon={CircleAlert} message={t(`dataExport.failures.${failure}`)} />
          )}
          {error === null && (
            <Text aria-live="polite" variant="footnote" color="secondaryText" align="center">
              {isPending ? t('dataExport.preparing') : countText}
            </Text>
          )}
          <WrapRow>
            {BUTTONS.map(({ action, ...buttonProps }) => (
              <Button
                key={action}
                {...buttonProps}
                label={t(`dataExport.actions.${action}`)}
                disabled={isPending || needsConnection || error !== null}
                isBusy={isPending && variables.action === action}
                style={styles.button}
                onPress={() => startExport({ format, period, action })}
              />
            ))}
          </WrapRow>
        </>
      }
    >
      <PeriodPicker
        selection={selection}
        period={period}
        error={error}
        onChange={(nextSelection) => updateChoices({ selection: nextSelection })}
      />
      <ListSection role="radiogroup" title={t('dataExport.format')} footer={t(`dataExport.formats.${format}.privacy`)}>
        {EXPORT_FORMATS.map((option) => (
          <RadioRow
            key={option}
            testID={`export-${option}`}
            icon={FORMAT_ICONS[option]}
            title={option.toUpperCase()}
            subtitle={t(`dataExport.formats.${option}.description`)}
            isSelected={option === format}
            onSelect={() => updateChoices({ format: option })}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  if (useTier().hasExport) return <ExportForm />;
  return (
    <Screen>
      <ProPrompt title={t('dataExport.title')} message={t('billing.features.exports')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 130 } });
