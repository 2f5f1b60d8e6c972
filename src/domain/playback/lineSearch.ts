import type {Cue} from '../../types/cue';
import {foldText} from '../../utils/foldText';
import {stripMarkup} from '../srt/markup';

/** What a viewer cannot hear: line breaks, dialogue dashes and sentence punctuation. */
const SEPARATORS = /[\s,.!?;:…"“”«»¿¡–—-]+/g;

function toSearchText(text: string): string {
  return foldText(text).replace(SEPARATORS, ' ');
}

/** The text of `cue` in the form that `findMatchingCues` compares. */
export function getCueSearchText(cue: Cue): string {
  return toSearchText(stripMarkup(cue.text));
}

/** `searchTexts[i]` belongs to `cues[i]`. */
export function findMatchingCues(cues: Cue[], searchTexts: string[], query: string): Cue[] {
  const phrase = toSearchText(query).trim();
  if (phrase === '') return cues;
  return cues.filter((_cue, index) => searchTexts[index]?.includes(phrase));
}
