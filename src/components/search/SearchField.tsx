import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, sizes, typography } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/layout';
import { searchFieldStyles } from './searchFieldStyles';

const MAX_QUERY_LENGTH = 200;

interface Props extends TextInputProps {
  isEditing: boolean;
  onClear: () => void;
}

export function SearchField({ isEditing, onClear, ...props }: Props) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isEditing) {
      inputRef.current?.focus();
    } else {
      inputRef.current?.blur();
    }
  }, [isEditing]);

  return (
    <Row fill style={[searchFieldStyles.pill, isEditing && styles.editing]}>
      <Icon icon={Search} color="textTertiary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.field.label')}
        placeholder={t('search.field.placeholder')}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...props}
      />
      {!!props.value && (
        <IconButton icon={X} label={t('search.field.clear')} color="textSecondary" onPress={onClear} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  editing: { borderColor: colors.accent },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    color: colors.textPrimary,
  },
});
