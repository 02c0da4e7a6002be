import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    setIsSigningOut(true);
    await dispatch(signOut());
    setIsSigningOut(false);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('profile.signOutTitle')}
      onClose={isSigningOut ? undefined : onClose}
      footer={
        <>
          <Button
            label={t('profile.signOut')}
            variant="danger"
            isLoading={isSigningOut}
            onPress={confirmSignOut}
          />
          <Button label={t('common.cancel')} variant="plain" disabled={isSigningOut} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{t('profile.signOutText')}</AppText>
    </BottomSheet>
  );
}
