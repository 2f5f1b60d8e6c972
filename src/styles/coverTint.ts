import {coverTints} from './theme';

/** The same `title` always gets the same pair of colors. */
export function getCoverTint(title: string): readonly [string, string] {
  const hash = [...title].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 3);
  return coverTints[hash % coverTints.length] ?? coverTints[0];
}
