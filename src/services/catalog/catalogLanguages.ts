import {UNKNOWN_LANGUAGE_CODE} from '../../domain/search/languages';
import type {TitleMetadata} from '../../types/records';

/** The catalog's codes that are not ISO 639-1, each with its language and its label. */
const VARIANTS = new Map<string, [languageCode: string, languageVariant: string | null]>([
  ['az-az', ['az', null]],
  ['az-zb', ['az', 'South']],
  ['ea', ['es', 'Latin America']],
  ['pm', ['pt', 'Mozambique']],
  ['pr', ['fa', 'Dari']],
  ['pt-br', ['pt', 'Brazil']],
  ['pt-pt', ['pt', 'Portugal']],
  ['sp', ['es', 'Europe']],
  ['ze', ['zh', 'Bilingual']],
  ['zh-ca', ['zh', 'Cantonese']],
  ['zh-cn', ['zh', 'Simplified']],
  ['zh-tw', ['zh', 'Traditional']],
]);

/** The catalog lists these languages only as variants. */
const UNLISTED_CODES = ['az', 'pt', 'zh'];

/** Returns every catalog code for an ISO 639-1 `languageCode`, sorted. */
export function toCatalogCodes(languageCode: string): string[] {
  const variantCodes = [...VARIANTS.keys()].filter(
    code => VARIANTS.get(code)?.[0] === languageCode,
  );
  const plainCodes = UNLISTED_CODES.includes(languageCode) ? [] : [languageCode];
  return [...plainCodes, ...variantCodes].sort();
}

export function fromCatalogCode(
  catalogCode: string | null,
): Pick<TitleMetadata, 'languageCode' | 'languageVariant'> {
  const code = catalogCode?.toLowerCase() ?? UNKNOWN_LANGUAGE_CODE;
  const [languageCode, languageVariant] = VARIANTS.get(code) ?? [code, null];
  return {languageCode, languageVariant};
}
