import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useBottomInset } from '../../navigation/useBottomInset';
import { ScreenOffsetContext } from '../connection/OfflineLayout';
import { Column } from './layout';

interface Props {
  /** Lets a photo run under the status bar. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

export function Screen({ isEdgeToEdge, children }: Props) {
  const { top } = useSafeAreaInsets();
  const screenOffset = useContext(ScreenOffsetContext);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={screenOffset} style={styles.screen}>
      {!isEdgeToEdge && <View style={{ height: top + spacing.md }} />}
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the screen margin, which ends above the tab bar or the home indicator. */
export function ScreenContent({ contentContainerStyle, ...props }: ScrollViewProps) {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

/** The fixed panel that holds a stack screen's main action. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column gap="md" style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.xl) }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.footer,
    borderTopRightRadius: radii.footer,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
