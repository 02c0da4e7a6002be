import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BidList } from '../components/activity/BidList';
import { BidScopeButton } from '../components/activity/BidScopeButton';
import { TabHeader } from '../components/common/headers';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { PurchaseList } from '../components/purchase/PurchaseList';
import { spacing } from '../constants/theme';
import type { TabScreenProps } from '../navigation/types';
import type { BidScope } from '../services/api/schema';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';

const SECTIONS = ['bids', 'purchases'] as const;

export function ActivityScreen({ navigation, route }: TabScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const isAdmin = useAppSelector(state => selectUser(state)?.isAdmin);
  const [scope, setScope] = useState<BidScope>('company');
  const section = route.params?.section === 'purchases' ? 'purchases' : 'bids';
  return (
    <Screen>
      <TabHeader title={t('activity.title')}>
        {isAdmin && section === 'bids' && <BidScopeButton scope={scope} onChange={setScope} />}
      </TabHeader>
      <View style={styles.sections}>
        <SegmentedControl
          options={SECTIONS.map(value => ({ value, label: t(`activity.section.${value}`) }))}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'bids' ? <BidList scope={scope === 'mine' ? scope : undefined} /> : <PurchaseList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md } });
