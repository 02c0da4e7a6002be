import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { ClaimResponse } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { ContactOperatorLink } from '../feedback/ContactOperatorLink';
import { ClaimPhoto } from './ClaimPhoto';
import { ClaimPhotoViewer } from './ClaimPhotoViewer';
import { PhotoGrid, tileStyles } from './PhotoGrid';

const STATUS_STYLES = {
  submitted: { tone: 'accent', icon: Send },
  in_review: { tone: 'warning', icon: Search },
  resolved: { tone: 'success', icon: Check },
  rejected: { tone: 'neutral', icon: X },
} as const;

export function ClaimCard({ claim }: { claim: ClaimResponse }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const [openPhotoIndex, setOpenPhotoIndex] = useState<number>();
  const date = formatShortDate(claim.createdAt);
  return (
    <Card gap="lg">
      <Row spread wrap>
        <Column gap="xxs">
          <AppText variant="titleSmall">{t(`claims.category.${claim.category}`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {claim.decidedAt
              ? t('claims.decidedOn', { date, decisionDate: formatShortDate(claim.decidedAt) })
              : t('claims.reportedOn', { date })}
          </AppText>
        </Column>
        <Badge {...STATUS_STYLES[claim.status]} label={t(`claims.status.${claim.status}`)} />
      </Row>
      <AppText>{claim.description}</AppText>
      {claim.thumbnailUrls.length > 0 && (
        <PhotoGrid>
          {claim.thumbnailUrls.map((url, index) => (
            <Touchable
              key={url}
              testID="claim-photo"
              aria-label={t('claims.photoPosition', { number: index + 1, total: claim.photoUrls.length })}
              onPress={() => setOpenPhotoIndex(index)}
              style={tileStyles.tile}
            >
              <ClaimPhoto url={url} style={tileStyles.tile} />
            </Touchable>
          ))}
        </PhotoGrid>
      )}
      {claim.status === 'rejected' && <ContactOperatorLink label={t('claims.askAboutDecision')} />}
      {openPhotoIndex !== undefined && (
        <ClaimPhotoViewer
          urls={claim.photoUrls}
          index={openPhotoIndex}
          onIndexChange={setOpenPhotoIndex}
          onClose={() => setOpenPhotoIndex(undefined)}
        />
      )}
    </Card>
  );
}
