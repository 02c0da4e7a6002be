import sum from 'lodash-es/sum';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export const SECTIONS = ['overview', 'history', 'damage', 'bids', 'transport'] as const;
export type Section = (typeof SECTIONS)[number];

/** The scroll offset at which the header replaces the photo. */
const COLLAPSE_OFFSET = 200;
/** A section becomes active when its top is this close to the header. */
const ACTIVATION_DISTANCE = 24;

/** Links the scroll position to the header and its tabs. The sections must be stacked without gaps. */
export function useSectionScroll(headerHeight: number) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const sectionHeights = useRef<Partial<Record<Section, number>>>({});
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [activeSection, setActiveSection] = useState<Section>('overview');

  const setSectionHeight = useCallback((section: Section, height: number) => {
    sectionHeights.current[section] = height;
  }, []);

  function getScrollOffset(section: Section): number {
    const precedingSections = SECTIONS.slice(0, SECTIONS.indexOf(section));
    return Math.max(sum(precedingSections.map(name => sectionHeights.current[name])) - headerHeight, 0);
  }

  function handleScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const reachedSections = SECTIONS.filter(
      section => getScrollOffset(section) <= contentOffset.y + ACTIVATION_DISTANCE,
    );
    setActiveSection(reachedSections.pop() ?? 'overview');
    setIsCollapsed(contentOffset.y > COLLAPSE_OFFSET);
  }

  function scrollToSection(section: Section): void {
    scrollRef.current?.scrollTo({ y: getScrollOffset(section), animated: !isMotionReduced });
  }

  return { scrollRef, isCollapsed, activeSection, setSectionHeight, handleScroll, scrollToSection };
}
