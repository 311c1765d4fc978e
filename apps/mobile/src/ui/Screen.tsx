import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, spacing, useTheme } from './theme';

interface BodyProps {
  children: ReactNode;
  /** False for a screen that brings its own list or fills its height; it then gets no padding. */
  isScrollable?: boolean;
}

function Body({ children, isScrollable = true }: BodyProps): ReactNode {
  if (!isScrollable) return <View style={styles.fill}>{children}</View>;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

/** A screen of the stack. `footer` holds the main action, and stays above the keyboard. */
export function Screen({ footer, ...bodyProps }: BodyProps & { footer?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: headerHeight === 0 ? insets.top : 0,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.fill}>
        <Body {...bodyProps} />
        {footer && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.footer, { borderColor: colors.separator }]}
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen of the tab bar, with a large title. `action` sits beside the title. */
export function TabScreen({
  title,
  action,
  ...bodyProps
}: BodyProps & { title?: string; action?: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {action}
        </View>
      )}
      <Body {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  // With large text and the keyboard open, an unbounded footer would cover the focused field.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '70%', borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    minHeight: MIN_TOUCH_TARGET,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
