import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import type { AuctionStatus } from '../../services/api/schema';
import { Button } from '../common/Button';
import { EmptyListView } from '../common/EmptyListView';

interface Props {
  status: AuctionStatus;
  isFiltered: boolean;
  onClearFilter: () => void;
  onChangeStatus: (status: AuctionStatus) => void;
}

export function EmptyAuctionList({ status, isFiltered, onClearFilter, onChangeStatus }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyListView
      icon={Gavel}
      title={t(`auctions.empty.${status}.title`)}
      message={t(isFiltered ? 'auctions.empty.filteredText' : `auctions.empty.${status}.text`)}
    >
      {isFiltered ? (
        <Button label={t('auctions.empty.clearFilter')} onPress={onClearFilter} />
      ) : (
        <Button
          label={t(`auctions.empty.${status}.action`)}
          onPress={() => onChangeStatus(status === 'live' ? 'upcoming' : 'live')}
        />
      )}
    </EmptyListView>
  );
}
