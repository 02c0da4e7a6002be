import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import uniqBy from 'lodash-es/uniqBy';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useHeldDuringTouch } from '../../hooks/useHeldDuringTouch';
import { useBottomInset } from '../../navigation/useBottomInset';
import type { Page } from '../../services/api/api';
import { ErrorView } from './ErrorView';
import { TextLink } from './TextLink';
import { useRefreshControl } from './useRefreshControl';

/** The result of an RTK Query infinite-query hook. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: { refetchCachedPages?: boolean }) => unknown;
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  skeleton: ReactElement;
  emptyView: ReactElement;
  /** Shown after the last page. */
  endView?: ReactElement;
  /** Hides loaded items without a refetch. Keep its identity stable. */
  filterItem?: (item: Item) => boolean;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A list with paging, pull to refresh, and loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  emptyView,
  endView,
  filterItem,
  listRef,
  ...props
}: Props<Item>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl(() => query.refetch({ refetchCachedPages: false }));
  const { error, isFetching, hasNextPage } = query;
  const [currentData, touchHandlers] = useHeldDuringTouch(query.currentData);

  // A lot whose price changed between two pages can be in both.
  const items = useMemo(() => {
    const loadedItems = uniqBy(
      currentData?.pages.flatMap(page => page.items),
      'id',
    );
    return filterItem ? loadedItems.filter(filterItem) : loadedItems;
  }, [currentData, filterItem]);

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) {
      query.fetchNextPage();
    }
  }

  function renderPlaceholder(): ReactElement {
    if (currentData) {
      return emptyView;
    }
    return error && !isFetching ? <ErrorView error={error} onRetry={query.refetch} /> : skeleton;
  }

  function renderFooter(): ReactElement | undefined {
    if (!hasNextPage) {
      return endView;
    }
    return error && !isFetching ? (
      <TextLink label={t('common.retry')} onPress={loadNextPage} />
    ) : (
      <ActivityIndicator
        color={colors.textSecondary}
        aria-label={t('common.loading')}
        style={styles.spinner}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={items.length > 0 ? renderFooter() : undefined}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...touchHandlers}
      {...props}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  // Grows, so that the empty and error views are centred.
  content: { flexGrow: 1, paddingHorizontal: spacing.xl },
  separator: { height: spacing.md },
  spinner: { padding: spacing.xl },
});
