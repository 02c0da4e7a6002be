import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('profile.signOutTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('profile.signOut')} variant="danger" onPress={() => dispatch(signOut())} />
          <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{t('profile.signOutText')}</AppText>
    </BottomSheet>
  );
}
