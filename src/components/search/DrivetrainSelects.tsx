import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Facets, Gearbox, SearchCriteria } from '../../services/api/schema';
import { toggleOption } from '../../utils/searchCriteria';
import { Column, Row } from '../common/layout';
import type { Option } from '../common/OptionSheet';
import { SelectField } from '../common/SelectField';
import { ChipScroller } from './ChipScroller';
import { formatOptionWithCount, listFilterOptions, type FilterOption } from './facetOptions';
import { RemovableChip } from './RemovableChip';

interface Props {
  criteria: SearchCriteria;
  facets?: Facets;
  onChange: (criteria: SearchCriteria) => void;
}

function buildSelectOption(option: FilterOption): Option<string> {
  return { value: option.value, label: formatOptionWithCount(option) };
}

/** Each chosen fuel becomes a chip, so that several can be combined. There is one gearbox. */
export function DrivetrainSelects({ criteria, facets, onChange }: Props) {
  const { t } = useTranslation();
  const fuels = listFilterOptions('fuel', criteria, facets?.fuel);
  const selectedFuels = fuels.filter(fuel => fuel.isSelected);
  const gearboxes = listFilterOptions('gearbox', criteria, facets?.gearbox);

  return (
    <Column gap="xs">
      <Row style={styles.pair}>
        <Column fill>
          <SelectField
            label={t('search.filters.fuel')}
            value=""
            options={[
              {
                value: '',
                label: t(selectedFuels.length > 0 ? 'search.filters.addFuel' : 'search.filters.any.fuel'),
              },
              ...fuels.filter(fuel => !fuel.isSelected).map(buildSelectOption),
            ]}
            onChange={fuel => fuel && onChange(toggleOption(criteria, 'fuel', fuel))}
          />
        </Column>
        <Column fill>
          <SelectField
            label={t('search.filters.gearbox')}
            value={criteria.gearbox?.length === 1 ? criteria.gearbox[0]! : ''}
            options={[
              { value: '', label: t('search.filters.any.gearbox') },
              ...gearboxes.map(buildSelectOption),
            ]}
            onChange={gearbox => onChange({ ...criteria, gearbox: gearbox ? [gearbox as Gearbox] : [] })}
          />
        </Column>
      </Row>
      {selectedFuels.length > 0 && (
        <ChipScroller>
          {selectedFuels.map(({ value, label }) => (
            <RemovableChip
              key={value}
              label={label}
              onRemove={() => onChange(toggleOption(criteria, 'fuel', value))}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
