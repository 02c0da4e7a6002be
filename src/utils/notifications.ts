import * as s from 'superstruct';
import { getAlertText, getClosingText } from '../i18n/alertText';
import type { AlertResponse, AlertType, ClosingReminder } from '../services/api/schema';
import type { LocalNotification } from '../services/push/types';

const BIDDING_TYPES: AlertType[] = ['outbid', 'closing_soon', 'won', 'lot_withdrawn'];
const TYPES_WITH_ONE_NOTIFICATION_PER_LOT: AlertType[] = ['outbid', 'closing_soon'];

const recordIdSchema = s.pattern(s.string(), /^[\w-]+$/);

/** The `data` of a pressed notification. A scheduled reminder has no `alertId`. */
export const notificationDataSchema = s.type({
  type: s.string(),
  targetId: recordIdSchema,
  alertId: s.optional(recordIdSchema),
});

export function getLotNotificationId(type: AlertType, vehicleId: string): string {
  return `${type}-${vehicleId}`;
}

export function buildAlertNotification(alert: AlertResponse): LocalNotification {
  const { id: alertId, type, targetId } = alert;
  return {
    id: TYPES_WITH_ONE_NOTIFICATION_PER_LOT.includes(type) ? getLotNotificationId(type, targetId) : alertId,
    channel: BIDDING_TYPES.includes(type) ? 'bidding' : 'updates',
    ...getAlertText(alert),
    data: { type, targetId, alertId },
  };
}

/** Has the id of the server's `closing_soon` notification for the same lot, so that the user sees one. */
export function buildReminderNotification(reminder: ClosingReminder): LocalNotification {
  return {
    id: getLotNotificationId('closing_soon', reminder.vehicleId),
    channel: 'bidding',
    ...getClosingText(reminder.title, reminder.remindAt, reminder.lotEndsAt),
    data: { type: 'closing_soon', targetId: reminder.vehicleId },
  };
}
