import clamp from 'lodash-es/clamp';
import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

interface Props {
  urls: string[];
  index: number;
  height: number;
  isSwipeEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPhoto: (url: string, index: number) => ReactElement;
  listRef?: Ref<FlatList<string>>;
}

/** Window-wide pages. It mounts only the neighbours of the visible photo, which saves mobile data. */
export function PhotoPager({
  urls,
  index,
  height,
  isSwipeEnabled = true,
  onIndexChange,
  renderPhoto,
  listRef,
}: Props) {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      // The offsets of all pages change with the width, so the list starts again at `index`.
      key={width}
      ref={listRef}
      testID="photo-pager"
      data={urls}
      horizontal
      pagingEnabled
      scrollEnabled={isSwipeEnabled}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={index}
      initialNumToRender={1}
      windowSize={3}
      keyExtractor={url => url}
      getItemLayout={(_, itemIndex) => ({ index: itemIndex, length: width, offset: width * itemIndex })}
      onScroll={({ nativeEvent }) =>
        onIndexChange(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, urls.length - 1))
      }
      renderItem={page => (
        <View style={[styles.page, { width, height }]}>{renderPhoto(page.item, page.index)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({ page: { overflow: 'hidden' } });
