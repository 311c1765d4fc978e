import { createContext, use, useCallback, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { ListSection } from './List';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';

/** A modal sheet within thumb reach. It is visible while it is mounted. */
export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.sm }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.surface, marginBottom: insets.bottom + spacing.sm }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Aligns the text of list rows with the title of their dialog. */
export function DialogList(props: ComponentProps<typeof ListSection>): ReactNode {
  return (
    <View style={styles.list}>
      <ListSection {...props} />
    </View>
  );
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation>(() => {
  throw new Error('useConfirmation was called outside ConfirmationProvider');
});

/** Returns `requestConfirmation`, which resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  return use(ConfirmationContext);
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<(Confirmation & { resolve: (isConfirmed: boolean) => void }) | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setRequest({ ...confirmation, resolve })),
    [],
  );

  function resolveRequest({ isConfirmed }: { isConfirmed: boolean }): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog title={request.title} onClose={() => resolveRequest({ isConfirmed: false })}>
          <Text color="secondaryText">{request.message}</Text>
          <Button
            testID="dialog-confirm"
            variant={request.isDestructive ? 'destructive' : 'primary'}
            label={request.confirmLabel}
            onPress={() => resolveRequest({ isConfirmed: true })}
          />
          <Button
            testID="dialog-cancel"
            variant="plain"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => resolveRequest({ isConfirmed: false })}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', paddingHorizontal: spacing.sm },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 480, borderRadius: radius.card },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  list: { marginHorizontal: -spacing.lg },
});
