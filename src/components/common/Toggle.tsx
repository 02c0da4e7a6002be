import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, isOn, onChange, disabled }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {isOn && <Icon icon={Check} size={14} strokeWidth={2.6} color="accent" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlBackground },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textTertiary,
  },
  thumbOn: { backgroundColor: colors.textOnFill },
});
