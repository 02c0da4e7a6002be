import type { DamageItemOutput } from '../../services/api/schema';
import { findByTerm, type DamageArea } from './vocabulary';

export const DIAGRAM_SIZE = { width: 104, height: 176 };
export const MARKER_SIZE = 20;

/** Centres in the diagram, which shows the vehicle from above with its front at the top. */
const AREA_POSITIONS: Record<DamageArea, [x: number, y: number]> = {
  front_bumper: [52, 11],
  grille: [52, 20],
  left_headlight: [29, 16],
  right_headlight: [75, 16],
  bonnet: [52, 36],
  windscreen: [52, 62],
  roof: [52, 108],
  interior: [52, 86],
  rear_window: [52, 141],
  tailgate: [52, 154],
  left_tail_light: [28, 161],
  right_tail_light: [76, 161],
  rear_bumper: [52, 165],
  front_left_wing: [27, 38],
  front_right_wing: [77, 38],
  rear_left_wing: [26, 143],
  rear_right_wing: [78, 143],
  front_left_door: [21, 82],
  front_right_door: [83, 82],
  rear_left_door: [21, 110],
  rear_right_door: [83, 110],
  left_mirror: [11, 62],
  right_mirror: [93, 62],
  left_sill: [11, 96],
  right_sill: [93, 96],
  front_left_wheel: [12, 38],
  front_right_wheel: [92, 38],
  rear_left_wheel: [12, 134],
  rear_right_wheel: [92, 134],
};

export interface DamageMarker {
  /** The item's position in the report, from 1. */
  number: number;
  x: number;
  y: number;
}

/** An item with an unknown area gets no marker. One that would cover another moves aside. */
export function calculateDamageMarkers(report: DamageItemOutput[]): DamageMarker[] {
  const markers: DamageMarker[] = [];
  report.forEach(({ area }, index) => {
    const position = findByTerm(AREA_POSITIONS, area);
    if (!position) {
      return;
    }
    const [x, y] = position;
    const step = y < DIAGRAM_SIZE.height / 2 ? MARKER_SIZE : -MARKER_SIZE;
    const candidates = [
      { x, y },
      { x: x - MARKER_SIZE, y },
      { x: x + MARKER_SIZE, y },
      { x, y: y + step },
    ];
    const center = candidates.find(candidate => isVacant(candidate, markers)) ?? { x, y };
    markers.push({ number: index + 1, ...center });
  });
  return markers;
}

function isVacant({ x, y }: { x: number; y: number }, markers: DamageMarker[]): boolean {
  const isInside = Math.abs(x - DIAGRAM_SIZE.width / 2) <= (DIAGRAM_SIZE.width - MARKER_SIZE) / 2;
  return isInside && markers.every(marker => Math.hypot(marker.x - x, marker.y - y) >= MARKER_SIZE);
}
