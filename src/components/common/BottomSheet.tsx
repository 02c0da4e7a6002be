import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useModalVisibility } from '../../hooks/useModalVisibility';
import { CompactOutbidBanner } from '../alert/CompactOutbidBanner';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';

interface Props {
  isOpen: boolean;
  title?: string;
  /** Shown between the title and the close button. */
  accessory?: ReactNode;
  /** Without it, the user cannot dismiss the sheet. */
  onClose?: () => void;
  /** iOS presents one modal at a time: open a following sheet from here. */
  onHidden?: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The only user of react-native-modal, which needs replacing before React Native 0.89. */
export function BottomSheet({ isOpen, title, accessory, onClose, onHidden, footer, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isVisible = useModalVisibility(isOpen, onClose);
  const isKeyboardVisible = useIsKeyboardVisible();
  // The keyboard covers the home indicator.
  const paddingBottom = isKeyboardVisible ? spacing.md : Math.max(insets.bottom, spacing.xl);
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={() => onClose?.()}
      onModalHide={() => onHidden?.()}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={280}
      animationOutTiming={200}
      deviceWidth={width}
      deviceHeight={height}
      // The default backdrop is an unlabelled control. A screen reader uses the close button.
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose?.()} style={styles.backdrop} />
      }
      backdropOpacity={1}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        {isVisible && !isKeyboardVisible && <CompactOutbidBanner />}
        <GestureHandlerRootView style={[styles.sheet, { paddingBottom }]}>
          <View style={styles.handle} />
          {title && (
            <Row gap="xs" style={styles.header}>
              <AppText variant="titleLarge" role="heading" style={styles.title}>
                {title}
              </AppText>
              {accessory}
              {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
            </Row>
          )}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="xs" style={styles.footer}>
              {footer}
            </Column>
          )}
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: { minHeight: 48, paddingLeft: spacing.xl, paddingRight: spacing.md },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
