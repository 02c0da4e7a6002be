import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';

interface Props {
  text: string;
  icon?: LucideIcon;
  isCentered?: boolean;
}

export function Footnote({ text, icon = Info, isCentered }: Props) {
  return (
    <Row gap="sm" style={[styles.footnote, isCentered && styles.centered]}>
      <Icon icon={icon} size={15} color="textTertiary" />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  footnote: { alignItems: 'flex-start' },
  centered: { justifyContent: 'center' },
});
