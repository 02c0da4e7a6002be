import deburr from 'lodash-es/deburr';
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FacetOption, SearchCriteria } from '../../services/api/schema';
import { toggleOption } from '../../utils/searchCriteria';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { CountedLabel } from './CountedLabel';
import { listFilterOptions } from './facetOptions';

const SKELETON_ROW_COUNT = 4;

interface Props {
  name: 'make' | 'model';
  criteria: SearchCriteria;
  options?: FacetOption[];
  isLoading: boolean;
  onChange: (criteria: SearchCriteria) => void;
}

function normalizeName(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\s.-]/g, '');
}

/** The makes, or the models of the chosen makes, in alphabetical order. */
export function NameChecklist({ name, criteria, options, isLoading, onChange }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  if (name === 'model' && !criteria.make && !criteria.model) {
    return <AppText color="textSecondary">{t('search.filters.chooseMakeFirst')}</AppText>;
  }

  const matches = sortBy(listFilterOptions(name, criteria, options), ({ label }) =>
    normalizeName(label),
  ).filter(({ label }) => normalizeName(label).includes(normalizeName(text)));

  function renderPlaceholder() {
    return isLoading ? (
      <Skeleton>
        {range(SKELETON_ROW_COUNT).map(index => (
          <SkeletonBlock key={index} height={40} />
        ))}
      </Skeleton>
    ) : (
      <AppText color="textSecondary">{t('search.filters.noNames')}</AppText>
    );
  }

  return (
    <>
      <TextField
        isLabelHidden
        label={t(`search.filters.find.${name}`)}
        placeholder={t(`search.filters.find.${name}`)}
        icon={Search}
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <Column>
        {matches.length === 0 && renderPlaceholder()}
        {matches.map(({ value, label, isSelected, count }) => (
          <Touchable
            key={value}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(toggleOption(criteria, name, value))}
          >
            <Row gap="lg" style={styles.row}>
              <Icon
                icon={isSelected ? SquareCheck : Square}
                size={22}
                color={isSelected ? 'accent' : 'outline'}
              />
              <CountedLabel label={label} count={count} isSelected={isSelected} />
            </Row>
          </Touchable>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48 } });
