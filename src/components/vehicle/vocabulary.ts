import { t } from 'i18next';
import snakeCase from 'lodash-es/snakeCase';
import type en from '../../i18n/en.json';
import type { DamageItemOutput } from '../../services/api/schema';

type Vocabularies = typeof en.vehicle.vocabulary;
export type DamageArea = keyof Vocabularies['area'];

/** Ignores case, separators and word order: `Left rear door` equals `rear_left_door`. */
function normalizeTerm(text: string): string {
  return snakeCase(text).split('_').sort().join('_');
}

/** Returns the entry of `table` whose key is the term that the operator sent as `text`. */
export function findByTerm<Value>(table: Record<string, Value>, text: string): Value | undefined {
  const term = normalizeTerm(text);
  return Object.entries(table).find(([key]) => normalizeTerm(key) === term)?.[1];
}

/** Translates a known term. Any other text is returned unchanged. */
export function translateTerm(vocabulary: keyof Vocabularies, text: string): string {
  return findByTerm<string>(t(`vehicle.vocabulary.${vocabulary}`, { returnObjects: true }), text) ?? text;
}

/** `Scratch · Light` */
export function formatDamageSummary({ kind, severity }: DamageItemOutput): string {
  return `${translateTerm('kind', kind)} · ${translateTerm('severity', severity)}`;
}
