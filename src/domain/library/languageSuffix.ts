import {findLanguage} from '../search/languages';
import {LANGUAGES} from '../search/languageTable';

/** The ISO 639-2 codes that are common in subtitle file names, by ISO 639-1 code. */
const THREE_LETTER_CODES = {
  ar: 'ara', bg: 'bul', cs: 'cze ces', da: 'dan', de: 'ger deu', el: 'gre ell', en: 'eng',
  es: 'spa', fa: 'per fas', fi: 'fin', fr: 'fre fra', he: 'heb', hi: 'hin', hr: 'hrv', hu: 'hun',
  id: 'ind', it: 'ita', ja: 'jpn', ko: 'kor', nl: 'dut nld', no: 'nor nob', pl: 'pol',
  pt: 'por pob', ro: 'rum ron', ru: 'rus', sr: 'srp', sv: 'swe', th: 'tha', tr: 'tur', uk: 'ukr',
  vi: 'vie', zh: 'chi zho chs cht',
}; // prettier-ignore

const CODES_BY_ALIAS = new Map([
  ...Object.entries(THREE_LETTER_CODES).flatMap(([code, aliases]) =>
    aliases.split(' ').map(alias => [alias, code] as const),
  ),
  ...LANGUAGES.map(({code, name}) => [name.toLowerCase(), code] as const),
]);

/** A region or script can follow the language, as in `.pt-BR`. */
const TAGGED_SUFFIX = /[._-]([a-z]{2})[_-](?:[A-Z]{2}|br|pt|cn|tw|us|gb|Han[st]|419)$/;
const PLAIN_SUFFIX = /(?:[._-]| \[|\[| \()([A-Za-z]{2,13})[\])]?$/;
/** Players use these to mark a track, after the language. */
const TRACK_FLAGS = /(?:\.(?:forced|sdh|cc|default))+$/i;
const HEARING_IMPAIRED_FLAG = /(\.[a-z]{2,3})\.hi$/;

/** A capitalized code is a word of the title, as in "Dr.No" or "Let.It.Be". */
function findCode(suffix: string): string | undefined {
  const alias = suffix.toLowerCase();
  const isCapitalizedCode = suffix.length <= 3 && /^[A-Z][a-z]/.test(suffix);
  return isCapitalizedCode ? undefined : (findLanguage(alias)?.code ?? CODES_BY_ALIAS.get(alias));
}

/** Splits "Dark.720p.de" into "Dark.720p" and "de". Returns null without a language suffix. */
export function splitLanguageSuffix(baseName: string): {stem: string; languageCode: string} | null {
  const name = baseName
    .replace(TRACK_FLAGS, '')
    .replace(HEARING_IMPAIRED_FLAG, (flagged, suffix: string) =>
      findCode(suffix.slice(1)) ? suffix : flagged,
    );
  for (const pattern of [TAGGED_SUFFIX, PLAIN_SUFFIX]) {
    const match = pattern.exec(name);
    const languageCode = match && match.index > 0 && findCode(match[1] ?? '');
    if (match && languageCode) return {stem: name.slice(0, match.index), languageCode};
  }
  return null;
}
