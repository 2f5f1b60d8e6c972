import {foldText} from '../../utils/foldText';
import {LANGUAGES} from './languageTable';
import type {Language} from './languageTable';

export const UNKNOWN_LANGUAGE_CODE = 'und';
const FALLBACK_LANGUAGE_CODE = 'en';
const COMMON_CODES = ['en', 'es', 'fr', 'de', 'pt', 'it', 'ar', 'zh', 'ru', 'ja', 'ko', 'hi'];

/** Codes that devices report for a language that the catalog lists under another. */
const LOCALE_ALIASES = new Map(
  Object.entries({nb: 'no', nn: 'no', fil: 'tl', iw: 'he', in: 'id', yue: 'zh'}),
);
const LANGUAGES_BY_CODE = new Map(LANGUAGES.map(language => [language.code, language]));

export function findLanguage(code: string): Language | undefined {
  return LANGUAGES_BY_CODE.get(code);
}

export function getLanguageName(code: string): string {
  return findLanguage(code)?.name ?? 'Unknown language';
}

/** Returns the language of `locale` if the catalog has it, and English otherwise. */
export function getDefaultLanguageCode(locale: string): string {
  const [subtag = ''] = locale.toLowerCase().split(/[-_]/);
  return findLanguage(LOCALE_ALIASES.get(subtag) ?? subtag)?.code ?? FALLBACK_LANGUAGE_CODE;
}

/** Returns the languages whose name contains `query`, preferred and common ones first. */
export function findLanguages(query: string, preferredCodes: string[]): Language[] {
  const foldedQuery = foldText(query.trim());
  const preferredLanguages = [...preferredCodes, ...COMMON_CODES].flatMap(
    code => findLanguage(code) ?? [],
  );
  return [...new Set([...preferredLanguages, ...LANGUAGES])].filter(({name, nativeName}) =>
    foldText(`${name} ${nativeName}`).includes(foldedQuery),
  );
}
