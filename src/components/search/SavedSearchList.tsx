import range from 'lodash-es/range';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { savedSearchesApi } from '../../services/api/savedSearchesApi';
import type { SavedSearchResponse } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EmptyListView } from '../common/EmptyListView';
import { Column, Row } from '../common/layout';
import { PagedList } from '../common/PagedList';
import { SearchVehiclesButton } from '../common/SearchVehiclesButton';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { SavedSearchListItem } from './SavedSearchListItem';
import { SavedSearchMenu } from './SavedSearchMenu';

const SKELETON_ROW_COUNT = 3;

export function SavedSearchList() {
  const { t } = useTranslation();
  const query = savedSearchesApi.useListSavedSearchesInfiniteQuery();
  const [menuSearch, setMenuSearch] = useState<SavedSearchResponse>();
  const firstPage = query.currentData?.pages[0];
  useRefetchOnFocus(query.refetch);

  return (
    <Column fill>
      <PagedList
        query={query}
        renderItem={({ item }) => <SavedSearchListItem search={item} onOpenMenu={setMenuSearch} />}
        skeleton={<SavedSearchSkeleton />}
        emptyView={
          <EmptyListView
            icon={Bookmark}
            title={t('savedSearches.emptyTitle')}
            message={t('savedSearches.emptyText')}
          >
            <SearchVehiclesButton />
          </EmptyListView>
        }
        endView={
          <AppText variant="caption" color="textTertiary" align="center" style={styles.footer}>
            {t('savedSearches.footer', {
              savedCount: firstPage?.items.length,
              maxCount: firstPage?.maxCount,
            })}
          </AppText>
        }
      />
      {menuSearch && (
        <SavedSearchMenu
          search={menuSearch}
          isDeleted={!firstPage?.items.some(({ id }) => id === menuSearch.id)}
          onHidden={() => setMenuSearch(undefined)}
        />
      )}
    </Column>
  );
}

function SavedSearchSkeleton() {
  return (
    <Skeleton>
      {range(SKELETON_ROW_COUNT).map(index => (
        <Card key={index} gap="lg">
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock width="75%" height={12} />
          <Row spread>
            <SkeletonBlock width={110} height={30} />
            <SkeletonBlock width={110} height={14} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.xl } });
