import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import type { VehicleSort } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { OptionSheet } from '../common/OptionSheet';
import { Touchable } from '../common/Touchable';

const SORTS: VehicleSort[] = ['ending_soonest', 'price_asc', 'price_desc', 'mileage_asc', 'mileage_desc'];

export function SortButton({ sort, onChange }: { sort: VehicleSort; onChange: (sort: VehicleSort) => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`common.sort.${sort}`);
  return (
    <>
      <Touchable aria-label={`${t('common.sort.title')}: ${label}`} onPress={() => setIsOpen(true)}>
        <Row gap="sm" style={styles.button}>
          <Icon icon={ArrowDownUp} size={15} color="accent" />
          <AppText variant="label">{label}</AppText>
        </Row>
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        title={t('common.sort.title')}
        options={SORTS.map(value => ({ value, label: t(`common.sort.${value}`) }))}
        value={sort}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { minHeight: sizes.touchTarget } });
