import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';

export const SERVICE_ICONS = { standard: Truck, express: Zap };
