import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { countCharacters } from '../../utils/countCharacters';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Column, Row } from './layout';
import { TextField } from './TextField';

interface Props extends ComponentProps<typeof TextField> {
  value: string;
  /** Longer text gets an error and is not cut off, so pasting loses nothing. */
  maxCount: number;
  hint: string;
}

/** A multi-line field with a character counter. */
export function CountedTextField({ maxCount, hint, error, ...props }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = countCharacters(props.value);
  const message = count > maxCount ? t('feedback.tooLong', { count: count - maxCount }) : error;
  return (
    <Column gap="sm">
      <AppText variant="titleSmall">{props.label}</AppText>
      <TextField multiline isLabelHidden isInvalid={!!message} style={inputStyle} {...props} />
      <Row spread>
        <Column fill>
          {message ? (
            <FieldError message={message} />
          ) : (
            <AppText variant="caption" color="textTertiary">
              {hint}
            </AppText>
          )}
        </Column>
        <AppText variant="numberCaption" color={count > maxCount ? 'danger' : 'textTertiary'}>
          {`${formatNumber(count)} / ${formatNumber(maxCount)}`}
        </AppText>
      </Row>
    </Column>
  );
}

// Longer text scrolls inside the field, so the cursor stays above the keyboard.
const inputStyle = { maxHeight: 180 };
