import type {SubtitleCatalog} from '../types/catalog';
import {useApp} from './AppContext';

/** For screens that only a search can lead to. */
export function useCatalog(): SubtitleCatalog {
  const {catalog} = useApp().services;
  if (!catalog) throw new Error('useCatalog requires a build with services.catalog');
  return catalog;
}
