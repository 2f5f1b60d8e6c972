import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {findMatchingCues, getCueSearchText} from '../../domain/playback/lineSearch';
import type {Cue} from '../../types/cue';

/** Small enough that indexing one batch does not hold up a keystroke or a cue. */
const BATCH_SIZE = 500;

/** Returns the search text of each cue, or null while indexing runs in the background. */
function useSearchTexts(cues: Cue[]): string[] | null {
  const [searchTexts, setSearchTexts] = useState<string[] | null>(null);
  useEffect(() => {
    const texts: string[] = [];
    function indexBatch(): void {
      texts.push(...cues.slice(texts.length, texts.length + BATCH_SIZE).map(getCueSearchText));
      if (texts.length < cues.length) timer = setTimeout(indexBatch, 0);
      else setSearchTexts(texts);
    }
    let timer = setTimeout(indexBatch, 0);
    return () => clearTimeout(timer);
  }, [cues]);
  return searchTexts;
}

/** Returns `cues` itself for a blank query, and null while a query waits for the index. */
export function useLineSearch(cues: Cue[], query: string): Cue[] | null {
  const searchTexts = useSearchTexts(cues);
  const deferredQuery = useDeferredValue(query.trim());
  return useMemo(() => {
    if (deferredQuery === '') return cues;
    return searchTexts && findMatchingCues(cues, searchTexts, deferredQuery);
  }, [cues, searchTexts, deferredQuery]);
}
