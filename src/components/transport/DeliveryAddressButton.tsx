import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DeliveryAddressSheet } from './DeliveryAddressSheet';
import { useDeliveryAddress } from './destinations';

/** Names the address that a list's transport prices refer to, or asks for one. */
export function DeliveryAddressButton() {
  const { t } = useTranslation();
  const address = useDeliveryAddress();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const color = address ? 'textSecondary' : 'accent';
  return (
    <>
      <Touchable testID="delivery-address-button" style={styles.button} onPress={() => setIsSheetOpen(true)}>
        <Icon icon={Truck} size={15} color={color} />
        <AppText variant={address ? 'caption' : 'label'} color={color}>
          {address ? (
            <Trans
              i18nKey="transport.address.current"
              values={{ address: address.label }}
              components={{ strong: <AppText variant="captionStrong" /> }}
            />
          ) : (
            t('transport.address.add')
          )}
        </AppText>
        {address && <Icon icon={ChevronDown} size={14} color={color} />}
      </Touchable>
      <DeliveryAddressSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
