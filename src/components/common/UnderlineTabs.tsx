import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import type { TabsProps } from './SegmentedControl';
import { Touchable } from './Touchable';

export function UnderlineTabs<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByValue = useRef(new Map<Value, number>());

  const scrollToSelectedTab = useCallback(() => {
    // Leaves part of the preceding tab in view.
    const x = Math.max(0, (offsetsByValue.current.get(value) ?? 0) - sizes.touchTarget);
    scrollRef.current?.scrollTo({ x, animated: false });
  }, [value]);
  useEffect(scrollToSelectedTab, [scrollToSelectedTab]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelectedTab}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onLayout={event => offsetsByValue.current.set(option.value, event.nativeEvent.layout.x)}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <AppText variant="numberCaption" color="textTertiary">
                {option.count}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.border },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xxs },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
});
