import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { Fade } from '../common/Fade';

const FADE_HEIGHT = 56;

interface Props {
  isPhotoShown: boolean;
  /** The logo or the back button. */
  children: ReactNode;
}

/** The top of a signed-out screen. Its photo takes the height that the form leaves. */
export function AuthHero({ isPhotoShown, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.header, { marginTop: top + spacing.md }]}>{children}</View>
      {isPhotoShown && (
        <View style={styles.frame}>
          <Image source={require('../../assets/sign-in.jpg')} resizeMode="cover" style={styles.photo} />
          <Fade edge="top" height={FADE_HEIGHT} />
          <Fade edge="bottom" height={FADE_HEIGHT} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  frame: {
    flexGrow: 1,
    minHeight: 170,
    // A taller frame would crop the sides of the car.
    maxHeight: 360,
    // Extends to the screen's edges, and its fades reach under the adjacent rows.
    margin: -spacing.xxl,
    overflow: 'hidden',
  },
  photo: { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%' },
});
