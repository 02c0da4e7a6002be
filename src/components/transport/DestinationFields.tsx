import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { fonts, type ColorName } from '../../constants/theme';
import { getLabel } from '../../i18n/labels';
import type { ApiError } from '../../services/api/errors';
import type { Destination } from '../../services/api/schema';
import type { DestinationInput } from '../../services/api/transportApi';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { SelectField } from '../common/SelectField';
import { TextField } from '../common/TextField';
import { POSTCODE_EXAMPLES } from './postcodeExamples';

const MAX_POSTCODE_LENGTH = 60;
// At the default text size. Larger text moves the postcode to its own line, so that no country name breaks.
const MIN_COUNTRY_WIDTH = 166;

interface Props {
  value: DestinationInput;
  onChange: (value: DestinationInput) => void;
  /** The server's answer for `value`: a match or an error. */
  match?: Destination;
  errorCode?: ApiError['code'];
  /** Reports an incomplete postcode although the field has the focus. */
  isSubmitted?: boolean;
  onSubmit?: () => void;
  /** Shown at the end of the status line. */
  accessory?: ReactNode;
}

function getUnformattedLength(postcode: string): number {
  return postcode.replace(/[\s-]/g, '').length;
}

function StatusText({ icon, color, text }: { icon?: LucideIcon; color: ColorName; text: string }) {
  return (
    <Row gap="sm" aria-live="polite">
      {icon && <Icon icon={icon} size={15} color={color} />}
      <AppText variant="label" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

export function DestinationFields({
  value,
  onChange,
  match,
  errorCode,
  isSubmitted,
  onSubmit,
  accessory,
}: Props) {
  const { t, i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const example = POSTCODE_EXAMPLES[value.destCountry] ?? '';
  const countries = Object.keys(POSTCODE_EXAMPLES)
    .map(country => ({ value: country, label: getLabel('country', country) }))
    .sort((first, second) => first.label.localeCompare(second.label, i18n.language));

  function renderStatus() {
    const isTyping =
      isFocused && !isSubmitted && getUnformattedLength(value.destPostcode) < getUnformattedLength(example);
    if (errorCode === 'invalid_postcode' && !isTyping) {
      return <FieldError message={t('transport.destination.invalid', { example })} />;
    }
    if (errorCode === 'unknown_postcode') {
      return <FieldError message={t('transport.destination.unknown')} />;
    }
    if (errorCode === 'transport_not_available') {
      return <FieldError message={t('transport.destination.unserved')} />;
    }
    if (!match) {
      return <StatusText color="textTertiary" text={t('transport.destination.example', { example })} />;
    }
    return match.town ? (
      <StatusText icon={Check} color="success" text={match.town} />
    ) : (
      <StatusText icon={Info} color="textSecondary" text={t('transport.destination.approximate')} />
    );
  }

  return (
    <Column gap="md">
      <Row wrap>
        <Column style={[styles.country, { flexBasis: MIN_COUNTRY_WIDTH * fontScale }]}>
          <SelectField
            label={t('transport.destination.country')}
            options={countries}
            value={value.destCountry}
            leading={<Flag country={value.destCountry} />}
            onChange={country =>
              country !== value.destCountry && onChange({ destCountry: country, destPostcode: '' })
            }
          />
        </Column>
        <Column style={styles.postcode}>
          <TextField
            isLabelHidden
            testID="postcode-field"
            label={t('transport.destination.postcode')}
            placeholder={t('transport.destination.postcodePlaceholder')}
            value={value.destPostcode}
            onChangeText={destPostcode => onChange({ destCountry: value.destCountry, destPostcode })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={onSubmit}
            inputMode={/[A-Z]/.test(example) ? 'text' : 'numeric'}
            autoCapitalize="characters"
            autoComplete="postal-code"
            autoCorrect={false}
            maxLength={MAX_POSTCODE_LENGTH}
            returnKeyType="done"
            style={[styles.input, value.destPostcode !== '' && styles.filledInput]}
          />
        </Column>
      </Row>
      <Row spread>
        <Column fill>{renderStatus()}</Column>
        {accessory}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  country: { flexGrow: 1, flexShrink: 1 },
  postcode: { flexGrow: 1, flexBasis: 122 },
  input: { minHeight: 52 },
  filledInput: { fontFamily: fonts.monoBold },
});
