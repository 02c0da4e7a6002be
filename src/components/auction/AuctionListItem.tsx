import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../constants/theme';
import type { AuctionCard } from '../../services/api/schema';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { cardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';
import { AuctionCaption } from './AuctionCaption';
import { AuctionCountdown } from './AuctionCountdown';
import { AuctionStatusBadge } from './AuctionStatusBadge';

export const AuctionListItem = memo(function AuctionListItemView({ auction }: { auction: AuctionCard }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      testID="auction-list-item"
      onPress={() => navigation.navigate('AuctionDetail', { auctionId: auction.id })}
      style={[cardStyles.surface, cardStyles.photoPadding]}
    >
      <Row gap="lg">
        <Photo url={auction.photoUrl} style={styles.photo} />
        <Column fill gap="sm">
          <AuctionCaption auction={auction} />
          <Row gap="xxs">
            <Row fill wrap gap="sm">
              {auction.status === 'closed' && <AuctionStatusBadge status="closed" />}
              <AuctionCountdown auction={auction} />
              <BidStatusBadge status={auction.bidStatus} />
            </Row>
            <Icon icon={ChevronRight} color="textTertiary" />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({ photo: { ...sizes.auctionPhoto, borderRadius: radii.thumbnail } });
