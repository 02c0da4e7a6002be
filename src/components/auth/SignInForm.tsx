import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { spacing } from '../../constants/theme';
import type { SignInRequest } from '../../services/api/schema';
import { isEmailAddress } from '../../utils/isEmailAddress';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/layout';
import { TextField } from '../common/TextField';
import { TextLink } from '../common/TextLink';
import { EmailField } from './EmailField';

interface Props {
  email: string;
  isSubmitting: boolean;
  onEmailChange: (email: string) => void;
  onForgotPassword: () => void;
  onSubmit: (credentials: SignInRequest) => void;
}

export function SignInForm({ email, isSubmitting, onEmailChange, onForgotPassword, onSubmit }: Props) {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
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
      <EmailField
        value={email}
        onChangeText={onEmailChange}
        isValidationShown={isValidationShown}
        returnKeyType="next"
        submitBehavior="submit"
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
      <TextLink
        testID="forgot-password"
        label={t('auth.forgotPassword')}
        onPress={onForgotPassword}
        style={linkStyle}
      />
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
    </Column>
  );
}

const linkStyle = { alignSelf: 'flex-end', marginVertical: -spacing.lg + spacing.xxs } as const;
