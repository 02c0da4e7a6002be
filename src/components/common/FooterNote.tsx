import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';

/** The line above a footer's button. */
export function FooterNote({ text, icon }: { text: string; icon?: LucideIcon }) {
  return (
    <Row gap="sm" style={styles.note}>
      {icon && <Icon icon={icon} size={14} color="textSecondary" />}
      <AppText variant="caption" color="textSecondary" align={icon ? undefined : 'center'}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { justifyContent: 'center' } });
