import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, type TextVariant } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';
import { Touchable } from '../common/Touchable';

interface Props {
  presetsEur: number[];
  priceEur: number;
  selectedEur: number | undefined;
  onSelect: (amountEur: number) => void;
  onSelectCustom: () => void;
}

export function AmountPresets({ presetsEur, priceEur, selectedEur, onSelect, onSelectCustom }: Props) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  return (
    <Row wrap gap="sm" role="radiogroup" style={styles.group}>
      {presetsEur.map((presetEur, index) => (
        <Preset
          key={index}
          title={formatEur(presetEur)}
          titleVariant="numberSmall"
          caption={index === 0 ? t('bidding.suggested') : `+${formatEur(presetEur - priceEur)}`}
          isSelected={presetEur === selectedEur}
          onPress={() => onSelect(presetEur)}
        />
      ))}
      <Preset
        title={t('bidding.custom')}
        titleVariant="bodyStrong"
        caption={t('bidding.typeAmount')}
        isSelected={!presetsEur.some(presetEur => presetEur === selectedEur)}
        onPress={onSelectCustom}
      />
    </Row>
  );
}

interface PresetProps {
  title: string;
  titleVariant: TextVariant;
  caption: string;
  isSelected: boolean;
  onPress: () => void;
}

function Preset({ title, titleVariant, caption, isSelected, onPress }: PresetProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.preset, isSelected && styles.selected]}
    >
      <AppText variant={titleVariant} color={isSelected ? 'accent' : 'textPrimary'}>
        {title}
      </AppText>
      <AppText variant="captionSmall" color={isSelected ? 'accent' : 'textTertiary'}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  preset: {
    flexGrow: 1,
    minHeight: 52,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
