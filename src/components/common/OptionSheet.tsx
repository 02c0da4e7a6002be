import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Row } from './layout';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value extends string>({ options, value, onChange, ...sheetProps }: Props<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onChange(option.value);
                sheetProps.onClose();
              }}
            >
              <Row spread style={styles.option}>
                <AppText variant="input" color={isSelected ? 'accent' : 'textPrimary'}>
                  {option.label}
                </AppText>
                {isSelected && <Icon icon={Check} color="accent" />}
              </Row>
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ option: { minHeight: 52 } });
