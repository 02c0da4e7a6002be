import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { AlertBellButton } from '../alert/AlertBellButton';
import { Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { Avatar } from '../profile/Avatar';
import { SearchFieldButton } from '../search/SearchFieldButton';

export function HomeHeader({ userName }: { userName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Touchable
        testID="open-profile"
        aria-label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      >
        <Avatar name={userName} />
      </Touchable>
      <SearchFieldButton />
      <AlertBellButton />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md } });
