import { useTranslation } from 'react-i18next';
import type { ClaimResponse } from '../../services/api/schema';
import { ErrorNotice } from '../common/ErrorNotice';
import { SectionHeader } from '../common/headers';
import { Column } from '../common/layout';
import { ClaimCard } from './ClaimCard';

interface Props {
  claims: ClaimResponse[] | undefined;
  error: unknown;
  onRetry: () => void;
}

export function ClaimList({ claims, error, onRetry }: Props) {
  const { t } = useTranslation();
  if (!claims && error) {
    return <ErrorNotice error={error} onRetry={onRetry} />;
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
