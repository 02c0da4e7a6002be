import { alertsApi } from '../services/api/alertsApi';

export function useUnreadAlertCount(): number {
  return alertsApi.useCountUnreadAlertsQuery().data?.unreadCount ?? 0;
}
