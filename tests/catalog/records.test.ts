import {createRecord, serveRecords, setUpCatalogServer} from './catalogServer';

const server = setUpCatalogServer();

async function mapRecords(...records: unknown[]) {
  server.handlers.search = serveRecords(records);
  return (await server.search()).results;
}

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

  expect((await server.search({languageCode})).results).toMatchObject([
    {languageCode, languageVariant},
  ]);
});

test('exact titles come first, ignoring case and accents', async () => {
  const results = await mapRecords(
    createRecord(1, {}, {title: 'Harbor Lights'}),
    createRecord(2, {}, {title: 'HÄRBOR'}),
  );

  expect(results.map(result => result.remoteId)).toEqual(['2', '1']);
});
