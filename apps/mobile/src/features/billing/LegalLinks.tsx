import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { Button, Card, Text, WrapRow } from '../../ui';
import { ClosableScreen } from './ClosableScreen';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

/** Opens the terms of use and the privacy policy. Their text is bundled, so it is readable offline. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<(typeof DOCUMENT_NAMES)[number] | null>(null);
  const closeDocument = (): void => setOpenName(null);
  const sectionsByDocument = {
    terms: t('billing.legal.terms.sections', { returnObjects: true }),
    privacy: {
      ...t('settings.privacy', { returnObjects: true }),
      ...t('billing.legal.privacy.sections', { returnObjects: true }),
    },
  };
  return (
    <WrapRow style={styles.row}>
      {DOCUMENT_NAMES.map((name) => (
        <Button key={name} variant="plain" label={t(`billing.legal.${name}.title`)} onPress={() => setOpenName(name)} />
      ))}
      {openName && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t(`billing.legal.${openName}.title`)}
          onRequestClose={closeDocument}
        >
          <ClosableScreen title={t(`billing.legal.${openName}.title`)} testID="legal-document" onClose={closeDocument}>
            {Object.values(sectionsByDocument[openName]).map(({ title, message }) => (
              <Card key={title} title={title}>
                <Text color="secondaryText">{message}</Text>
              </Card>
            ))}
          </ClosableScreen>
        </Modal>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
