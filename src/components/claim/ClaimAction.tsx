import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PurchaseResponse } from '../../services/api/schema';
import { selectClaimDraft } from '../../store/claimDraftsSlice';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../common/Button';
import { Column } from '../common/layout';
import { FooterNote } from '../common/FooterNote';
import { useClaimRestriction } from './useClaimRestriction';

export function ClaimAction({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasDraft = useAppSelector(state => !!selectClaimDraft(state, purchase.id));
  const unavailableReason = useClaimRestriction(purchase) ?? (isOnline ? undefined : t('claims.offline'));
  const deadline = purchase.claimDeadline;
  const note =
    unavailableReason ??
    (deadline && t('claims.availableUntil', { date: formatLongDate(deadline), time: formatTime(deadline) }));
  return (
    <Column gap="md">
      {note && <FooterNote icon={Clock} text={note} />}
      <Button
        testID="report-claim"
        variant="light"
        icon={MessageSquareWarning}
        label={t(hasDraft && !unavailableReason ? 'claims.continueDraft' : 'claims.title')}
        disabled={!!unavailableReason}
        onPress={() => navigation.navigate('ClaimForm', { purchaseId: purchase.id })}
      />
    </Column>
  );
}
