import i18next, { t } from 'i18next';
import memoize from 'lodash-es/memoize';
import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/it';
import 'moment/locale/nl';
import 'moment/locale/pl';
import { getServerTimeMs } from '../services/realtime/serverClock';

// Each locale import also makes itself moment's global locale.
moment.locale('en-gb');

function createFormatters(language: string) {
  const locale = language === 'en' ? 'en-GB' : language;
  const parseTime = (time: string | number) => moment(time).locale(locale);

  function createNumberFormatter(options: Intl.NumberFormatOptions): (value: number) => string {
    const format = new Intl.NumberFormat(locale, options);
    // The fonts lack the narrow no-break space of French numbers.
    return value => format.format(value).replace(/\u202f/g, '\u00a0');
  }

  const currency = { style: 'currency', currency: 'EUR' } as const;
  const formatNumber = createNumberFormatter({});

  return {
    formatNumber,
    formatEur: createNumberFormatter({ ...currency, minimumFractionDigits: 0, maximumFractionDigits: 0 }),
    formatEurWithCents: createNumberFormatter({ ...currency, maximumFractionDigits: 4 }),
    formatKm: (distanceKm: number) => `${formatNumber(distanceKm)}\u00a0km`,
    /** `03/2021` */
    formatRegistration: (date: string) => parseTime(date).format('MM/YYYY'),
    /** `Sep 2026` */
    formatMonth: (date: string) => parseTime(date).format('MMM YYYY'),
    /** `14:31` */
    formatTime: (time: string | number) => parseTime(time).format('HH:mm'),
    /** `9 Jan` */
    formatShortDate: (time: string | number) => parseTime(time).format(t('common.dateFormat.short')),
    /** `9 January` */
    formatLongDate: (time: string | number) => parseTime(time).format(t('common.dateFormat.long')),
    /** `Tuesday` */
    formatWeekday: (time: string | number) => parseTime(time).format('dddd'),
    /** `today 15:10`, `Wed 09:00` or `29 Dec 09:00` */
    formatDayAndTime: (time: string | number) =>
      parseTime(time).calendar(getServerTimeMs(), {
        sameDay: `[${t('common.today')}] HH:mm`,
        nextDay: `[${t('common.tomorrow')}] HH:mm`,
        lastDay: `[${t('common.yesterday')}] HH:mm`,
        nextWeek: 'ddd HH:mm',
        lastWeek: `${t('common.dateFormat.short')} HH:mm`,
        sameElse: `${t('common.dateFormat.short')} HH:mm`,
      }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

const getCachedFormatters = memoize(createFormatters);

export function getFormatters(language: string = i18next.language): Formatters {
  return getCachedFormatters(language);
}
