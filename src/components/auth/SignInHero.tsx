import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import logo from '../../assets/logo.json';
import { spacing } from '../../constants/theme';
import { Fade } from '../common/Fade';

const FADE_HEIGHT = 56;

/** The logo, above a photo that takes the height that the form leaves. */
export function SignInHero() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: top + spacing.lg }]}>
      <View role="img" aria-label="Lotlane">
        <SvgXml xml={logo.xml} width={135} height={38} />
      </View>
      <View style={styles.frame}>
        <Image source={require('../../assets/sign-in.jpg')} resizeMode="cover" style={styles.photo} />
        <Fade edge="top" height={FADE_HEIGHT} />
        <Fade edge="bottom" height={FADE_HEIGHT} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginBottom: -spacing.xl },
  frame: { flexGrow: 1, minHeight: 170, marginHorizontal: -spacing.xxl, overflow: 'hidden' },
  photo: { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%' },
});
