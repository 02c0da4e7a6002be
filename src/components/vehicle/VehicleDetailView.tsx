import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Column } from '../common/layout';
import { CollapsingHeader } from './CollapsingHeader';
import { useSectionScroll } from './useSectionScroll';
import { VehicleSections, type VehicleData } from './VehicleSections';

export function VehicleDetailView(vehicleData: VehicleData) {
  const [headerHeight, setHeaderHeight] = useState(0);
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
        onHeightChange={setHeaderHeight}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.xl } });
