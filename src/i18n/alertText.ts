import { t } from 'i18next';
import type { AlertParameters, AlertResponse } from '../services/api/schema';
import { getFormatters } from './formatters';
import { getLabel } from './labels';

const MINUTE_MS = 60_000;

export interface AlertText {
  title: string;
  body: string;
}

/** The text of an alert in the user's language, for the inbox and for its notification. */
export function getAlertText({ type, title: name, parameters, createdAt }: AlertResponse): AlertText {
  const amount = getFormatters().formatEur(parameters.amountEur ?? 0);
  switch (type) {
    case 'outbid':
      return { title: t('alerts.outbid.title'), body: t('alerts.outbid.body', { name, amount }) };
    case 'closing_soon':
      return getClosingText(name, createdAt, parameters.lotEndsAt ?? createdAt);
    case 'won':
      return { title: t('alerts.won.title', { name }), body: t('alerts.won.body', { amount }) };
    case 'lot_withdrawn':
      return { title: t('alerts.withdrawn.title'), body: t('alerts.withdrawn.body', { name }) };
    case 'new_auction':
      return {
        title: t('alerts.newAuction.title', { country: getLabel('country', parameters.country ?? '') }),
        body: t('alerts.newAuction.body', { name, count: parameters.lotCount ?? 0 }),
      };
    case 'saved_search':
      return getSavedSearchText(name, parameters);
    case 'purchase_updated':
      return { title: getPurchaseTitle(parameters), body: name };
    default:
      // A newer server can send a type that this version of the app does not know.
      return { title: t('alerts.unknownTitle'), body: name };
  }
}

export function getClosingText(name: string, remindedAt: string, lotEndsAt: string): AlertText {
  const minutesLeft = Math.round((Date.parse(lotEndsAt) - Date.parse(remindedAt)) / MINUTE_MS);
  return {
    title: t('alerts.closing.title', { count: Math.max(1, minutesLeft) }),
    body: t('alerts.closing.body', { name, time: getFormatters().formatTime(lotEndsAt) }),
  };
}

function getSavedSearchText(name: string, parameters: AlertParameters): AlertText {
  const matchCount = parameters.matchCount ?? 1;
  const vehicleNames = parameters.vehicleNames ?? [];
  const vehicles = vehicleNames.join(', ');
  const remainingCount = matchCount - vehicleNames.length;
  return {
    title: t('alerts.savedSearch.title', { name, count: matchCount }),
    body: remainingCount > 0 ? t('alerts.savedSearch.body', { vehicles, count: remainingCount }) : vehicles,
  };
}

function getPurchaseTitle({ status, claimStatus }: AlertParameters): string {
  const titles: Record<string, string | undefined> = t(
    claimStatus ? 'alerts.claimStatus' : 'alerts.purchaseStatus',
    { returnObjects: true },
  );
  return titles[claimStatus ?? status ?? ''] ?? t('alerts.purchaseUpdated');
}
