import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { LotState } from '../../services/api/schema';
import { checkBidAmount, clampBidAmount } from '../../utils/bidAmounts';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/layout';
import { useAmountStyle } from './useAmountStyle';

const BUTTON_SIZE = 60;
const MAX_TEXT_LENGTH = 14;

interface Props {
  lot: LotState;
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  inputRef: Ref<TextInput>;
}

export function AmountStepper({ lot, label, text, onChangeText, inputRef }: Props) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  // Formatting while the user types would move the cursor.
  const [isTyping, setIsTyping] = useState(false);
  const { amountEur: parsedAmountEur, error } = checkBidAmount(text, lot);
  const amountEur = parsedAmountEur ?? 0;
  const displayedText = isTyping || parsedAmountEur === undefined ? text : formatEur(parsedAmountEur);
  const amountStyle = useAmountStyle(displayedText, 2 * (BUTTON_SIZE + spacing.lg));
  const addAmount = (deltaEur: number) => onChangeText(formatEur(clampBidAmount(amountEur + deltaEur, lot)));

  function handleTyping(typedText: string): void {
    setIsTyping(true);
    onChangeText(typedText);
  }

  return (
    <Row gap="lg">
      <IconButton
        icon={Minus}
        label={t('bidding.decrease')}
        variant="filled"
        size={BUTTON_SIZE}
        disabled={amountEur <= lot.minimumBidEur}
        onPress={() => addAmount(-lot.incrementEur)}
      />
      <TextInput
        ref={inputRef}
        testID="bid-amount"
        aria-label={label}
        inputMode="decimal"
        returnKeyType="done"
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        selectTextOnFocus
        allowFontScaling={false}
        maxLength={MAX_TEXT_LENGTH}
        value={displayedText}
        onChangeText={handleTyping}
        onBlur={() => setIsTyping(false)}
        style={[amountStyle, styles.input, error && styles.invalid]}
      />
      <IconButton
        icon={Plus}
        label={t('bidding.increase')}
        variant="filled"
        size={BUTTON_SIZE}
        disabled={amountEur >= lot.bidLimitEur}
        onPress={() => addAmount(lot.incrementEur)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    height: BUTTON_SIZE,
    padding: 0,
    textAlign: 'center',
    color: colors.textPrimary,
    borderBottomWidth: 2,
    borderColor: colors.accent,
    outlineWidth: 0,
  },
  invalid: { borderColor: colors.danger },
});
