import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuctionCountdown } from '../components/auction/AuctionCountdown';
import { AuctionDetailSkeleton } from '../components/auction/AuctionDetailSkeleton';
import { AuctionLotList } from '../components/auction/AuctionLotList';
import { AuctionStatusBadge } from '../components/auction/AuctionStatusBadge';
import { BrowseAuctionsButton } from '../components/auction/BrowseAuctionsButton';
import { EmptyListView } from '../components/common/EmptyListView';
import { ErrorView } from '../components/common/ErrorView';
import { StackHeader } from '../components/common/headers';
import { Row } from '../components/common/layout';
import { Screen, ScreenContent } from '../components/common/Screen';
import { useRefreshAuctionsAt } from '../hooks/useRefreshAuctionsAt';
import type { RootScreenProps } from '../navigation/types';
import { auctionsApi } from '../services/api/auctionsApi';
import { getApiError } from '../services/api/errors';
import { getNextChangeAt } from '../utils/auctions';

export function AuctionDetailScreen({ route }: RootScreenProps<'AuctionDetail'>) {
  const { t } = useTranslation();
  const { auctionId } = route.params;
  const { currentData: auction, error, isFetching, refetch } = auctionsApi.useGetAuctionQuery(auctionId);
  useRefreshAuctionsAt(auction && getNextChangeAt(auction));

  function renderContent(): ReactElement {
    if (auction) {
      return <AuctionLotList key={auction.id} auction={auction} onRefresh={refetch} />;
    }
    if (!error || isFetching) {
      return <AuctionDetailSkeleton />;
    }
    return (
      <ScreenContent>
        {getApiError(error).code === 'not_found' ? (
          <EmptyListView
            icon={Gavel}
            title={t('auctions.notFoundTitle')}
            message={t('auctions.notFoundText')}
          >
            <BrowseAuctionsButton />
          </EmptyListView>
        ) : (
          <ErrorView error={error} onRetry={refetch} />
        )}
      </ScreenContent>
    );
  }

  return (
    <Screen>
      <StackHeader>
        {auction && (
          <Row gap="sm">
            <AuctionStatusBadge status={auction.status} />
            <AuctionCountdown auction={auction} />
          </Row>
        )}
      </StackHeader>
      {renderContent()}
    </Screen>
  );
}
