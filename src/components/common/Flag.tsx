import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import flags from '../../assets/flags.json';
import { colors } from '../../constants/theme';
import { getLabel } from '../../i18n/labels';

export function Flag({ country, width = 18 }: { country: string; width?: number }) {
  const xml = (flags as Record<string, string | undefined>)[country];
  return (
    <View
      role="img"
      aria-label={getLabel('country', country)}
      style={[styles.flag, { width, height: width / 1.5 }]}
    >
      {xml && <SvgXml xml={xml} width="100%" height="100%" />}
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { borderRadius: 2, overflow: 'hidden', backgroundColor: colors.controlBackground },
});
