import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';

export function Footnote({ text, icon = Info }: { text: string; icon?: LucideIcon }) {
  return (
    <Row gap="sm" style={styles.footnote}>
      <Icon icon={icon} size={15} color="textTertiary" />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ footnote: { alignItems: 'flex-start' } });
