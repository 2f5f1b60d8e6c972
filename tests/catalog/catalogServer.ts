import {createServer} from 'node:http';
import type {IncomingHttpHeaders, ServerResponse} from 'node:http';
import NodeXMLHttpRequest from 'xhr2';
import {createHttpCatalog} from '../../src/services/catalog/httpCatalog';
import {createSrtText} from '../support/factories';

export const API_KEY = 'test-key';
/** The adapter accepts only HTTPS links. The test transport maps this origin to the server. */
const LINK_ORIGIN = 'https://files.catalog.test';

export interface ReceivedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Handler = (response: ServerResponse, request: ReceivedRequest) => void;

export function reply(status: number, body: string | object, headers = {}): Handler {
  return response =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
}

export function createRecord(fileId: number, attributes = {}, feature = {}) {
  return {
    id: String(fileId + 70_000),
    type: 'subtitle',
    attributes: {
      language: 'fr',
      release: `Harbor.${fileId}.WEB`,
      download_count: 12,
      ratings: 0,
      votes: 0,
      fps: 0,
      hearing_impaired: false,
      feature_details: {
        feature_type: 'Movie',
        title: 'Harbor',
        year: 2021,
        imdb_id: null,
        ...feature,
      },
      files: [{file_id: fileId, cd_number: 1, file_name: `Harbor.${fileId}.WEB`}],
      ...attributes,
    },
  };
}

export function createRecords(count: number) {
  return Array.from({length: count}, (_, index) => createRecord(index + 1));
}

/** Serves `records` in the catalog's pages, whatever the query. */
export function serveRecords(records: unknown[], perPage = 50): Handler {
  return (response, request) => {
    const page = Number(new URL(request.url, LINK_ORIGIN).searchParams.get('page') ?? 1);
    const offset = (page - 1) * perPage;
    const envelope = {
      total_pages: Math.ceil(records.length / perPage),
      total_count: records.length,
      per_page: perPage,
      page,
    };
    const handler =
      offset >= 1000
        ? reply(400, {errors: ['Pagination too deep.'], status: 400})
        : reply(200, {...envelope, data: records.slice(offset, offset + perPage)});
    handler(response, request);
  };
}

export function serveLink(overrides = {}): Handler {
  return reply(200, {
    link: `${LINK_ORIGIN}/file/token`,
    remaining: 4,
    reset_time_utc: '2030-05-01T23:59:59.000Z',
    ...overrides,
  });
}

/**
 * Installs an XMLHttpRequest that, like React Native's, may set User-Agent and sends cookies by
 * default.
 */
function installTransport(origin: string, sentRequests: object[]): void {
  globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
    _restrictedHeaders = {};
    withCredentials = true;

    open(method: string, url: string) {
      const loopbackUrl = url.replace(LINK_ORIGIN, origin);
      if (!loopbackUrl.startsWith(origin))
        throw new Error(`The url ${url} is not the test server's`);
      sentRequests.push(this);
      super.open(method, loopbackUrl);
    }
  };
}

async function startCatalogServer() {
  const handlers = {search: serveRecords([]), link: serveLink(), file: reply(200, createSrtText())};
  const requests: ReceivedRequest[] = [];
  const sentRequests: {withCredentials: boolean}[] = [];
  const server = createServer(async (message, response) => {
    const body = Buffer.concat(await message.toArray()).toString();
    const request = {method: message.method, url: message.url, headers: message.headers, body};
    requests.push(request);
    const apiHandler = request.url === '/api/download' ? handlers.link : handlers.search;
    (request.url.startsWith('/file/') ? handlers.file : apiHandler)(response, request);
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;
  installTransport(origin, sentRequests);
  const catalog = createHttpCatalog(
    {baseUrl: `${origin}/api`, apiKey: API_KEY},
    {getWallMs: () => Date.now(), getMonotonicMs: () => 0},
  );

  return {
    handlers,
    requests,
    sentRequests,
    catalog,
    search: (overrides = {}, signal?: AbortSignal) =>
      catalog.search(
        {query: 'Harbor', languageCode: 'fr', mediaType: 'all', page: 1, ...overrides},
        signal,
      ),
    /**
     * Makes `endpoint` hang. Resolves when a request arrives, with a promise of its disconnection.
     */
    holdNextRequest: (endpoint: keyof typeof handlers) =>
      new Promise<{disconnection: Promise<unknown>}>(resolve => {
        handlers[endpoint] = response =>
          resolve({disconnection: new Promise(onClose => response.on('close', onClose))});
      }),
    stop() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
}

/** Gives each test of the calling scope a new loopback server and an adapter that talks to it. */
export function setUpCatalogServer() {
  const server = {} as Awaited<ReturnType<typeof startCatalogServer>>;
  beforeEach(async () => void Object.assign(server, await startCatalogServer()));
  afterEach(() => {
    jest.useRealTimers();
    return server.stop();
  });
  return server;
}

/** Fakes `setTimeout` and `Date` only, so that sockets keep working. */
export function installFakeTimeouts(): void {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
}
