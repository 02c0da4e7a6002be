import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { AuctionCard } from '../../services/api/schema';
import { AuctionCaption } from '../auction/AuctionCaption';
import { AuctionCountdown } from '../auction/AuctionCountdown';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { cardStyles } from '../common/Card';
import { Row } from '../common/layout';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';

export function AuctionCarouselCard({ auction }: { auction: AuctionCard }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('AuctionDetail', { auctionId: auction.id })}
      style={[cardStyles.surface, styles.card]}
    >
      <Photo url={auction.photoUrl} style={styles.photo} />
      <View style={styles.caption}>
        <AuctionCaption auction={auction} />
      </View>
      <Row wrap spread gap="xs" style={styles.badges}>
        <AuctionCountdown auction={auction} defaultTone="overlay" />
        <BidStatusBadge status={auction.bidStatus} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 3 / 2 },
  caption: { padding: spacing.lg },
  badges: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
});
