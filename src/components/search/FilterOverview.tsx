import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SearchCriteria, SearchSummary } from '../../services/api/schema';
import { getSelectedOptions } from '../../utils/searchCriteria';
import { formatRange, type RangeName } from '../../utils/searchRanges';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { SelectBox } from '../common/SelectField';
import { TextLink } from '../common/TextLink';
import { Touchable } from '../common/Touchable';
import { DrivetrainSelects } from './DrivetrainSelects';
import { OptionChipGroup } from './OptionChipGroup';
import { PriceHistogram } from './PriceHistogram';

export type FilterPage = 'make' | 'model' | RangeName;

const CHIP_GROUP_NAMES = ['bodyType', 'country', 'auctionStatus', 'vatRegime'] as const;

interface Props {
  criteria: SearchCriteria;
  summary?: SearchSummary;
  onChange: (criteria: SearchCriteria) => void;
  onOpenPage: (page: FilterPage) => void;
}

export function FilterOverview({ criteria, summary, onChange, onOpenPage }: Props) {
  const { t } = useTranslation();
  const priceText = formatRange(criteria, 'price') ?? t('search.filters.any.price');

  function renderPageButton(page: FilterPage, selection: string | undefined) {
    const label = t(`search.filters.${page}`);
    const text = selection || t(`search.filters.any.${page}`);
    return (
      <Touchable
        testID={`filter-${page}`}
        aria-label={`${label}: ${text}`}
        onPress={() => onOpenPage(page)}
        style={styles.pageButton}
      >
        <SelectBox label={label} text={text} isEmpty={!selection} />
      </Touchable>
    );
  }

  return (
    <Column gap="md">
      <Row style={styles.pair}>
        {renderPageButton('make', getSelectedOptions(criteria, 'make').join(', '))}
        {renderPageButton('model', getSelectedOptions(criteria, 'model').join(', '))}
      </Row>
      <Row style={styles.pair}>
        {renderPageButton('registration', formatRange(criteria, 'registration'))}
        {renderPageButton('mileage', formatRange(criteria, 'mileage'))}
      </Row>
      <DrivetrainSelects criteria={criteria} facets={summary?.facets} onChange={onChange} />
      <Column>
        <Row spread>
          <AppText variant="bodyStrong" role="heading">
            {t('search.filters.price')}
          </AppText>
          <TextLink
            testID="filter-price"
            label={priceText}
            aria-label={`${t('search.filters.price')}: ${priceText}`}
            onPress={() => onOpenPage('price')}
          />
        </Row>
        {!!summary?.priceHistogram.length && (
          <PriceHistogram buckets={summary.priceHistogram} criteria={criteria} onChange={onChange} />
        )}
      </Column>
      {CHIP_GROUP_NAMES.map(name => (
        <OptionChipGroup
          key={name}
          name={name}
          criteria={criteria}
          facet={summary?.facets[name]}
          onChange={onChange}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  pageButton: { flex: 1 },
});
