import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

/** While `hasUnsentText` is set, asks before the screen is left by any back button or gesture. */
export function DiscardFeedbackSheet({ hasUnsentText }: { hasUnsentText: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isOpen, setIsOpen] = useState(false);

  usePreventRemove(hasUnsentText, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
    setIsOpen(true);
  });

  function keepEditing(): void {
    setBlockedAction(undefined);
    setIsOpen(false);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('feedback.discardTitle')}
      onClose={keepEditing}
      onHidden={() => blockedAction && !isOpen && navigation.dispatch(blockedAction)}
      footer={
        <>
          <Button variant="danger" label={t('feedback.discard')} onPress={() => setIsOpen(false)} />
          <Button variant="plain" label={t('feedback.keepEditing')} onPress={keepEditing} />
        </>
      }
    >
      <AppText color="textSecondary">{t('feedback.discardText')}</AppText>
    </BottomSheet>
  );
}
