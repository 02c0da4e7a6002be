import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { SearchCriteria } from '../../services/api/schema';
import { formatOption, listCriteria, toggleOption } from '../../utils/searchCriteria';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { ChipScroller } from './ChipScroller';
import { RemovableChip } from './RemovableChip';

/** Offered while no filter is set. */
const SHORTCUTS = [
  ['auctionStatus', 'live'],
  ['fuel', 'diesel'],
  ['gearbox', 'automatic'],
  ['bodyType', 'van'],
  ['vatRegime', 'vat'],
] as const;

interface Props {
  criteria: SearchCriteria;
  onChange: (criteria: SearchCriteria) => void;
  onOpenFilters: () => void;
}

export function CriteriaChipList({ criteria, onChange, onOpenFilters }: Props) {
  const { t } = useTranslation();
  const activeCriteria = listCriteria(criteria);
  const count = activeCriteria.length;
  return (
    <ChipScroller key={count === 0 ? 'shortcuts' : 'criteria'}>
      <Touchable
        testID="open-filters"
        aria-label={count > 0 ? t('search.filters.open', { count }) : t('search.filters.title')}
        onPress={onOpenFilters}
        style={styles.target}
      >
        <Row gap="sm" style={styles.filterButton}>
          <Icon icon={SlidersHorizontal} size={15} color="textOnFill" />
          <AppText variant="label" color="textOnFill">
            {t('search.filters.title')}
          </AppText>
          {count > 0 && (
            <AppText variant="numberCaptionStrong" color="textOnFill">
              {count}
            </AppText>
          )}
        </Row>
      </Touchable>
      {activeCriteria.map(({ id, label, remainingCriteria }) => (
        <RemovableChip key={id} label={label} onRemove={() => onChange(remainingCriteria)} />
      ))}
      {count === 0 &&
        SHORTCUTS.map(([name, value]) => (
          <Chip
            key={name}
            role="button"
            label={formatOption(name, value)}
            onPress={() => onChange(toggleOption(criteria, name, value))}
          />
        ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  filterButton: {
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
