import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '../../constants/theme';
import type { DamageItemOutput } from '../../services/api/schema';
import { calculateDamageMarkers, DIAGRAM_SIZE, MARKER_SIZE } from './damagePositions';

const BODY = 'M52 7C34 7 21 12 20 30L19 140C19 160 26 169 52 169S85 160 85 140L84 30C83 12 70 7 52 7Z';
const WINDSCREEN = 'M26 56Q52 44 78 56L73 74Q52 68 31 74Z';
const REAR_WINDOW = 'M32 135Q52 139 72 135L76 150Q52 157 28 150Z';
const SIDE_WINDOWS = 'M24 66L28 78V130L24 142ZM80 66L76 78V130L80 142Z';
const PANEL_LINES =
  'M31 74L32 135M73 74L72 135M19 97H28M85 97H76M19 124H28M85 124H76M33 16L29 50M71 16L75 50';
const MIRRORS = 'M20 60L11 63V67L20 66M84 60L93 63V67L84 66';
const LIGHTS = 'M24 22Q26 14 35 12M80 22Q78 14 69 12M24 156Q27 163 35 164M80 156Q77 163 69 164';
const WHEELS = [
  { x: 16, y: 26 },
  { x: 82, y: 26 },
  { x: 15, y: 122 },
  { x: 83, y: 122 },
];

export function DamageDiagram({ report }: { report: DamageItemOutput[] }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('vehicle.damage.diagram')}>
      <Svg {...DIAGRAM_SIZE}>
        {WHEELS.map(({ x, y }) => (
          <Rect key={`${x},${y}`} x={x} y={y} width={6} height={24} rx={2} fill={colors.borderStrong} />
        ))}
        <G stroke={colors.outline} strokeLinejoin="round" strokeLinecap="round">
          <Path d={MIRRORS} fill={colors.surfaceRaised} />
          <Path d={BODY} fill={colors.surfaceRaised} stroke={colors.textTertiary} strokeWidth={1.3} />
          <Path d={WINDSCREEN + REAR_WINDOW + SIDE_WINDOWS} fill={colors.surfaceSunken} />
          <Path d={PANEL_LINES} fill="none" strokeWidth={0.8} />
          <Path d={LIGHTS} fill="none" stroke={colors.textSecondary} strokeWidth={2} />
        </G>
        {calculateDamageMarkers(report).map(({ number, x, y }) => (
          <G key={number}>
            <Circle cx={x} cy={y} r={MARKER_SIZE / 2} fill={colors.warning} stroke={colors.warningSurface} />
            <Text
              x={x}
              y={y + 4}
              textAnchor="middle"
              fontFamily={fonts.extraBold}
              fontSize={11}
              fill={colors.textOnFill}
            >
              {number}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
