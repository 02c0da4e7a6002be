import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Divider } from '../common/layout';

interface Props {
  title?: string;
  /** Shown between the title and the rows. */
  notice?: ReactNode;
  /** The rows. */
  children: ReactNode;
}

export function SettingsGroup({ title, notice, children }: Props) {
  return (
    <Column gap="md">
      {title && (
        <AppText variant="overline" color="textTertiary" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {notice}
      <Card isFlush>
        {Children.map(children, (row, index) => (
          <Fragment>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xxs, marginLeft: spacing.xxs },
  // Starts below the label, past the row's icon.
  divider: { marginLeft: 44 },
});
