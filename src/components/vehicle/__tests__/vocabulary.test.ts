import '../../../i18n';
import { translateTerm } from '../vocabulary';

test.each(['rear_left_door', 'Rear left door', 'REAR-LEFT-DOOR', 'rearLeftDoor', 'Left rear door'])(
  'the area "%s" is translated',
  area => {
    expect(translateTerm('area', area)).toBe('Rear left door');
  },
);

test.each(['Anhängerkupplung', 'tow_bar', 'constructor', '{{count}} $t(common.back)', '???'])(
  'the unknown area "%s" is unchanged',
  area => {
    expect(translateTerm('area', area)).toBe(area);
  },
);
