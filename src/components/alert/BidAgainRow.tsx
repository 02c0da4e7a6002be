import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLiveLot, useLotPhase } from '../../hooks/useLiveLot';
import { alertsApi } from '../../services/api/alertsApi';
import type { AlertResponse, VehicleCard } from '../../services/api/schema';
import { vehiclesApi } from '../../services/api/vehiclesApi';
import { BidAgainButton } from '../bidding/BidAgainButton';
import { BidStatusBadge } from '../common/BidStatusBadge';
import { LotCountdownBadge } from '../common/CountdownBadge';
import { Row } from '../common/layout';

interface Props {
  alert: AlertResponse;
  style?: StyleProp<ViewStyle>;
}

/** The lot's time left, with "Bid again" while the company is outbid and its status otherwise. */
export function BidAgainRow({ alert, style }: Props) {
  const vehicle = vehiclesApi.useGetVehicleQuery(alert.targetId).currentData;
  return vehicle ? <LoadedRow alert={alert} vehicle={vehicle} style={style} /> : null;
}

function LoadedRow({ alert, vehicle, style }: Props & { vehicle: VehicleCard }) {
  const lot = useLiveLot(vehicle);
  const [markAlertRead] = alertsApi.useMarkAlertReadMutation();
  const isBiddable = useLotPhase(lot) === 'live' && lot.bidStatus === 'outbid';
  return (
    <Row wrap style={style}>
      <LotCountdownBadge lot={lot} />
      {isBiddable ? (
        <View style={styles.button}>
          <BidAgainButton
            vehicle={vehicle}
            onPress={alert.read ? undefined : () => markAlertRead(alert.id)}
          />
        </View>
      ) : (
        <BidStatusBadge status={lot.bidStatus} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
