import { calculateDamageMarkers, MARKER_SIZE } from '../damagePositions';

function buildReport(areas: string[]) {
  return areas.map(area => ({ area, kind: 'dent', severity: 'light', description: '', photoUrl: null }));
}

test('an area typed as words has the position of its key', () => {
  expect(calculateDamageMarkers(buildReport(['Front bumper']))).toEqual([{ number: 1, x: 52, y: 11 }]);
});

test('an unknown area has no marker and keeps the numbering', () => {
  const markers = calculateDamageMarkers(buildReport(['Tow bar', 'bonnet']));

  expect(markers.map(marker => marker.number)).toEqual([2]);
});

test('two items in one area do not cover each other', () => {
  const [first, second] = calculateDamageMarkers(buildReport(['left_sill', 'left_sill']));

  expect(Math.hypot(first!.x - second!.x, first!.y - second!.y)).toBeGreaterThanOrEqual(MARKER_SIZE);
});
