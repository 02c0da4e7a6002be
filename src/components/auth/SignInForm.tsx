import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { SignInRequest } from '../../services/api/schema';
import { isEmailAddress } from '../../utils/isEmailAddress';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/layout';
import { TextField } from '../common/TextField';

interface Props {
  initialEmail: string;
  isSubmitting: boolean;
  onSubmit: (credentials: SignInRequest) => void;
}

export function SignInForm({ initialEmail, isSubmitting, onSubmit }: Props) {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const [email, setEmail] = useState(initialEmail);
  const [password, setPassword] = useState('');
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [isValidationShown, setIsValidationShown] = useState(false);

  function submitForm(): void {
    setIsValidationShown(true);
    if (isEmailAddress(email) && password && !isSubmitting) {
      onSubmit({ email, password });
    }
  }

  return (
    <Column gap="lg">
      <TextField
        label={t('auth.email')}
        icon={Mail}
        value={email}
        onChangeText={setEmail}
        error={isValidationShown && !isEmailAddress(email) ? t('auth.invalidEmail') : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t('auth.password')}
        icon={Lock}
        value={password}
        onChangeText={setPassword}
        error={isValidationShown && !password ? t('auth.missingPassword') : undefined}
        secureTextEntry={!isPasswordShown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordShown ? EyeOff : Eye}
            color="textSecondary"
            label={t(isPasswordShown ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        }
      />
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
    </Column>
  );
}
