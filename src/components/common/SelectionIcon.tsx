import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Icon } from './Icon';

/** For a chip. Both states have an icon, so that a press does not change its width and move the others. */
export function SelectionIcon({ isSelected }: { isSelected: boolean }) {
  return <Icon icon={isSelected ? Check : Plus} size={14} color={isSelected ? 'accent' : 'textTertiary'} />;
}
