import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflineBanner } from './OfflineBanner';

/** The distance by which the banner moves the screens down. */
export const ScreenOffsetContext = createContext(0);

/**
 * Moves `children` down by the banner's height. The banner overlaps them only by the top inset, which
 * every screen already keeps free of controls.
 */
export function OfflineLayout({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [screenOffset, setScreenOffset] = useState(0);
  return (
    <>
      {!isOnline && (
        <View style={[styles.banner, { paddingTop: top, marginBottom: -top }]}>
          <OfflineBanner />
        </View>
      )}
      <View style={styles.screens} onLayout={event => setScreenOffset(event.nativeEvent.layout.y)}>
        <ScreenOffsetContext value={screenOffset}>{children}</ScreenOffsetContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { zIndex: 1, backgroundColor: colors.warningSurface },
  screens: { flex: 1 },
});
