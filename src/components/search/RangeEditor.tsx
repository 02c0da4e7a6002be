import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { SearchCriteria } from '../../services/api/schema';
import { getServerTimeMs } from '../../services/realtime/serverClock';
import {
  formatBounds,
  formatRange,
  parseRange,
  type RangeName,
  type RangeSide,
} from '../../utils/searchRanges';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/layout';
import { TextField } from '../common/TextField';

const ERROR_DELAY_MS = 700;
const SIDES: RangeSide[] = ['minimum', 'maximum'];

function listPresets(name: RangeName): SearchCriteria[] {
  const year = new Date(getServerTimeMs()).getFullYear();
  return {
    registration: [2, 4, 6, 10].map(age => ({ registeredFrom: `${year - age}-01-01` })),
    mileage: [50_000, 100_000, 150_000, 200_000].map(mileageMax => ({ mileageMax })),
    price: [5000, 10_000, 20_000, 30_000].map(priceMax => ({ priceMax })),
  }[name];
}

interface Props {
  name: RangeName;
  criteria: SearchCriteria;
  /** An invalid range restores the initial bounds, so that a half-typed bound is never applied. */
  onChange: (criteria: SearchCriteria) => void;
  onValidityChange: (isValid: boolean) => void;
}

export function RangeEditor({ name, criteria, onChange, onValidityChange }: Props) {
  const { t } = useTranslation();
  const [initialCriteria] = useState(criteria);
  const [texts, setTexts] = useState(() => formatBounds(criteria, name));
  // A half-typed year or maximum is invalid, so the message waits for a pause in typing.
  const isSettled = useDebouncedValue(texts, ERROR_DELAY_MS) === texts;
  const errors = isSettled ? parseRange(name, texts).errors : {};

  function changeTexts(newTexts: typeof texts): void {
    const { bounds } = parseRange(name, newTexts);
    setTexts(newTexts);
    onValidityChange(bounds !== undefined);
    onChange({ ...initialCriteria, ...bounds });
  }

  return (
    <>
      <Row style={styles.fields}>
        {SIDES.map(side => (
          <Column key={side} fill>
            <TextField
              testID={`range-${side}`}
              label={t(`search.range.${side}`)}
              placeholder={t(`search.range.${name}.placeholder`)}
              inputMode="numeric"
              selectTextOnFocus
              maxLength={16}
              value={texts[side]}
              error={errors[side]}
              onChangeText={text => changeTexts({ ...texts, [side]: text })}
            />
          </Column>
        ))}
      </Row>
      <Row wrap gap="sm" role="radiogroup" style={styles.presets}>
        {[{}, ...listPresets(name)].map(preset => {
          const label = formatRange(preset, name) ?? t(`search.filters.any.${name}`);
          const presetTexts = formatBounds(preset, name);
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={SIDES.every(side => texts[side] === presetTexts[side])}
              onPress={() => changeTexts(presetTexts)}
            />
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  presets: { rowGap: 0 },
});
