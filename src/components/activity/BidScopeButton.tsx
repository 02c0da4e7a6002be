import ChevronDown from 'lucide-react-native/icons/chevron-down';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BidScope } from '../../services/api/schema';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { OptionSheet } from '../common/OptionSheet';

const SCOPES: BidScope[] = ['company', 'mine'];

export function BidScopeButton({
  scope,
  onChange,
}: {
  scope: BidScope;
  onChange: (scope: BidScope) => void;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={t(`activity.scope.${scope}`)}
        accessibilityHint={t('activity.scope.title')}
        leading={<Icon icon={scope === 'company' ? Users : User} size={15} color="accent" />}
        trailing={<Icon icon={ChevronDown} size={15} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('activity.scope.title')}
        options={SCOPES.map(value => ({ value, label: t(`activity.scope.${value}`) }))}
        value={scope}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
