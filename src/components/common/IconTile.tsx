import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../../constants/theme';
import { Icon } from './Icon';

export function IconTile({
  icon,
  tone = 'accent',
  size = 38,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
