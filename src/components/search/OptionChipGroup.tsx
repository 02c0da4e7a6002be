import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { FacetOption, SearchCriteria } from '../../services/api/schema';
import { toggleOption, type OptionName } from '../../utils/searchCriteria';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { ChipScroller } from './ChipScroller';
import { formatOptionWithCount, listFilterOptions } from './facetOptions';

interface Props {
  name: OptionName;
  criteria: SearchCriteria;
  facet?: FacetOption[];
  onChange: (criteria: SearchCriteria) => void;
}

export function OptionChipGroup({ name, criteria, facet, onChange }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const options = listFilterOptions(name, criteria, facet);
  if (options.length === 0) {
    return null;
  }
  return (
    <Column gap="xxs">
      <AppText variant="bodyStrong" role="heading">
        {t(`search.filters.${name}`)}
      </AppText>
      <ChipScroller>
        {options.map(({ value, label, isSelected, count }) => (
          <Chip
            key={value}
            testID={`option-${value}`}
            label={name === 'country' ? value : label}
            aria-label={formatOptionWithCount({ label, count })}
            isSelected={isSelected}
            leading={
              <>
                {isSelected && <Icon icon={Check} size={14} color="accent" />}
                {name === 'country' && <Flag country={value} />}
              </>
            }
            trailing={
              count !== undefined && (
                <AppText variant="numberCaption" color={isSelected ? 'accent' : 'textTertiary'}>
                  {formatNumber(count)}
                </AppText>
              )
            }
            onPress={() => onChange(toggleOption(criteria, name, value))}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}
