import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from './theme';

const VISIBLE_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 80;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast was called outside ToastProvider');
});

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

/** Returns a function that tells the user if a local write fails. */
export function useReportWriteFailure(): (write: Promise<unknown>) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback((write) => void write.catch(() => showToast({ message: t('common.saveFailed') })), [showToast, t]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          role="status"
          testID="toast"
          style={[
            styles.toast,
            {
              bottom: insets.bottom + BOTTOM_OFFSET,
              backgroundColor: colors.fill,
              borderColor: colors.outline,
              pointerEvents: toast.action ? 'auto' : 'none',
            },
          ]}
        >
          <Text variant="footnote" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <Button variant="plain" label={toast.action.label} onPress={runAction} />}
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.control,
    boxShadow: '0 4px 16px #00000033',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
