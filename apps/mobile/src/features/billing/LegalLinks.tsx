import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Text, WrapRow } from '../../ui';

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
        <Dialog title={t(`billing.legal.${openName}.title`)} onClose={closeDocument}>
          {Object.values(sectionsByDocument[openName]).map(({ title, message }) => (
            <Fragment key={title}>
              <Text role="heading" variant="label">
                {title}
              </Text>
              <Text variant="footnote" color="secondaryText">
                {message}
              </Text>
            </Fragment>
          ))}
          <Button variant="secondary" label={t('common.done')} onPress={closeDocument} />
        </Dialog>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
