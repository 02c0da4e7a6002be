import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row gap="sm" role="alert">
      <Icon icon={CircleAlert} size={15} color="danger" />
      <AppText variant="label" color="danger">
        {message}
      </AppText>
    </Row>
  );
}
