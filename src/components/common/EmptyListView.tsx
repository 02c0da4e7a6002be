import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './layout';
import { SkeletonBlock } from './Skeleton';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyListView({ icon, tone = 'accent', title, message, children }: Props) {
  const isShortWindow = useIsShortWindow();
  return (
    <Column gap="md" style={[styles.container, isShortWindow && styles.shortContainer]}>
      <View aria-hidden style={styles.picture}>
        {isShortWindow ? (
          <IconTile icon={icon} tone={tone} size={48} />
        ) : (
          <Illustration icon={icon} tone={tone} />
        )}
      </View>
      <AppText variant={isShortWindow ? 'titleMedium' : 'titleLarge'} role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <Column gap="md" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

function Illustration({ icon, tone }: { icon: LucideIcon; tone: Tone }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.illustration}>
      <View style={[cardStyles.surface, styles.rearCard]} />
      <Row gap="lg" style={[cardStyles.surface, cardStyles.photoPadding]}>
        <View style={styles.photo}>
          <Icon icon={CarFront} size={28} color="outline" />
        </View>
        <Column gap="md" fill>
          <SkeletonBlock width="85%" height={9} />
          <SkeletonBlock width="60%" height={9} />
          <SkeletonBlock width="40%" height={9} />
        </Column>
      </Row>
      <View style={[styles.emblem, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={22} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  shortContainer: { padding: spacing.md },
  picture: { alignItems: 'center' },
  illustration: { width: 236, marginVertical: spacing.xxl },
  rearCard: {
    position: 'absolute',
    top: -14,
    left: 20,
    right: 20,
    height: 60,
    backgroundColor: colors.surfaceSunken,
  },
  photo: {
    width: 84,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
  emblem: {
    position: 'absolute',
    top: -22,
    right: -20,
    padding: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
  },
  actions: { marginTop: spacing.lg },
});
