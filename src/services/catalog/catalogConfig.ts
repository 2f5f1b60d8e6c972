import type {CatalogConfig} from './apiClient';

/** Returns null unless `baseUrl` is an HTTPS address and there is an `apiKey`. */
export function parseCatalogConfig(baseUrl = '', apiKey = ''): CatalogConfig | null {
  const config = {baseUrl: baseUrl.trim().replace(/\/+$/, ''), apiKey: apiKey.trim()};
  return /^https:\/\/./i.test(config.baseUrl) && config.apiKey !== '' ? config : null;
}
