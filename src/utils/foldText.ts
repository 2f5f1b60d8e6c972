const NON_ASCII = /[\u0080-\uffff]/;

/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const DIACRITICS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0655]/g;

/** Characters that Unicode does not decompose, with what a viewer types instead. */
const SUBSTITUTES: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const SUBSTITUTED_CHARACTERS = new RegExp(`[${Object.keys(SUBSTITUTES).join('')}]`, 'g');

/** Returns a form of `text` for comparisons that ignore case and accents. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(DIACRITICS, '')
    .replace(SUBSTITUTED_CHARACTERS, character => SUBSTITUTES[character] ?? character);
}
