import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';

const THUMBNAIL_WIDTH = 72;
const ITEM_WIDTH = THUMBNAIL_WIDTH + spacing.md;

interface Props {
  urls: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PhotoThumbnails({ urls, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<string>>(null);
  useEffect(() => {
    const offset = ITEM_WIDTH * Math.max(selectedIndex - 2, 0);
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [isMotionReduced, selectedIndex]);
  return (
    <FlatList
      ref={listRef}
      role="tablist"
      data={urls}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyExtractor={url => url}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: ITEM_WIDTH * index })}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: url, index }) => (
        <Touchable
          role="tab"
          aria-label={t('vehicle.gallery.show', { number: index + 1 })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
        >
          <Photo url={url} style={[styles.thumbnail, index === selectedIndex && styles.selected]} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center', paddingLeft: spacing.xl, paddingRight: spacing.md },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: 54,
    marginRight: spacing.md,
    borderRadius: radii.thumbnail,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent },
});
