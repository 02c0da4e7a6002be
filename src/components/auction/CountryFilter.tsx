import union from 'lodash-es/union';
import xor from 'lodash-es/xor';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { getLabel } from '../../i18n/labels';
import { Chip } from '../common/Chip';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';

interface Props {
  countries: string[];
  /** Empty selects all countries. */
  selectedCountries: string[];
  onChange: (selectedCountries: string[]) => void;
}

export function CountryFilter({ countries, selectedCountries, onChange }: Props) {
  const { t } = useTranslation();
  const isUnfiltered = selectedCountries.length === 0;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <Chip
        label={t('auctions.allCountries')}
        isSelected={isUnfiltered}
        leading={isUnfiltered && <Icon icon={Check} size={15} color="accent" />}
        onPress={() => onChange([])}
      />
      {union(countries, selectedCountries).map(country => (
        <Chip
          key={country}
          label={country}
          aria-label={getLabel('country', country)}
          isSelected={selectedCountries.includes(country)}
          leading={<Flag country={country} />}
          onPress={() => onChange(xor(selectedCountries, [country]))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
