import { Zoomable } from '@likashefqet/react-native-image-zoom';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { FullScreenModal } from '../common/FullScreenModal';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/layout';
import { ClaimPhoto } from './ClaimPhoto';

interface Props {
  urls: string[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function ClaimPhotoViewer({ urls, index, onIndexChange, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <FullScreenModal onClose={onClose}>
      <Row style={styles.bar}>
        <IconButton icon={X} label={t('common.close')} variant="outlined" onPress={onClose} />
      </Row>
      <View style={styles.frame}>
        <Zoomable key={index} isDoubleTapEnabled>
          <ClaimPhoto url={urls[index]} resizeMode="contain" style={styles.photo} />
        </Zoomable>
      </View>
      <Row spread style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label={t('claims.previousPhoto')}
          variant="outlined"
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <AppText variant="bodyStrong" aria-live="polite">
          {t('claims.photoPosition', { number: index + 1, total: urls.length })}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('claims.nextPhoto')}
          variant="outlined"
          disabled={index === urls.length - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </Row>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xl },
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: colors.background },
});
