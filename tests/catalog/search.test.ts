import {APP_VERSION} from '../../src/utils/appInfo';
import {API_KEY, createRecords, reply, serveRecords, setUpCatalogServer} from './catalogServer';

const server = setUpCatalogServer();

async function collectPages() {
  const pages = [await server.search()];
  while (pages.at(-1).hasMore) pages.push(await server.search({page: pages.length + 1}));
  return pages;
}

describe('the request', () => {
  test.each([
    [
      {query: 'The Paper Lighthouse', mediaType: 'movie'},
      'languages=fr&query=the+paper+lighthouse&type=movie',
    ],
    [
      {query: 'Dark S01E03'},
      'episode_number=3&languages=fr&query=dark&season_number=1&type=episode',
    ],
    [{query: 'Amélie & 100% +#?'}, 'languages=fr&query=am%C3%A9lie+%26+100%25+%2B%23%3F'],
    [{languageCode: 'pt'}, 'languages=pm%2Cpt-br%2Cpt-pt&query=harbor'],
    [{languageCode: 'zh'}, 'languages=ze%2Czh-ca%2Czh-cn%2Czh-tw&query=harbor'],
    [{languageCode: 'es'}, 'languages=ea%2Ces%2Csp&query=harbor'],
  ])('for %j is canonical', async (overrides, expectedQuery) => {
    await server.search(overrides);

    expect(server.requests[0].url).toBe(`/api/subtitles?${expectedQuery}`);
  });

  test('has explicit headers and no identifier', async () => {
    await server.search();

    expect(server.requests[0].headers).toEqual({
      accept: 'application/json',
      'api-key': API_KEY,
      'cache-control': 'no-store',
      'user-agent': `Cuelight v${APP_VERSION}`,
      // The transport adds these three.
      connection: expect.any(String),
      'content-length': '0',
      host: expect.any(String),
    });
  });

  test('follows a redirect', async () => {
    const serveOne = serveRecords(createRecords(1));
    server.handlers.search = (response, request) => {
      const handler =
        request.url === '/api/moved'
          ? serveOne
          : reply(301, '<html></html>', {Location: `http://${request.headers.host}/api/moved`});
      handler(response, request);
    };

    expect((await server.search()).results).toHaveLength(1);
  });

  test('waits for the one before it', async () => {
    const controller = new AbortController();
    const arrival = server.holdNextRequest('search');
    const firstSearch = server.search({}, controller.signal).catch(() => undefined);
    await arrival;
    server.handlers.search = serveRecords([]);

    const secondSearch = server.search({query: 'Anchor'});
    await new Promise(setImmediate);
    expect(server.sentRequests).toHaveLength(1);
    controller.abort();
    await Promise.all([firstSearch, secondSearch]);

    expect(server.requests).toHaveLength(2);
  });
});

describe('paging', () => {
  test('serves pages of 20 from pages of 50, fetching each once', async () => {
    server.handlers.search = serveRecords(createRecords(110));

    const pages = await collectPages();

    expect(pages.map(page => page.results.length)).toEqual([20, 20, 20, 20, 20, 10]);
    expect(server.requests).toHaveLength(3);
  });

  test('drops records that repeat across server pages', async () => {
    const records = createRecords(70);
    server.handlers.search = serveRecords([...records.slice(0, 50), ...records.slice(40)]);

    const pages = await collectPages();

    expect(pages.flatMap(page => page.results.map(result => Number(result.remoteId)))).toEqual(
      records.map((_, index) => index + 1),
    );
    expect(pages.at(-1).totalCount).toBe(70);
  });

  test.each([
    [50, 20],
    [60, 17],
  ])("with pages of %i stops at the server's page %i", async (perPage, expectedCount) => {
    server.handlers.search = serveRecords(createRecords(1500), perPage);

    await collectPages();

    expect(server.requests).toHaveLength(expectedCount);
  });

  test('ends if the server refuses a page as too deep', async () => {
    server.handlers.search = serveRecords(createRecords(200));
    await server.search();
    server.handlers.search = reply(400, {errors: ['Pagination too deep.'], status: 400});

    expect(await server.search({page: 3})).toMatchObject({hasMore: false, totalCount: 50});
  });

  test('resumes after a failed page', async () => {
    server.handlers.search = serveRecords(createRecords(200));
    await server.search();
    server.handlers.search = reply(502, '');
    await server.search({page: 3}).catch(() => undefined);
    server.handlers.search = serveRecords(createRecords(200));

    expect((await server.search({page: 3})).results[0].remoteId).toBe('41');
  });
});

test.each([
  [400, {errors: ['Query is too short'], status: 400}, 'queryTooShort'],
  [400, 'Malformed parameter', 'serverError'],
  [401, {message: 'Invalid token', status: 401}, 'keyRejected'],
  [403, {message: 'You cannot consume this service'}, 'keyRejected'],
  [403, '<html>Forbidden</html>', 'keyRejected'],
  [429, {message: 'API rate limit exceeded'}, 'rateLimited'],
  [502, '<html>Bad Gateway</html>', 'serverError'],
  [503, '', 'serverError'],
  [200, '<html>Sign in to Wi-Fi</html>', 'invalidResponse'],
  [200, {data: 'none'}, 'invalidResponse'],
])('status %i with %j is the error %s, and is not retried', async (status, body, code) => {
  server.handlers.search = reply(status, body);

  await expect(server.search()).rejects.toMatchObject({code});
  expect(server.requests).toHaveLength(1);
});

test('an abort closes the connection', async () => {
  const controller = new AbortController();
  const arrival = server.holdNextRequest('search');
  const outcome = server.search({}, controller.signal).catch(error => error.code);
  const {disconnection} = await arrival;

  controller.abort();
  await disconnection;

  expect(await outcome).toBe('canceled');
});
