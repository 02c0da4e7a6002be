import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useBidBlocker } from '../../hooks/useBidBlocker';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { LotState, VehicleCard } from '../../services/api/schema';
import { bidStepChanged, type AmountStep } from '../../store/bidFlowSlice';
import { useAppDispatch } from '../../store/hooks';
import { checkBidAmount, clampBidAmount, getPresetAmounts, isOwnLead } from '../../utils/bidAmounts';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Column, Divider, Row } from '../common/layout';
import { SegmentedControl } from '../common/SegmentedControl';
import { DeliveredCostPanel } from '../transport/DeliveredCostPanel';
import { VehicleSummary } from '../vehicle/VehicleSummary';
import { AmountPresets } from './AmountPresets';
import { AmountStepper } from './AmountStepper';
import { BlockedButton } from './BlockedButton';
import { LabelledAmount } from './LabelledAmount';
import { LargeJumpNotice } from './LargeJumpNotice';

const KINDS = ['bid', 'proxyBid'] as const;

interface Props {
  lot: LotState;
  step: AmountStep;
}

function useAmountDraft({ lot, step }: Props) {
  const dispatch = useAppDispatch();
  const { formatEur } = useFormatters();
  const presetsEur = getPresetAmounts(step.kind, lot);
  const currentMaximumEur = step.kind === 'proxyBid' ? lot.proxyBidEur : null;
  const text = step.amountText ?? formatEur(clampBidAmount(currentMaximumEur ?? presetsEur[0] ?? 0, lot));
  const setText = (amountText: string) => dispatch(bidStepChanged({ ...step, amountText }));
  return { text, setText, presetsEur, ...checkBidAmount(text, lot) };
}

export function BidAmountForm({ vehicle, lot, step }: Props & { vehicle: VehicleCard }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { text, setText, presetsEur, amountEur, error } = useAmountDraft({ lot, step });
  const validAmountEur = error ? undefined : amountEur;
  const limits = { minimum: formatEur(lot.minimumBidEur), limit: formatEur(lot.bidLimitEur) };
  const errorMessage = error && t(`bidding.amountError.${error}`, limits);

  return (
    <>
      {/* On a small phone, the keyboard leaves room only for the amount and its error. */}
      {!isKeyboardVisible && (
        <>
          <VehicleSummary vehicle={vehicle} />
          {isOwnLead(lot) && step.kind === 'proxyBid' ? (
            <Divider />
          ) : (
            <SegmentedControl
              options={KINDS.map(kind => ({ value: kind, label: t(`bidding.${kind}.option`) }))}
              value={step.kind}
              onChange={kind => dispatch(bidStepChanged({ ...step, kind }))}
            />
          )}
        </>
      )}
      <Column gap="sm">
        <Row wrap gap="lg" style={styles.centered}>
          <LabelledAmount
            label={t(lot.bidCount > 0 ? 'common.currentBid' : 'common.startPrice')}
            amountEur={getPriceEur(lot)}
          />
          <LabelledAmount label={t('bidding.increment')} amountEur={lot.incrementEur} />
        </Row>
        <AmountStepper
          lot={lot}
          label={t(`bidding.${step.kind}.amount`)}
          text={text}
          onChangeText={setText}
          inputRef={inputRef}
        />
        {errorMessage && (
          <View style={styles.error}>
            <FieldError message={errorMessage} />
          </View>
        )}
      </Column>
      {validAmountEur !== undefined && <LargeJumpNotice lot={lot} amountEur={validAmountEur} />}
      <AmountPresets
        presetsEur={presetsEur}
        priceEur={getPriceEur(lot)}
        selectedEur={amountEur}
        onSelect={presetEur => setText(formatEur(presetEur))}
        onSelectCustom={() => inputRef.current?.focus()}
      />
      {step.kind === 'proxyBid' && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('bidding.proxyBid.explanation')}
        </AppText>
      )}
      <DeliveredCostPanel
        vehicle={vehicle}
        amountLabel={t(`bidding.${step.kind}.amountLabel`)}
        amountEur={validAmountEur ?? null}
      />
    </>
  );
}

export function BidAmountActions({ lot, step }: Props) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const dispatch = useAppDispatch();
  const blocker = useBidBlocker(lot);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { setText, amountEur, error } = useAmountDraft({ lot, step });
  const { proxyBidEur } = lot;

  function renderMainButton() {
    if (blocker) {
      return <BlockedButton blocker={blocker} />;
    }
    if (error || amountEur === undefined) {
      const minimum = formatEur(lot.minimumBidEur);
      const label = t('bidding.useMinimum', { amount: minimum });
      return <Button variant="secondary" label={label} onPress={() => setText(minimum)} />;
    }
    return (
      <Button
        testID="review-bid"
        label={t(`bidding.${step.kind}.review`, { amount: formatEur(amountEur) })}
        onPress={() => dispatch(bidStepChanged({ name: 'confirmation', kind: step.kind, amountEur }))}
      />
    );
  }

  return (
    <>
      {renderMainButton()}
      {step.kind === 'proxyBid' && proxyBidEur !== null && !isKeyboardVisible && (
        <Button
          testID="remove-maximum"
          variant="plain"
          size="small"
          label={t('bidding.proxyCancellation.start')}
          onPress={() =>
            dispatch(
              bidStepChanged({ name: 'confirmation', kind: 'proxyCancellation', amountEur: proxyBidEur }),
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center', rowGap: 0 },
  error: { alignSelf: 'center', maxWidth: '100%' },
});
