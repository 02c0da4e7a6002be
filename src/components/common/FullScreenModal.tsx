import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { useModalVisibility } from '../../hooks/useModalVisibility';

export function FullScreenModal({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const isVisible = useModalVisibility(true, onClose);
  const padding = { paddingTop: top + spacing.md, paddingBottom: Math.max(bottom, spacing.xl) };
  return (
    <Modal
      visible={isVisible}
      animationType="fade"
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={[styles.content, padding]}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, backgroundColor: colors.background },
});
