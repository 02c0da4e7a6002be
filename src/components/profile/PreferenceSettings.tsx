import Car from 'lucide-react-native/icons/car';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SettingsEditor } from '../../hooks/useSettings';
import { getLabel } from '../../i18n/labels';
import { Flag } from '../common/Flag';
import { PreferenceSheet } from './PreferenceSheet';
import { PreferredMakesSheet } from './PreferredMakesSheet';
import { SettingsGroup } from './SettingsGroup';
import { SettingsLink } from './SettingsRow';

const SHOWN_MAKE_COUNT = 2;
const SHOWN_FLAG_COUNT = 4;

/** Returns `+3` when three of `values` are not shown. */
function formatRemainder(values: string[], shownCount: number): string | undefined {
  return values.length > shownCount ? `+${values.length - shownCount}` : undefined;
}

function formatMakes(makes: string[]): string {
  const shownMakes = makes.slice(0, SHOWN_MAKE_COUNT).join(', ');
  return [shownMakes, formatRemainder(makes, SHOWN_MAKE_COUNT)].filter(Boolean).join(' ');
}

export function PreferenceSettings({ settings, saveSettings }: SettingsEditor) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'makes' | 'countries'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { preferredMakes: makes, preferredCountries: countries } = settings;
  return (
    <>
      <SettingsGroup title={t('profile.recommendations')}>
        <SettingsLink
          testID="preferred-makes"
          icon={Car}
          label={t('profile.preferredMakes')}
          value={makes.length > 0 ? formatMakes(makes) : t('profile.noneChosen')}
          disabled={!isOnline}
          onPress={() => setOpenSheet('makes')}
        />
        <SettingsLink
          testID="preferred-countries"
          icon={Globe}
          label={t('profile.preferredCountries')}
          value={
            countries.length > 0 ? formatRemainder(countries, SHOWN_FLAG_COUNT) : t('profile.noneChosen')
          }
          disabled={!isOnline}
          onPress={() => setOpenSheet('countries')}
        >
          {countries.slice(0, SHOWN_FLAG_COUNT).map(country => (
            <Flag key={country} country={country} />
          ))}
        </SettingsLink>
      </SettingsGroup>
      <PreferredMakesSheet
        isOpen={openSheet === 'makes'}
        savedValues={makes}
        onSave={preferredMakes => saveSettings({ preferredMakes })}
        onClose={closeSheet}
      />
      <PreferenceSheet
        isOpen={openSheet === 'countries'}
        title={t('profile.preferredCountries')}
        hint={t('profile.preferredCountriesHint')}
        options={Object.keys(t('common.country', { returnObjects: true }))}
        formatOption={country => getLabel('country', country)}
        renderIcon={country => <Flag country={country} />}
        savedValues={countries}
        onSave={preferredCountries => saveSettings({ preferredCountries })}
        onClose={closeSheet}
      />
    </>
  );
}
