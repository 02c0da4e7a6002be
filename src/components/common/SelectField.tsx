import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, typography } from '../../constants/theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import type { Option } from './OptionSheet';
import { Touchable } from './Touchable';

interface SelectBoxProps {
  label: string;
  text: string;
  isEmpty?: boolean;
  leading?: ReactNode;
}

/** The closed look of a select, also for selects that open a sheet of their own. */
export function SelectBox({ label, text, isEmpty, leading }: SelectBoxProps) {
  return (
    <Row style={styles.box}>
      {leading}
      <Column fill>
        <AppText variant="caption" color="textTertiary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" color={isEmpty ? 'textSecondary' : 'textPrimary'}>
          {text}
        </AppText>
      </Column>
      <Icon icon={ChevronDown} size={16} color="textSecondary" />
    </Row>
  );
}

interface Props<Value extends string> {
  label: string;
  /** The option with the empty value is the placeholder. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  leading?: ReactNode;
}

export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  leading,
}: Props<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [wheelValue, setWheelValue] = useState(value);
  const text = options.find(option => option.value === value)?.label ?? '';
  const box = <SelectBox label={label} text={text} isEmpty={value === ''} leading={leading} />;
  const items = options.map(option => (
    <Picker.Item key={option.value} label={option.label} value={option.value} />
  ));

  // Android's picker is a field that opens a dialog, so it lies invisibly over the box.
  if (Platform.OS !== 'ios') {
    return (
      <View>
        <View aria-hidden>{box}</View>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={selected => onChange(selected)}
          style={styles.overlay}
        >
          {items}
        </Picker>
      </View>
    );
  }

  function openWheel(): void {
    setWheelValue(value);
    setIsOpen(true);
  }

  function applyWheelValue(): void {
    setIsOpen(false);
    onChange(wheelValue);
  }

  return (
    <View>
      <Touchable role="combobox" aria-label={label} aria-valuetext={text} onPress={openWheel}>
        {box}
      </Touchable>
      <BottomSheet
        isOpen={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={applyWheelValue} />}
      >
        <Picker
          testID="picker-wheel"
          selectedValue={wheelValue}
          onValueChange={setWheelValue}
          itemStyle={styles.wheelItem}
        >
          {items}
        </Picker>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  wheelItem: { fontFamily: typography.input.fontFamily, color: colors.textPrimary },
});
