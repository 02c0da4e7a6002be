import Gavel from 'lucide-react-native/icons/gavel';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { AppText } from '../components/common/AppText';
import { CountBadge } from '../components/common/CountBadge';
import { Fade } from '../components/common/Fade';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { colors, MAX_TAB_LABEL_FONT_SCALE, radii, sizes, spacing } from '../constants/theme';
import { useOutbidCount } from '../hooks/useOutbidCount';
import type { TabParamList } from './types';

const TAB_ICONS = { Home: House, Auctions: Gavel, Search, Favourites: Heart, Activity: ReceiptText };
const SEARCH_BUTTON_SIZE = 58;
const FADE_HEIGHT = sizes.tabBar + spacing.md;

interface Props {
  names: (keyof TabParamList)[];
  selectedIndex: number;
  onSelect: (name: keyof TabParamList) => void;
}

export function TabBar({ names, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const outbidCount = useOutbidCount();
  const bottom = Math.max(useSafeAreaInsets().bottom - spacing.md, spacing.lg);
  return (
    <>
      <View style={styles.backdrop}>
        <View style={styles.fade}>
          <Fade edge="bottom" height={FADE_HEIGHT} />
        </View>
        <View style={[styles.opaqueArea, { height: bottom + spacing.xl }]} />
      </View>
      <View role="tablist" testID="tab-bar" style={[styles.bar, { bottom }]}>
        {names.map((name, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'accent' : 'textSecondary';
          const label = t(`common.tabs.${name}`);
          const count = name === 'Activity' ? outbidCount : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-valuetext={count > 0 ? `${t('common.bidStatus.outbid')}: ${count}` : undefined}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              {name === 'Search' ? <SearchButton /> : <Icon icon={TAB_ICONS[name]} size={22} color={color} />}
              <AppText
                variant="captionSmall"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_TAB_LABEL_FONT_SCALE}
              >
                {label}
              </AppText>
              <CountBadge count={count} style={styles.badge} />
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

function SearchButton() {
  return (
    <View style={styles.searchButton}>
      <Svg viewBox="0 0 2 2" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="searchButton" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brandStart} />
            <Stop offset="1" stopColor={colors.brandEnd} />
          </LinearGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill="url(#searchButton)" />
      </Svg>
      <View>
        <Icon icon={Search} size={24} strokeWidth={2.4} color="textOnFill" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Hides the content that scrolls below the floating bar.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  fade: { height: FADE_HEIGHT },
  opaqueArea: { backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs, paddingBottom: 3 },
  badge: { top: spacing.xs, left: '56%' },
  indicator: { width: 16, height: 3, borderRadius: radii.pill },
  selectedIndicator: { backgroundColor: colors.accent },
  searchButton: {
    position: 'absolute',
    top: -22,
    width: SEARCH_BUTTON_SIZE,
    height: SEARCH_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
  },
});
