import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radii, spacing, typography } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../i18n/labels';
import type { ApiError } from '../../services/api/errors';
import type { LotState, VatRegime } from '../../services/api/schema';
import { bidStepChanged } from '../../store/bidFlowSlice';
import { useAppDispatch } from '../../store/hooks';
import { parseAmount } from '../../utils/parseAmount';
import { getPriceEur } from '../../utils/vehicle';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/layout';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { ValueRow } from '../common/ValueRow';

const PRESET_INCREMENT_COUNTS = [0, 2, 4];

interface Props {
  lot: LotState;
  vatRegime: VatRegime;
  initialAmountEur?: number;
  rejectionCode?: ApiError['code'];
}

export function BidAmountForm({
  lot,
  vatRegime,
  initialAmountEur = lot.minimumBidEur,
  rejectionCode,
}: Props) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(formatEur(initialAmountEur));
  const setAmount = (value: number) => setText(formatEur(value));

  const { amountEur = 0, error: parseError } = parseAmount(text);
  const rangeError =
    amountEur < lot.minimumBidEur ? 'belowMinimum' : amountEur > lot.bidLimitEur && 'aboveLimit';
  const error = parseError ?? rangeError;
  const minimum = formatEur(lot.minimumBidEur);
  const presets = PRESET_INCREMENT_COUNTS.map(count => lot.minimumBidEur + count * lot.incrementEur);

  return (
    <>
      {rejectionCode && <Notice tone="danger" message={getErrorMessage({ code: rejectionCode })} />}
      <AppText variant="caption" color="textSecondary" align="center">
        {`${t(lot.bidCount > 0 ? 'common.currentBid' : 'common.startPrice')} ${formatEur(getPriceEur(lot))} · ${t('bidding.increment')} ${formatEur(lot.incrementEur)}`}
      </AppText>
      <Row gap="xl">
        <IconButton
          icon={Minus}
          label={t('bidding.decrease')}
          variant="filled"
          size={60}
          disabled={amountEur <= lot.minimumBidEur}
          onPress={() => setAmount(Math.max(lot.minimumBidEur, amountEur - lot.incrementEur))}
        />
        <TextInput
          ref={inputRef}
          aria-label={t('bidding.amount')}
          inputMode="decimal"
          selectTextOnFocus
          maxLength={14}
          value={text}
          onChangeText={setText}
          style={[styles.input, error && styles.invalid]}
        />
        <IconButton
          icon={Plus}
          label={t('bidding.increase')}
          variant="filled"
          size={60}
          onPress={() => setAmount(Math.max(lot.minimumBidEur, amountEur + lot.incrementEur))}
        />
      </Row>
      {error && (
        <FieldError
          message={t(`bidding.amountError.${error}`, { minimum, limit: formatEur(lot.bidLimitEur) })}
        />
      )}
      <Row gap="sm">
        {presets.map((presetEur, index) => (
          <Touchable
            key={index}
            onPress={() => setAmount(presetEur)}
            style={[styles.preset, presetEur === amountEur && styles.selectedPreset]}
          >
            <AppText variant="numberSmall">{formatEur(presetEur)}</AppText>
            <AppText variant="captionSmall" color="textTertiary">
              {index === 0 ? t('bidding.suggested') : `+${formatEur(presetEur - getPriceEur(lot))}`}
            </AppText>
          </Touchable>
        ))}
        <Touchable
          onPress={() => inputRef.current?.focus()}
          style={[styles.preset, !presets.includes(amountEur) && styles.selectedPreset]}
        >
          <AppText variant="bodyStrong">{t('bidding.custom')}</AppText>
          <AppText variant="captionSmall" color="textTertiary">
            {t('bidding.typeAmount')}
          </AppText>
        </Touchable>
      </Row>
      <Column style={styles.total}>
        <ValueRow
          isTotal
          label={`${t('bidding.yourBid')}, ${t(`common.vatRegime.${vatRegime}`)}`}
          value={error ? '–' : formatEur(amountEur)}
        />
      </Column>
      {error ? (
        <Button
          variant="secondary"
          label={t('bidding.useMinimum', { amount: minimum })}
          onPress={() => setText(minimum)}
        />
      ) : (
        <Button
          label={t('bidding.review', { amount: formatEur(amountEur) })}
          onPress={() => dispatch(bidStepChanged({ name: 'confirmation', amountEur }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.numberDisplay,
    flex: 1,
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
    color: colors.textPrimary,
    borderBottomWidth: 2,
    borderColor: colors.accent,
  },
  invalid: { borderColor: colors.danger },
  preset: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selectedPreset: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  total: { padding: spacing.lg, borderRadius: radii.button, backgroundColor: colors.surfaceRaised },
});
