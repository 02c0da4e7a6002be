import isEqual from 'lodash-es/isEqual';
import union from 'lodash-es/union';
import xor from 'lodash-es/xor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Row } from '../common/layout';
import { SelectionIcon } from '../common/SelectionIcon';
import { TextLink } from '../common/TextLink';

export interface PreferenceSheetProps {
  isOpen: boolean;
  savedValues: string[];
  onSave: (values: string[]) => void;
  onClose: () => void;
}

interface Props extends PreferenceSheetProps {
  title: string;
  hint: string;
  options: string[];
  formatOption?: (value: string) => string;
  renderIcon?: (value: string) => ReactNode;
  /** Shown below the options. */
  children?: ReactNode;
}

/** A multiple choice. Closing the sheet in any way saves the selection. */
export function PreferenceSheet({
  isOpen,
  savedValues,
  onSave,
  onClose,
  title,
  hint,
  options,
  formatOption = value => value,
  renderIcon,
  children,
}: Props) {
  const { t, i18n } = useTranslation();
  const [draftValues, setDraftValues] = useState<string[]>();
  const values = draftValues ?? savedValues;
  // A saved value stays listed when it is no longer an option, so that it can be removed.
  const listedValues = union(options, savedValues).sort((first, second) =>
    formatOption(first).localeCompare(formatOption(second), i18n.language),
  );

  function saveAndClose(): void {
    if (!isEqual(values, savedValues)) {
      onSave(values);
    }
    setDraftValues(undefined);
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      accessory={
        values.length > 0 && (
          <TextLink label={t('profile.clearSelection')} onPress={() => setDraftValues([])} />
        )
      }
      onClose={saveAndClose}
      footer={<Button label={t('common.done')} onPress={saveAndClose} />}
    >
      <AppText color="textSecondary">{hint}</AppText>
      <Row wrap spread gap="xxs">
        {listedValues.map(value => (
          <Chip
            key={value}
            label={formatOption(value)}
            aria-label={formatOption(value)}
            isSelected={values.includes(value)}
            leading={renderIcon?.(value)}
            trailing={<SelectionIcon isSelected={values.includes(value)} />}
            onPress={() => setDraftValues(xor(values, [value]))}
            style={styles.option}
          />
        ))}
      </Row>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Two columns. A longer label has a row of its own.
  option: { minWidth: '49%', maxWidth: '100%' },
});
