import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import type { FieldError } from '../../services/api/schema';
import type { DeliveryDetails } from '../../store/transportSlice';
import { TextField } from '../common/TextField';

type FieldName = keyof DeliveryDetails;

const MAX_TEXT_LENGTH = 200;
const FIELDS: { name: FieldName; inputProps: TextInputProps }[] = [
  { name: 'street', inputProps: { autoComplete: 'street-address', autoCapitalize: 'words' } },
  { name: 'town', inputProps: { textContentType: 'addressCity', autoCapitalize: 'words' } },
  { name: 'contactName', inputProps: { autoComplete: 'name', autoCapitalize: 'words' } },
  { name: 'contactPhone', inputProps: { autoComplete: 'tel', inputMode: 'tel' } },
  { name: 'instructions', inputProps: { autoCorrect: true } },
];

interface Props {
  details: DeliveryDetails;
  onChange: (changes: Partial<DeliveryDetails>) => void;
  /** The fields of `submittedDetails` that the server refused. */
  errors?: FieldError[];
  submittedDetails?: Partial<DeliveryDetails>;
}

export function DeliveryDetailsFields({ details, onChange, errors, submittedDetails }: Props) {
  const { t } = useTranslation();
  const inputs = useRef<Record<string, TextInput | null | undefined>>({});

  // The focus also scrolls the field into view.
  useEffect(() => {
    if (errors?.[0]) {
      inputs.current[errors[0].field]?.focus();
    }
  }, [errors]);

  return FIELDS.map(({ name, inputProps }, index) => {
    const nextField = FIELDS[index + 1];
    const isRefused =
      errors?.some(({ field }) => field === name) && details[name] === submittedDetails?.[name];
    return (
      <TextField
        key={name}
        ref={input => {
          inputs.current[name] = input;
        }}
        testID={`${name}-field`}
        label={t(`transport.booking.fields.${name}.label`)}
        error={isRefused ? t(`transport.booking.fields.${name}.error`) : undefined}
        value={details[name]}
        onChangeText={text => onChange({ [name]: text })}
        maxLength={MAX_TEXT_LENGTH}
        autoCorrect={false}
        returnKeyType={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextField && inputs.current[nextField.name]?.focus()}
        {...inputProps}
      />
    );
  });
}
