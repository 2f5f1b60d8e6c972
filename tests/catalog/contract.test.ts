// What the app relies on from any SubtitleCatalog, run against the adapter and the fake.
import {createFakeCatalog} from '../../dev/fakes/fakeCatalog';
import {CATALOG_RECORDS} from '../../dev/fixtures/catalogRecords';
import {readSrtDetectingEncoding} from '../../src/domain/srt/readSrt';
import {foldText} from '../../src/utils/foldText';
import {
  createRecord,
  installFakeTimeouts,
  reply,
  serveRecords,
  setUpCatalogServer,
} from './catalogServer';
import type {Handler} from './catalogServer';

const FAULT_HANDLERS: Record<string, Handler> = {
  timeout: () => undefined,
  unreachable: response => response.destroy(),
  rateLimited: reply(429, {message: 'API rate limit exceeded'}),
  quotaExhausted: reply(406, {remaining: 0}),
  keyRejected: reply(403, {message: 'You cannot consume this service'}),
  serverError: reply(503, '<html></html>'),
  invalidResponse: reply(200, '<html></html>'),
};

/** Serves the fake's records in the wire format, matching by title only. */
const serveFakeRecords: Handler = (response, request) => {
  const query = foldText(new URL(request.url, 'http://base').searchParams.get('query'));
  const records = CATALOG_RECORDS.filter(({title}) => foldText(title).includes(query)).map(result =>
    createRecord(
      Number(result.remoteId),
      {language: result.languageCode},
      {
        feature_type: result.mediaType === 'movie' ? 'Movie' : 'Episode',
        title: result.episodeTitle ?? result.title,
        parent_title: result.title,
        season_number: result.season,
        episode_number: result.episode,
      },
    ),
  );
  (query.length < 3 ? reply(400, {errors: ['Query is too short']}) : serveRecords(records))(
    response,
    request,
  );
};

const server = setUpCatalogServer();

const IMPLEMENTATIONS = {
  'the HTTPS adapter': (fault?: string) => {
    server.handlers.search = FAULT_HANDLERS[fault] ?? serveFakeRecords;
    server.handlers.link = FAULT_HANDLERS[fault] ?? server.handlers.link;
    return server.catalog;
  },
  'the fake': (fault = 'none') => createFakeCatalog({fault}),
};

const AMELIE = {query: 'Amelie', languageCode: 'fr', mediaType: 'movie', page: 1};

describe.each(Object.entries(IMPLEMENTATIONS))('%s', (_name, createCatalog) => {
  test('serves 20 results a page, without repeats', async () => {
    const catalog = createCatalog();

    const pages = [await catalog.search(AMELIE), await catalog.search({...AMELIE, page: 2})];

    expect(pages.map(({results, hasMore}) => [results.length, hasMore])).toEqual([
      [20, true],
      [7, false],
    ]);
    expect(new Set(pages.flatMap(page => page.results.map(result => result.remoteId))).size).toBe(
      27,
    );
  });

  test('filters by language and type', async () => {
    const {results} = await createCatalog().search({...AMELIE, mediaType: 'series'});

    expect(results).toMatchObject([{title: 'Amélie en cuisine', languageCode: 'fr'}]);
  });

  test.each([
    ['Dark S01E03', [3]],
    ['dark 1x03', [3]],
    ['Dark season 1', [1, 2, 3]],
  ])('filters %j by episode', async (query, episodes) => {
    const {results} = await createCatalog().search({
      query,
      languageCode: 'de',
      mediaType: 'all',
      page: 1,
    });

    expect(results).toMatchObject(episodes.map(episode => ({title: 'Dark', season: 1, episode})));
  });

  test('returns an empty page for no match', async () => {
    expect(await createCatalog().search({...AMELIE, query: 'Zzyzx'})).toEqual({
      results: [],
      hasMore: false,
      totalCount: 0,
    });
  });

  test('refuses a title of two characters', async () => {
    await expect(createCatalog().search({...AMELIE, query: 'Up'})).rejects.toMatchObject({
      code: 'queryTooShort',
    });
  });

  test('returns the details of a result', async () => {
    const catalog = createCatalog();
    const [result] = (await catalog.search(AMELIE)).results;

    expect(await catalog.details(result.remoteId)).toEqual(result);
  });

  test('rejects the details of an unknown id', async () => {
    await expect(createCatalog().details('1')).rejects.toMatchObject({code: 'subtitleNotFound'});
  });

  test('downloads valid SRT bytes, with progress and the quota', async () => {
    const options = {onProgress: jest.fn(), onQuota: jest.fn()};

    const bytes = await createCatalog().download('1001', options);

    expect(readSrtDetectingEncoding(bytes).cues).not.toEqual([]);
    expect(options.onProgress).toHaveBeenCalled();
    expect(options.onQuota).toHaveBeenCalledWith({
      remainingCount: expect.any(Number),
      resetsAt: expect.any(Number),
    });
  });

  test('cancels a download', async () => {
    const controller = new AbortController();
    const download = createCatalog('timeout').download('1001', {signal: controller.signal});

    controller.abort();

    await expect(download).rejects.toMatchObject({code: 'canceled'});
  });

  test('rejects a download with quotaExhausted', async () => {
    await expect(createCatalog('quotaExhausted').download('1001')).rejects.toMatchObject({
      code: 'quotaExhausted',
    });
  });

  describe.each([
    ['a search', catalog => catalog.search(AMELIE)],
    ['a download', catalog => catalog.download('1001')],
  ])('rejects %s', (_description, callCatalog) => {
    test.each(['unreachable', 'rateLimited', 'keyRejected', 'serverError', 'invalidResponse'])(
      'with %s',
      async code => {
        await expect(callCatalog(createCatalog(code))).rejects.toMatchObject({code});
      },
    );

    test('with timeout at 10 s', async () => {
      installFakeTimeouts();
      const onRejection = jest.fn();
      callCatalog(createCatalog('timeout')).catch(onRejection);

      await jest.advanceTimersByTimeAsync(9999);
      expect(onRejection).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);

      expect(onRejection).toHaveBeenCalledWith(expect.objectContaining({code: 'timeout'}));
    });
  });
});
