import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, radii, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  isNumeric?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isNumeric }: BadgeProps) {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} strokeWidth={2.4} color={foreground} />}
      <AppText variant={isNumeric ? 'numberCaptionStrong' : 'captionStrong'} color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 26, maxWidth: '100%', paddingHorizontal: 9, borderRadius: radii.pill },
});
