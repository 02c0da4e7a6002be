import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { Column } from '../common/layout';
import { COLLAPSED_HEADER_HEIGHT, CollapsingHeader } from './CollapsingHeader';
import { useSectionScroll } from './useSectionScroll';
import { VehicleSections, type VehicleData } from './VehicleSections';

export function VehicleDetailView(vehicleData: VehicleData) {
  const headerHeight = useSafeAreaInsets().top + COLLAPSED_HEADER_HEIGHT;
  const [viewportHeight, setViewportHeight] = useState(0);
  const { scrollRef, isCollapsed, activeSection, setSectionHeight, handleScroll, scrollToSection } =
    useSectionScroll(headerHeight);
  return (
    <Column fill>
      <ScrollView
        ref={scrollRef}
        testID="vehicle-sections"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
      >
        <VehicleSections
          {...vehicleData}
          lastSectionMinHeight={Math.max(viewportHeight - headerHeight, 0)}
          onSectionLayout={setSectionHeight}
        />
      </ScrollView>
      <CollapsingHeader
        vehicle={vehicleData.card}
        isCollapsed={isCollapsed}
        activeSection={activeSection}
        onSelectSection={scrollToSection}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.xl } });
