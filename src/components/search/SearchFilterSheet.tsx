import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import type { SearchCriteria } from '../../services/api/schema';
import { searchApi } from '../../services/api/searchApi';
import { omitEmptyCriteria } from '../../utils/searchCriteria';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { TextLink } from '../common/TextLink';
import { FilterOverview, type FilterPage } from './FilterOverview';
import { NameChecklist } from './NameChecklist';
import { RangeEditor } from './RangeEditor';

interface Props {
  isOpen: boolean;
  criteria: SearchCriteria;
  onApply: (criteria: SearchCriteria) => void;
  onClose: () => void;
}

/** Edits a draft of `criteria`. Its pages share one sheet, because iOS presents one modal at a time. */
export function SearchFilterSheet({ isOpen, criteria, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [editedCriteria, setEditedCriteria] = useState<SearchCriteria>();
  const [page, setPage] = useState<FilterPage>();
  const [isRangeValid, setIsRangeValid] = useState(true);
  const draft = editedCriteria ?? criteria;

  // Each response is cached under its own criteria, so a late one cannot replace a newer one.
  const debouncedDraft = useDebouncedValue(draft);
  const query = searchApi.useGetVehicleSummaryQuery(isOpen ? debouncedDraft : skipToken);
  const count = debouncedDraft === draft && isRangeValid ? query.currentData?.totalCount : undefined;
  const countValues = count === undefined ? undefined : { count, number: formatNumber(count) };

  function changeDraft(newDraft: SearchCriteria): void {
    setEditedCriteria(omitEmptyCriteria(newDraft));
  }

  function closePage(): void {
    setPage(undefined);
    setIsRangeValid(true);
  }

  function discardDraft(): void {
    closePage();
    setEditedCriteria(undefined);
  }

  function renderPage() {
    const props = { criteria: draft, onChange: changeDraft };
    if (page === undefined) {
      return <FilterOverview {...props} summary={query.data} onOpenPage={setPage} />;
    }
    if (page === 'make' || page === 'model') {
      const isLoading = count === undefined && !query.isError;
      return (
        <NameChecklist {...props} name={page} options={query.data?.facets[page]} isLoading={isLoading} />
      );
    }
    return <RangeEditor {...props} name={page} onValidityChange={setIsRangeValid} />;
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(`search.filters.${page ?? 'title'}`)}
      accessory={
        !page && (
          <TextLink label={t('search.filters.reset')} onPress={() => changeDraft({ query: draft.query })} />
        )
      }
      onClose={page ? closePage : onClose}
      onHidden={discardDraft}
      footer={
        page ? (
          <Button
            testID="close-filter-page"
            variant="light"
            label={countValues ? t('search.filters.doneWithCount', countValues) : t('common.done')}
            disabled={!isRangeValid}
            onPress={closePage}
          />
        ) : (
          <Button
            testID="apply-filters"
            label={countValues ? t('search.showCount', countValues) : t('search.filters.apply')}
            onPress={() => onApply(draft)}
          />
        )
      }
    >
      {query.isError && (
        <ErrorNotice title={t('search.filters.countsFailed')} error={query.error} onRetry={query.refetch} />
      )}
      {renderPage()}
    </BottomSheet>
  );
}
