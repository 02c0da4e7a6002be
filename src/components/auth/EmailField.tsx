import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { isEmailAddress } from '../../utils/isEmailAddress';
import { TextField } from '../common/TextField';

interface Props extends TextInputProps {
  value: string;
  isValidationShown: boolean;
}

export function EmailField({ isValidationShown, ...props }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      icon={Mail}
      error={isValidationShown && !isEmailAddress(props.value) ? t('auth.invalidEmail') : undefined}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
