import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AuctionHighlights, AuctionStatus } from '../../services/api/schema';
import { AuctionListItem } from '../auction/AuctionListItem';
import { SectionHeader } from '../common/headers';
import { Column } from '../common/layout';
import { TextLink } from '../common/TextLink';
import { AuctionCarouselCard } from './AuctionCarouselCard';
import { Carousel } from './Carousel';

const CARD_WIDTH = 228;

export function AuctionSections({ closingSoonest, newAuctions }: AuctionHighlights) {
  const { t } = useTranslation();
  return (
    <>
      {closingSoonest.length > 0 && (
        <View>
          <SectionHeader title={t('home.closingSoonest')}>
            <AuctionsLink label={t('home.allAuctions')} status="live" />
          </SectionHeader>
          <Carousel
            items={closingSoonest}
            cardWidth={CARD_WIDTH}
            renderCard={auction => <AuctionCarouselCard auction={auction} />}
          />
        </View>
      )}
      {newAuctions.length > 0 && (
        <View>
          <SectionHeader title={t('home.newAuctions')}>
            <AuctionsLink label={t('auctions.tabs.upcoming')} status="upcoming" />
          </SectionHeader>
          <Column gap="md">
            {newAuctions.map(auction => (
              <AuctionListItem key={auction.id} auction={auction} />
            ))}
          </Column>
        </View>
      )}
    </>
  );
}

function AuctionsLink({ label, status }: { label: string; status: AuctionStatus }) {
  const navigation = useNavigation();
  return (
    <TextLink
      label={label}
      icon={ChevronRight}
      onPress={() => navigation.navigate('Tabs', { screen: 'Auctions', params: { status } })}
    />
  );
}
