import uniqBy from 'lodash-es/uniqBy';
import type { AlertResponse } from '../../services/api/schema';

export interface AlertRowLayout {
  isFirstInGroup?: boolean;
  isLastInGroup?: boolean;
  /** Only the first row of an open lot offers to bid again. */
  hasLotActions?: boolean;
}

/** Returns the layout of each row by alert id. The unread and the read alerts each form a group. */
export function buildAlertRowLayouts(loadedAlerts: AlertResponse[]): Record<string, AlertRowLayout> {
  // An alert that was read between two page requests can be in both pages.
  const alerts = uniqBy(loadedAlerts, 'id');
  const alertsWithActions = uniqBy(
    alerts.filter(alert => alert.lot),
    'targetId',
  );
  return Object.fromEntries(
    alerts.map((alert, index) => [
      alert.id,
      {
        isFirstInGroup: alerts[index - 1]?.read !== alert.read,
        isLastInGroup: alerts[index + 1]?.read !== alert.read,
        hasLotActions: alertsWithActions.includes(alert),
      },
    ]),
  );
}
