import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash-es/clamp';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Recommendation } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { SectionHeader } from '../common/headers';
import { TextLink } from '../common/TextLink';
import { Carousel } from './Carousel';
import { RecommendationCard } from './RecommendationCard';

// The screen margin, and enough of the next card to show that there is one.
const CARD_INSET = 52;
const MAX_CARD_WIDTH = 400;

interface Props {
  recommendations: Recommendation[];
  hasPreferences: boolean;
}

export function RecommendationCarousel({ recommendations, hasPreferences }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  return (
    <View>
      <SectionHeader title={t('home.recommended')}>
        <AppText variant="numberCaption" color="textTertiary" style={styles.position}>
          {`${clamp(index + 1, 1, recommendations.length)} / ${recommendations.length}`}
        </AppText>
      </SectionHeader>
      <Carousel
        items={recommendations}
        cardWidth={Math.min(width - CARD_INSET, MAX_CARD_WIDTH)}
        renderCard={vehicle => <RecommendationCard vehicle={vehicle} />}
        onIndexChange={setIndex}
      />
      {!hasPreferences && (
        <TextLink
          label={t('home.choosePreferences')}
          icon={ChevronRight}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </View>
  );
}

const styles = { position: { flexShrink: 0 } };
