import { StyleSheet } from 'react-native';
import type { ComponentProps } from 'react';
import { colors, radii, spacing } from '../../constants/theme';
import { Column } from './layout';

interface Props extends ComponentProps<typeof Column> {
  /** For content that runs to the edges, such as rows with dividers. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: Props) {
  return <Column style={[cardStyles.surface, !isFlush && cardStyles.textPadding, style]} {...props} />;
}

export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  textPadding: { padding: 14 },
  photoPadding: { padding: spacing.md },
});
