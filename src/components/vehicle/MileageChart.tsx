import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { colors, fonts } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { VehicleDetail } from '../../services/api/schema';
import { getServerTimeMs } from '../../services/realtime/serverClock';
import { calculateMileageTicks, calculateYearTicks } from './chartAxes';

const HEIGHT = 112;
const PLOT = { top: 10, bottom: 90, left: 40, rightInset: 14 };
const LABEL_STYLE = { fontFamily: fonts.monoMedium, fontSize: 11, fill: colors.textTertiary };

/** One point per maintenance entry, from the first registration to a filled point for today. */
export function MileageChart({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const { formatKm } = useFormatters();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const entries = vehicle.maintenanceEntries.map(({ date, mileageKm }) => ({
    timeMs: Date.parse(date),
    mileageKm,
  }));
  const entryTimesMs = entries.map(entry => entry.timeMs);
  const origin = { timeMs: Math.min(Date.parse(vehicle.firstRegistration), ...entryTimesMs), mileageKm: 0 };
  const today = { timeMs: Math.max(getServerTimeMs(), ...entryTimesMs), mileageKm: vehicle.mileageKm };
  const readings = [origin, ...entries, today];
  const highestReadingKm = Math.max(...readings.map(reading => reading.mileageKm));
  const mileageTicks = calculateMileageTicks(highestReadingKm);
  const axisMaxKm = Math.max(highestReadingKm, ...mileageTicks);

  const plotWidth = width - PLOT.left - PLOT.rightInset;
  const getX = (timeMs: number) =>
    PLOT.left + (plotWidth * (timeMs - origin.timeMs)) / Math.max(today.timeMs - origin.timeMs, 1);
  const getY = (mileageKm: number) => PLOT.bottom - ((PLOT.bottom - PLOT.top) * mileageKm) / axisMaxKm;
  const linePath = `M${readings.map(({ timeMs, mileageKm }) => `${getX(timeMs)} ${getY(mileageKm)}`).join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('vehicle.maintenance.chart', { mileage: formatKm(vehicle.mileageKm) })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {mileageTicks.map(tickKm => (
            <G key={tickKm}>
              <Line x1={PLOT.left} x2={width} y1={getY(tickKm)} y2={getY(tickKm)} stroke={colors.border} />
              <Text x={PLOT.left - 8} y={getY(tickKm) + 4} textAnchor="end" {...LABEL_STYLE}>
                {tickKm === 0 ? '0' : t('vehicle.maintenance.thousands', { value: tickKm / 1000 })}
              </Text>
            </G>
          ))}
          {calculateYearTicks(origin.timeMs, today.timeMs).map(year => (
            <Text key={year} x={getX(Date.UTC(year, 0))} y={HEIGHT - 4} textAnchor="middle" {...LABEL_STYLE}>
              {year}
            </Text>
          ))}
          <Path d={`${linePath}V${PLOT.bottom}Z`} fill={`url(#${gradientId})`} />
          <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
          {entries.map(({ timeMs, mileageKm }, index) => (
            <Circle
              key={index}
              cx={getX(timeMs)}
              cy={getY(mileageKm)}
              r={3.5}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={2}
            />
          ))}
          <Circle
            cx={getX(today.timeMs)}
            cy={getY(today.mileageKm)}
            r={5}
            fill={vehicle.mileageGuaranteed ? colors.success : colors.accent}
            stroke={colors.surface}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
