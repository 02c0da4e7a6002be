import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

const CARD_GAP = spacing.md;
const SCROLL_EVENT_INTERVAL_MS = 100;

interface Props<Item> {
  items: Item[];
  cardWidth: number;
  renderCard: (item: Item) => ReactElement;
  onIndexChange?: (index: number) => void;
}

/** A list that snaps to each card. It extends to the screen's edges from inside the screen margin. */
export function Carousel<Item extends { id: string }>({
  items,
  cardWidth,
  renderCard,
  onIndexChange,
}: Props<Item>) {
  const interval = cardWidth + CARD_GAP;
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({ item }) => <View style={[styles.cell, { width: cardWidth }]}>{renderCard(item)}</View>}
      initialNumToRender={3}
      windowSize={5}
      snapToInterval={interval}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={event => onIndexChange?.(Math.round(event.nativeEvent.contentOffset.x / interval))}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.xl },
  content: { paddingLeft: spacing.xl, paddingRight: spacing.xl - CARD_GAP },
  cell: { flexGrow: 1, marginRight: CARD_GAP },
});
