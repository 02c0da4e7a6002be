import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsJustExtended } from '../../hooks/useIsJustExtended';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLotPhase } from '../../hooks/useLiveLot';
import { useServerClock } from '../../hooks/useServerClock';
import type { LotState } from '../../services/api/schema';
import { Badge } from './Badge';

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;
const DAY_SEC = 86_400;
const SECONDS_SHOWN_BELOW_SEC = 10 * MINUTE_SEC;

/** Rounds down to whole minutes while seconds are not shown, so that the badge re-renders once a minute. */
function getDisplayedSeconds(targetTime: string, nowMs: number): number {
  const seconds = Math.max(0, Math.ceil((Date.parse(targetTime) - nowMs) / 1000));
  return seconds < SECONDS_SHOWN_BELOW_SEC ? seconds : seconds - (seconds % MINUTE_SEC);
}

function formatDuration(t: TFunction, seconds: number): string {
  const splitUnits = (majorSec: number, minorSec: number) => ({
    major: Math.floor(seconds / majorSec),
    minor: String(Math.floor((seconds % majorSec) / minorSec)).padStart(2, '0'),
  });
  if (seconds >= DAY_SEC) {
    return t('common.countdown.days', splitUnits(DAY_SEC, HOUR_SEC));
  }
  if (seconds >= HOUR_SEC) {
    return t('common.countdown.hours', splitUnits(HOUR_SEC, MINUTE_SEC));
  }
  return t(
    seconds < SECONDS_SHOWN_BELOW_SEC ? 'common.countdown.seconds' : 'common.countdown.minutes',
    splitUnits(MINUTE_SEC, 1),
  );
}

interface Props {
  targetTime: string;
  /** Counts down to a start, which is never urgent. */
  isStart?: boolean;
  extensionSec?: number;
  /** The tone while the end is not near. */
  defaultTone?: Tone;
}

/** Offline, a late bid can move the end unnoticed, so the badge names the time and does not count. */
export function CountdownBadge(props: Props) {
  return useIsOnline() ? <RunningCountdownBadge {...props} /> : <DueTimeBadge {...props} />;
}

function DueTimeBadge({ targetTime, isStart, defaultTone }: Props) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const time = moment().isSame(targetTime, 'day') ? formatTime(targetTime) : formatShortDate(targetTime);
  return (
    <Badge
      tone={defaultTone}
      label={t(isStart ? 'connection.dueToStart' : 'connection.dueToEnd', { time })}
    />
  );
}

function RunningCountdownBadge({ targetTime, isStart, extensionSec = 0, defaultTone = 'neutral' }: Props) {
  const { t } = useTranslation();
  const seconds = useServerClock(nowMs => getDisplayedSeconds(targetTime, nowMs));
  const time = formatDuration(t, seconds);
  if (isStart) {
    return <Badge icon={Clock} tone={defaultTone} label={t('common.countdown.startsIn', { time })} />;
  }
  if (seconds === 0) {
    return <Badge icon={Clock} tone={defaultTone} label={t('common.countdown.closing')} />;
  }
  if (seconds >= SECONDS_SHOWN_BELOW_SEC) {
    return <Badge isNumeric icon={Clock} tone={defaultTone} label={time} />;
  }
  return <Badge isNumeric icon={Timer} tone={seconds <= extensionSec ? 'danger' : 'warning'} label={time} />;
}

export function LotCountdownBadge({ lot }: { lot: LotState }) {
  const { t } = useTranslation();
  const phase = useLotPhase(lot);
  const isJustExtended = useIsJustExtended(lot);
  if (phase === 'ended') {
    return <Badge icon={Clock} label={t('common.countdown.ended')} />;
  }
  if (isJustExtended) {
    return <Badge icon={Timer} tone="danger" label={t('common.countdown.extended')} />;
  }
  const isStart = phase === 'upcoming';
  return (
    <CountdownBadge
      targetTime={isStart ? lot.startsAt : lot.lotEndsAt}
      isStart={isStart}
      extensionSec={lot.extensionSec}
    />
  );
}
