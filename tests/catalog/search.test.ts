import {APP_VERSION} from '../../src/utils/appInfo';
import {
  API_KEY,
  createRecord,
  createRecords,
  reply,
  serveRecords,
  setUpCatalogServer,
} from './catalogServer';

const server = setUpCatalogServer();

function search(overrides = {}, signal?: AbortSignal) {
  return server.catalog.search(
    {query: 'Harbor', languageCode: 'fr', mediaType: 'all', page: 1, ...overrides},
    signal,
  );
}

async function mapRecords(...records: unknown[]) {
  server.handlers.search = serveRecords(records);
  return (await search()).results;
}

async function collectPages() {
  const pages = [await search()];
  while (pages.at(-1).hasMore) pages.push(await search({page: pages.length + 1}));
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
    await search(overrides);

    expect(server.requests[0].url).toBe(`/api/subtitles?${expectedQuery}`);
  });

  test('has explicit headers and no identifier', async () => {
    await search();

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

    expect((await search()).results).toHaveLength(1);
  });

  test('waits for the one before it', async () => {
    const controller = new AbortController();
    const arrival = server.holdNextRequest('search');
    const firstSearch = search({}, controller.signal).catch(() => undefined);
    await arrival;
    server.handlers.search = serveRecords([]);

    const secondSearch = search({query: 'Anchor'});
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
    await search();
    server.handlers.search = reply(400, {errors: ['Pagination too deep.'], status: 400});

    expect(await search({page: 3})).toMatchObject({hasMore: false, totalCount: 50});
  });

  test('resumes after a failed page', async () => {
    server.handlers.search = serveRecords(createRecords(200));
    await search();
    server.handlers.search = reply(502, '');
    await search({page: 3}).catch(() => undefined);
    server.handlers.search = serveRecords(createRecords(200));

    expect((await search({page: 3})).results[0].remoteId).toBe('41');
  });
});

describe('records', () => {
  test('a movie maps every field', async () => {
    const attributes = {ratings: 8.5, votes: 3, fps: 23.98, hearing_impaired: true};

    expect(await mapRecords(createRecord(7, attributes, {imdb_id: 12_345}))).toEqual([
      {
        remoteId: '7',
        title: 'Harbor',
        year: 2021,
        mediaType: 'movie',
        season: null,
        episode: null,
        episodeTitle: null,
        languageCode: 'fr',
        languageVariant: null,
        part: null,
        releaseName: 'Harbor.7.WEB',
        fileName: 'Harbor.7.WEB.srt',
        frameRate: 23.976,
        isHearingImpaired: true,
        downloadCount: 12,
        rating: 8.5,
        imdbId: 'tt0012345',
      },
    ]);
  });

  test('an episode is titled by its series', async () => {
    const feature = {
      feature_type: 'Episode',
      title: 'Low Tide',
      parent_title: 'Signals',
      season_number: 2,
      episode_number: 3,
    };

    expect(await mapRecords(createRecord(1, {}, feature))).toMatchObject([
      {title: 'Signals', episodeTitle: 'Low Tide', mediaType: 'series', season: 2, episode: 3},
    ]);
  });

  test('0 means unknown for the year, the frame rate and the rating', async () => {
    expect(await mapRecords(createRecord(1, {}, {year: 0}))).toMatchObject([
      {year: null, frameRate: null, rating: null},
    ]);
  });

  test('entities are decoded', async () => {
    expect(
      await mapRecords(createRecord(1, {release: 'A &amp; B'}, {title: 'Tom&#39;s'})),
    ).toMatchObject([{title: "Tom's", releaseName: 'A & B'}]);
  });

  test('the placeholder movie is titled by its release', async () => {
    expect(await mapRecords(createRecord(1, {}, {title: 'Empty Movie (SubScene)'}))).toMatchObject([
      {title: 'Harbor.1.WEB'},
    ]);
  });

  test('each part of a subtitle is a result', async () => {
    const files = [
      {file_id: 9, cd_number: 2},
      {file_id: 8, cd_number: 1},
    ];

    expect(await mapRecords(createRecord(1, {files}))).toMatchObject([
      {remoteId: '8', part: {number: 1, count: 2}},
      {remoteId: '9', part: {number: 2, count: 2}},
    ]);
  });

  test('null fields do not lose a record', async () => {
    const attributes = {
      release: null,
      download_count: null,
      fps: null,
      hearing_impaired: null,
      feature_details: null,
    };

    expect(await mapRecords(createRecord(1, attributes))).toMatchObject([
      {remoteId: '1', mediaType: 'unknown'},
    ]);
  });

  test('a bad record does not fail its page', async () => {
    expect(
      await mapRecords(null, {attributes: 4}, createRecord(1, {files: [{}]}), createRecord(2)),
    ).toMatchObject([{remoteId: '2'}]);
  });

  test('a record in another language is dropped', async () => {
    expect(await mapRecords(createRecord(1, {language: 'nl'}))).toEqual([]);
  });

  test.each([
    ['pt-BR', 'pt', 'Brazil'],
    ['zh-CN', 'zh', 'Simplified'],
    ['ea', 'es', 'Latin America'],
  ])('the language %s is %s, labelled %s', async (language, languageCode, languageVariant) => {
    server.handlers.search = serveRecords([createRecord(1, {language})]);

    expect((await search({languageCode})).results).toMatchObject([{languageCode, languageVariant}]);
  });

  test('exact titles come first, ignoring case and accents', async () => {
    const results = await mapRecords(
      createRecord(1, {}, {title: 'Harbor Lights'}),
      createRecord(2, {}, {title: 'HÄRBOR'}),
    );

    expect(results.map(result => result.remoteId)).toEqual(['2', '1']);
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

  await expect(search()).rejects.toMatchObject({code});
  expect(server.requests).toHaveLength(1);
});

test('an abort closes the connection', async () => {
  const controller = new AbortController();
  const arrival = server.holdNextRequest('search');
  const outcome = search({}, controller.signal).catch(error => error.code);
  const {disconnection} = await arrival;

  controller.abort();
  await disconnection;

  expect(await outcome).toBe('canceled');
});
