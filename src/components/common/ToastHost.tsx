import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useMessagePosition } from '../../hooks/useMessagePosition';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastDismissed } from '../../store/toastSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './layout';

const TOAST_DURATION_MS = 3000;

export function ToastHost() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const position = useMessagePosition();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join(' '));
    const timerId = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <Row gap="lg" role="status" style={[styles.toast, position, { backgroundColor: colors[toast.tone] }]}>
      <Icon icon={toast.tone === 'success' ? CircleCheck : CircleAlert} size={24} color="textOnFill" />
      <Column fill>
        <AppText variant="bodyStrong" color="textOnFill">
          {toast.title}
        </AppText>
        {toast.message && (
          <AppText variant="caption" color="textOnFill">
            {toast.message}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    padding: 14,
    borderRadius: radii.button,
    pointerEvents: 'none',
  },
});
