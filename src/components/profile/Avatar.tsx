import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { AppText } from '../common/AppText';

/** Returns the initials of the first and the last word of `name`. */
function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name.split(/\s+/).map(word => Array.from(word)[0]);
  return (firstInitial + (otherInitials.pop() ?? '')).toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="bodyStrong" color="accent">
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
});
