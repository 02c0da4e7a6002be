import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useRecentQueries } from '../../hooks/useRecentQueries';
import type { SearchCriteria, Suggestion } from '../../services/api/schema';
import { Column, Row } from '../common/layout';
import { TextLink } from '../common/TextLink';
import { SearchField } from './SearchField';
import { formatSuggestion, SuggestionList } from './SuggestionList';

interface Props {
  criteria: SearchCriteria;
  isEditing: boolean;
  onEdit: () => void;
  onCancel: () => void;
  onSubmit: (criteria: SearchCriteria) => void;
  /** The results. They stay mounted under the suggestions, and so keep their scroll position. */
  children: ReactNode;
}

/** A single make and model, as a suggestion sets them, appear in the field so that new text replaces them. */
function formatChosenName({ query, make = [], model = [] }: SearchCriteria): string | undefined {
  return !query && make.length === 1 && model.length <= 1 ? [...make, ...model].join(' ') : undefined;
}

export function TypedSearch({ criteria, isEditing, onEdit, onCancel, onSubmit, children }: Props) {
  const { t } = useTranslation();
  const { queries, addQuery, clearQueries } = useRecentQueries();
  const [typedText, setTypedText] = useState<string>();
  if (!isEditing && typedText !== undefined) {
    setTypedText(undefined);
  }
  const chosenName = formatChosenName(criteria);
  const text = typedText ?? chosenName ?? criteria.query ?? '';

  useEffect(() => {
    if (!isEditing) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCancel();
      return true;
    });
    return () => subscription.remove();
  }, [isEditing, onCancel]);

  function submitQuery(query: string): void {
    if (query) {
      addQuery(query);
    }
    onSubmit(chosenName ? { ...criteria, query, make: [], model: [] } : { ...criteria, query });
  }

  function submitSuggestion(suggestion: Suggestion): void {
    addQuery(formatSuggestion(suggestion));
    const { make, model } = suggestion;
    onSubmit({ ...criteria, query: null, make: [make], model: model ? [model] : [] });
  }

  return (
    <>
      <Row gap="lg" style={styles.bar}>
        <SearchField
          value={text}
          isEditing={isEditing}
          onFocus={onEdit}
          onChangeText={setTypedText}
          onSubmitEditing={() => submitQuery(text.trim())}
          onClear={() => (isEditing ? setTypedText('') : submitQuery(''))}
        />
        {isEditing && <TextLink label={t('common.cancel')} onPress={onCancel} />}
      </Row>
      <Column fill>
        <Column fill aria-hidden={isEditing}>
          {children}
        </Column>
        {isEditing && (
          <View style={[StyleSheet.absoluteFill, styles.suggestions]}>
            <SuggestionList
              text={text.trim()}
              recentQueries={queries}
              onSelectQuery={submitQuery}
              onSelectSuggestion={submitSuggestion}
              onClearRecent={clearQueries}
            />
          </View>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  suggestions: { backgroundColor: colors.background },
});
