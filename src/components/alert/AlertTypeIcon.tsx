import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Gavel from 'lucide-react-native/icons/gavel';
import Package from 'lucide-react-native/icons/package';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { Tone } from '../../constants/theme';
import type { AlertResponse, AlertType } from '../../services/api/schema';
import { IconTile } from '../common/IconTile';

export const ALERT_ICON_SIZE = 40;

const APPEARANCE_BY_TYPE: Record<AlertType, { icon: LucideIcon; tone: Tone }> = {
  outbid: { icon: ArrowDown, tone: 'danger' },
  closing_soon: { icon: Timer, tone: 'warning' },
  won: { icon: Trophy, tone: 'success' },
  lot_withdrawn: { icon: Ban, tone: 'warning' },
  purchase_updated: { icon: Package, tone: 'accent' },
  saved_search: { icon: Bookmark, tone: 'accent' },
  new_auction: { icon: Gavel, tone: 'accent' },
};
const UNKNOWN_TYPE_APPEARANCE = { icon: Bell, tone: 'accent' };

/** A read alert loses its colour, except for a win. */
export function AlertTypeIcon({ alert }: { alert: AlertResponse }) {
  const { icon, tone } = APPEARANCE_BY_TYPE[alert.type] ?? UNKNOWN_TYPE_APPEARANCE;
  const isMuted = alert.read && alert.type !== 'won';
  return <IconTile icon={icon} tone={isMuted ? 'neutral' : tone} size={ALERT_ICON_SIZE} />;
}
