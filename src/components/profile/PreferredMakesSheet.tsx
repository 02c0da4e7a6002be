import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchApi } from '../../services/api/searchApi';
import { AppText } from '../common/AppText';
import { ErrorNotice } from '../common/ErrorNotice';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { PreferenceSheet, type PreferenceSheetProps } from './PreferenceSheet';

export function PreferredMakesSheet(props: PreferenceSheetProps) {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = searchApi.useGetVehicleSummaryQuery({});
  const makes = data?.facets.make.map(option => option.value);

  function renderStatus(): ReactNode {
    if (makes) {
      return makes.length === 0 && <AppText color="textTertiary">{t('profile.noMakes')}</AppText>;
    }
    if (error && !isFetching) {
      return <ErrorNotice error={error} onRetry={refetch} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock height={36} />
        <SkeletonBlock height={36} />
        <SkeletonBlock width="60%" height={36} />
      </Skeleton>
    );
  }

  return (
    <PreferenceSheet
      title={t('profile.preferredMakes')}
      hint={t('profile.preferredMakesHint')}
      options={makes ?? []}
      {...props}
    >
      {renderStatus()}
    </PreferenceSheet>
  );
}
