import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const searchFieldStyles = StyleSheet.create({
  pill: {
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
