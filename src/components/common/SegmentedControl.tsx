import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Row } from './layout';
import type { Option } from './OptionSheet';
import { Touchable } from './Touchable';

export interface TabsProps<Value extends string> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  return (
    <Row gap="xxs" role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textOnFill' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length === 2 && styles.half, isSelected && styles.selected]}
          >
            <AppText variant="bodyStrong" color={color} align="center">
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <AppText variant="numberCaptionStrong" color={color}>
                {option.count}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: 'stretch',
    padding: spacing.xxs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.thumbnail,
  },
  // Three equal segments would be too narrow for long labels.
  half: { flexBasis: 0 },
  selected: { backgroundColor: colors.textPrimary },
});
