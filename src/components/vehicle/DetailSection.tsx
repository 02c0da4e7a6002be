import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/headers';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/layout';

interface Props {
  title: string;
  /** Text at the trailing edge of the title. */
  note?: string;
  /** A control at the trailing edge of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function DetailSection({ title, note, action, children }: Props) {
  return (
    <Column style={styles.section}>
      <SectionHeader title={title}>
        {note && (
          <AppText variant="caption" color="textSecondary" align="right">
            {note}
          </AppText>
        )}
        {action}
      </SectionHeader>
      {children}
    </Column>
  );
}

interface MessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** The content of a section that has nothing to list. */
export function SectionMessage({ icon, tone = 'neutral', title, message }: MessageProps) {
  return (
    <Card>
      <Row gap="lg">
        <IconTile icon={icon} tone={tone} />
        <Column fill gap="xxs">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
