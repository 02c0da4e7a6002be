import { useTranslation } from 'react-i18next';
import type { ClaimResponse } from '../../services/api/schema';
import { SectionHeader } from '../common/headers';
import { Column } from '../common/layout';
import { Notice } from '../common/Notice';
import { TextLink } from '../common/TextLink';
import { ClaimCard } from './ClaimCard';

interface Props {
  claims: ClaimResponse[] | undefined;
  hasLoadFailed: boolean;
  onRetry: () => void;
}

export function ClaimList({ claims, hasLoadFailed, onRetry }: Props) {
  const { t } = useTranslation();
  if (!claims && hasLoadFailed) {
    return (
      <Notice tone="warning" message={t('claims.loadFailed')}>
        <TextLink label={t('common.retry')} onPress={() => onRetry()} style={linkStyle} />
      </Notice>
    );
  }
  if (!claims?.length) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionHeader title={t('claims.listTitle')} />
      {claims.map(claim => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
    </Column>
  );
}

const linkStyle = { alignSelf: 'flex-start' } as const;
