import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from './types';

export const nativeScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  onChange(handler) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', handler);
    return () => subscription.remove();
  },
};
