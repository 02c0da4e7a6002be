import Gavel from 'lucide-react-native/icons/gavel';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActiveBidList } from '../components/bidding/ActiveBidList';
import { Button } from '../components/common/Button';
import { EmptyListView } from '../components/common/EmptyListView';
import { ErrorView } from '../components/common/ErrorView';
import { PhotoRowsSkeleton } from '../components/common/PhotoRowsSkeleton';
import { Screen, ScreenContent } from '../components/common/Screen';
import { useRefreshControl } from '../components/common/useRefreshControl';
import { AuctionSections } from '../components/home/AuctionSections';
import { Greeting } from '../components/home/Greeting';
import { HomeHeader } from '../components/home/HomeHeader';
import { HomeSection } from '../components/home/HomeSection';
import { RecommendationCarousel } from '../components/home/RecommendationCarousel';
import { RecommendationSkeleton } from '../components/home/RecommendationSkeleton';
import { sizes } from '../constants/theme';
import { useAuctionSummary } from '../hooks/useAuctionSummary';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import type { TabScreenProps } from '../navigation/types';
import { api } from '../services/api/api';
import { auctionsApi } from '../services/api/auctionsApi';
import { recommendationsApi } from '../services/api/recommendationsApi';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';
import { countAuctions } from '../utils/auctions';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const recommendations = recommendationsApi.useListRecommendationsQuery();
  const highlights = auctionsApi.useGetAuctionHighlightsQuery();
  const summary = useAuctionSummary();

  const refetch = () => Promise.all([recommendations.refetch(), highlights.refetch(), summary.refetch()]);
  useRefetchOnFocus(refetch);

  function refetchWithAlertsAndBids(): Promise<unknown> {
    dispatch(api.util.invalidateTags(['Alerts', 'Bids']));
    return refetch();
  }
  const refreshControl = useRefreshControl(refetchWithAlertsAndBids);

  if (!user) {
    return null;
  }
  const preferences = [...user.preferredMakes, ...user.preferredCountries];

  function renderSections(): ReactElement {
    if ([recommendations, highlights].every(query => query.isError && !query.data)) {
      return <ErrorView error={highlights.error} onRetry={refetchWithAlertsAndBids} />;
    }
    if (recommendations.data?.items.length === 0) {
      return (
        <EmptyListView icon={Gavel} title={t('home.emptyTitle')} message={t('home.emptyText')}>
          <Button label={t('home.choosePreferences')} onPress={() => navigation.navigate('Profile')} />
        </EmptyListView>
      );
    }
    return (
      <>
        <HomeSection
          title={t('home.recommended')}
          query={recommendations}
          skeleton={<RecommendationSkeleton />}
        >
          {({ items }) => (
            <RecommendationCarousel
              // Changed preferences start again at the best match.
              key={preferences.join()}
              recommendations={items}
              hasPreferences={preferences.length > 0}
            />
          )}
        </HomeSection>
        <HomeSection
          title={t('home.closingSoonest')}
          query={highlights}
          skeleton={<PhotoRowsSkeleton photoSize={sizes.auctionPhoto} rowCount={2} />}
        >
          {data => <AuctionSections {...data} />}
        </HomeSection>
      </>
    );
  }

  return (
    <Screen>
      <HomeHeader userName={user.name} />
      <ScreenContent testID="home-content" refreshControl={refreshControl}>
        <View>
          <Greeting
            userName={user.name}
            liveAuctionCount={summary.data && countAuctions(summary.data, 'live')}
          />
          <ActiveBidList />
        </View>
        {renderSections()}
      </ScreenContent>
    </Screen>
  );
}
