import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSendFeedback } from '../../hooks/useSendFeedback';
import { TextLink } from '../common/TextLink';

/** The last row of a card. It starts a message to the operator. */
export function ContactOperatorLink({ label }: { label: string }) {
  const sendFeedback = useSendFeedback();
  return <TextLink label={label} icon={ChevronRight} onPress={() => sendFeedback()} style={styles.link} />;
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -spacing.md } });
