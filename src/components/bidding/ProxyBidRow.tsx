import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { LotState } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { LabelledAmount } from './LabelledAmount';

interface Props {
  lot: LotState;
  disabled: boolean;
  onPress: () => void;
}

/** Offers a leading company to set or change its maximum. */
export function ProxyBidRow({ lot, disabled, onPress }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const { proxyBidEur } = lot;
  const color = disabled ? 'textTertiary' : 'accent';
  // An automatic answer is one increment above a rival's bid, which is at least the minimum.
  const isExhausted = proxyBidEur !== null && proxyBidEur < lot.minimumBidEur + lot.incrementEur;
  return (
    <Touchable testID="edit-maximum" disabled={disabled} onPress={onPress}>
      <Row style={styles.row}>
        <Icon icon={Zap} size={16} color={color} isFilled={proxyBidEur !== null} />
        {(proxyBidEur !== null || !isNarrow) && (
          <Column fill>
            {proxyBidEur === null ? (
              <AppText variant="caption" color="textSecondary">
                {t('bidding.bar.maximumHint')}
              </AppText>
            ) : (
              <LabelledAmount label={t('bidding.proxyBid.title')} amountEur={proxyBidEur} />
            )}
            {isExhausted && (
              <AppText variant="captionSmall" color="warning">
                {t('bidding.bar.maximumExhausted')}
              </AppText>
            )}
          </Column>
        )}
        <AppText variant="label" color={color}>
          {t(proxyBidEur === null ? 'bidding.bar.setMaximum' : 'bidding.bar.changeMaximum')}
        </AppText>
        <Icon icon={ChevronRight} size={16} color={color} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
