import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import type { VatRegime } from '../../services/api/schema';
import { bidStepChanged } from '../../store/bidFlowSlice';
import { submitConfirmedBid } from '../../store/bidThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/layout';
import { Notice } from '../common/Notice';
import { ConfirmationSlider } from './ConfirmationSlider';

interface Props {
  amountEur: number;
  vatRegime: VatRegime;
  isSubmitting: boolean;
}

export function BidConfirmation({ amountEur, vatRegime, isSubmitting }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const amount = useFormatters().formatEur(amountEur);
  const submitBid = () => {
    dispatch(submitConfirmedBid());
  };
  return (
    <>
      <Column gap="xs">
        <AppText variant="overline" color="textTertiary" align="center">
          {t('bidding.yourBid')}
        </AppText>
        <AppText variant="numberDisplay" align="center">
          {amount}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t(`common.vatRegime.${vatRegime}`)}
        </AppText>
      </Column>
      <Notice
        tone="warning"
        icon={Scale}
        title={t('bidding.bindingTitle')}
        message={t('bidding.bindingText', { company: user?.companyName })}
      />
      {isScreenReaderEnabled || isSubmitting ? (
        <Button label={t('bidding.confirm', { amount })} isLoading={isSubmitting} onPress={submitBid} />
      ) : (
        <ConfirmationSlider label={t('bidding.slide', { amount })} onConfirm={submitBid} />
      )}
      <Button
        variant="plain"
        size="small"
        label={t('bidding.changeAmount')}
        disabled={isSubmitting}
        onPress={() => dispatch(bidStepChanged({ name: 'amount', amountEur }))}
      />
    </>
  );
}
