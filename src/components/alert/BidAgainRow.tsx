import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLiveLot, useLotPhase } from '../../hooks/useLiveLot';
import type { VehicleCard } from '../../services/api/schema';
import { BidAgainButton } from '../bidding/BidAgainButton';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Row } from '../common/layout';

/** The lot's time left, with "Bid again" while the company is outbid and its status otherwise. */
export function BidAgainRow({ vehicle, style }: { vehicle: VehicleCard; style?: StyleProp<ViewStyle> }) {
  const lot = useLiveLot(vehicle);
  const isBiddable = useLotPhase(lot) === 'live' && lot.bidStatus === 'outbid';
  return (
    <Row wrap style={style}>
      <LotCountdownBadge lot={lot} />
      {isBiddable ? (
        <View style={styles.button}>
          <BidAgainButton vehicle={vehicle} />
        </View>
      ) : (
        <BidStatusBadge status={lot.bidStatus} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
