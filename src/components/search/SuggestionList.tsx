import { skipToken } from '@reduxjs/toolkit/query';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Suggestion } from '../../services/api/schema';
import { searchApi } from '../../services/api/searchApi';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { ScreenContent } from '../common/Screen';
import { TextLink } from '../common/TextLink';
import { Touchable } from '../common/Touchable';
import { CountedLabel } from './CountedLabel';

const EXAMPLE_NAMES = ['model', 'years', 'bodyType'] as const;

export function formatSuggestion({ make, model }: Suggestion): string {
  return model ? `${make} ${model}` : make;
}

interface Props {
  text: string;
  recentQueries: string[];
  onSelectQuery: (query: string) => void;
  onSelectSuggestion: (suggestion: Suggestion) => void;
  onClearRecent: () => void;
}

export function SuggestionList({
  text,
  recentQueries,
  onSelectQuery,
  onSelectSuggestion,
  onClearRecent,
}: Props) {
  const { t } = useTranslation();
  const { data, isError } = searchApi.useListSuggestionsQuery(useDebouncedValue(text) || skipToken);

  if (text) {
    const suggestions = isError ? [] : (data?.items ?? []);
    return (
      <ScreenContent>
        <Column>
          <SuggestionRow
            icon={Search}
            label={t('search.field.submit', { text })}
            onPress={() => onSelectQuery(text)}
          />
          {suggestions.map(suggestion => (
            <SuggestionRow
              key={formatSuggestion(suggestion)}
              icon={CarFront}
              label={formatSuggestion(suggestion)}
              count={suggestion.count}
              onPress={() => onSelectSuggestion(suggestion)}
            />
          ))}
        </Column>
      </ScreenContent>
    );
  }

  const hasRecent = recentQueries.length > 0;
  const queries = hasRecent ? recentQueries : EXAMPLE_NAMES.map(name => t(`search.field.examples.${name}`));
  return (
    <ScreenContent>
      <Column>
        <Row spread style={styles.heading}>
          <AppText variant="overline" color="textTertiary" role="heading">
            {t(hasRecent ? 'search.field.recent' : 'search.field.examplesTitle')}
          </AppText>
          {hasRecent && <TextLink label={t('search.field.clearRecent')} onPress={onClearRecent} />}
        </Row>
        {queries.map(query => (
          <SuggestionRow
            key={query}
            icon={hasRecent ? Clock : Search}
            label={query}
            onPress={() => onSelectQuery(query)}
          />
        ))}
      </Column>
    </ScreenContent>
  );
}

interface RowProps {
  icon: LucideIcon;
  label: string;
  count?: number;
  onPress: () => void;
}

function SuggestionRow({ icon, label, count, onPress }: RowProps) {
  return (
    <Touchable onPress={onPress}>
      <Row gap="lg" style={styles.row}>
        <Icon icon={icon} color="textTertiary" />
        <CountedLabel label={label} count={count} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget },
  row: { minHeight: 52, borderBottomWidth: 1, borderColor: colors.border },
});
