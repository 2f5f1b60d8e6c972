import {MAX_FILE_SIZE_BYTES} from '../../src/types/limits';
import {createSrtText} from '../support/factories';
import {API_KEY, installFakeTimeouts, reply, serveLink, setUpCatalogServer} from './catalogServer';

const QUOTA_BODY = {
  requests: 5,
  remaining: 0,
  message: 'You have downloaded your allowed 5 subtitles',
  reset_time_utc: '2030-05-01T23:59:59.000Z',
};
const RESET_TIME_MS = Date.UTC(2030, 4, 1, 23, 59, 59);

const server = setUpCatalogServer();

function download(options = {}) {
  return server.catalog.download('9001', options);
}

function countLinkRequests(): number {
  return server.requests.filter(request => request.method === 'POST').length;
}

test('asks for a link to the file as SRT', async () => {
  await download();

  expect(server.requests[0]).toMatchObject({
    method: 'POST',
    body: '{"file_id":9001,"sub_format":"srt"}',
    headers: {accept: 'application/json', 'api-key': API_KEY, 'content-type': 'application/json'},
  });
});

test('never sends the key to the link', async () => {
  await download();

  expect(server.requests[1].url).toBe('/file/token');
  expect(JSON.stringify(server.requests[1])).not.toContain(API_KEY);
});

test('turns cookies off on every request', async () => {
  await download();

  expect(server.sentRequests.map(request => request.withCredentials)).toEqual([false, false]);
});

test('refuses a link that is not HTTPS without fetching it', async () => {
  server.handlers.link = (response, request) =>
    serveLink({link: `http://${request.headers.host}/file/token`})(response, request);

  await expect(download()).rejects.toMatchObject({code: 'invalidResponse'});
  expect(server.requests).toHaveLength(1);
});

describe('progress', () => {
  test('reaches 1 when the length is known', async () => {
    server.handlers.file = reply(200, 'abcd', {'Content-Length': 4});
    const onProgress = jest.fn();

    await download({onProgress});

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('is null when the length is unknown', async () => {
    const onProgress = jest.fn();

    await download({onProgress});

    expect(onProgress).toHaveBeenLastCalledWith(null);
  });
});

describe('a file above 5 MB is aborted before it ends', () => {
  test('when its length is declared', async () => {
    server.handlers.file = response =>
      response.writeHead(200, {'Content-Length': MAX_FILE_SIZE_BYTES + 1}).write('1');

    await expect(download()).rejects.toMatchObject({code: 'fileTooLarge'});
  });

  test('when it is chunked', async () => {
    server.handlers.file = response => response.write(Buffer.alloc(MAX_FILE_SIZE_BYTES + 1));

    await expect(download()).rejects.toMatchObject({code: 'fileTooLarge'});
  });
});

describe('quota', () => {
  test('the last allowed download succeeds', async () => {
    server.handlers.link = serveLink({remaining: 0});
    const onQuota = jest.fn();

    await download({onQuota});

    expect(onQuota).toHaveBeenCalledWith({remainingCount: 0, resetsAt: RESET_TIME_MS});
  });

  test('a refusal reports the reset time', async () => {
    server.handlers.link = reply(406, {...QUOTA_BODY, remaining: -1});
    const onQuota = jest.fn();

    await download({onQuota}).catch(() => undefined);

    expect(onQuota).toHaveBeenCalledWith({remainingCount: 0, resetsAt: RESET_TIME_MS});
  });

  test.each([
    ['a server error', reply(503, '<html></html>')],
    ['a lost connection', response => response.destroy()],
  ])('a retry after %s in the transfer reuses the link', async (_description, failTransfer) => {
    server.handlers.file = failTransfer;
    await expect(download()).rejects.toThrow();
    server.handlers.file = reply(200, createSrtText());

    await download();

    expect(countLinkRequests()).toBe(1);
  });

  test('a retry after status 410 asks for a new link', async () => {
    server.handlers.file = reply(410, 'Link expired');
    await expect(download()).rejects.toMatchObject({code: 'serverError'});
    server.handlers.file = reply(200, createSrtText());

    await download();

    expect(countLinkRequests()).toBe(2);
  });

  test('a link is not reused after 3 hours', async () => {
    installFakeTimeouts();
    await download();
    jest.setSystemTime(Date.now() + 3 * 3_600_000);

    await download();

    expect(countLinkRequests()).toBe(2);
  });
});

test.each([
  [200, {message: 'Invalid file_id'}, 'subtitleNotFound'],
  [200, '<html>Sign in to Wi-Fi</html>', 'invalidResponse'],
  [400, 'Malformed parameter', 'serverError'],
  [401, {message: 'Invalid token', status: 401}, 'keyRejected'],
  [403, {message: 'You cannot consume this service'}, 'keyRejected'],
  [403, '<html>Forbidden</html>', 'keyRejected'],
  [406, QUOTA_BODY, 'quotaExhausted'],
  [406, {remaining: -1}, 'quotaExhausted'],
  [406, {...QUOTA_BODY, requests: 0}, 'quotaExhausted'],
  [406, {message: 'Invalid file_id'}, 'subtitleNotFound'],
  [406, '', 'quotaExhausted'],
  [429, {message: 'API rate limit exceeded', request_id: 'r1'}, 'rateLimited'],
  [429, QUOTA_BODY, 'quotaExhausted'],
  [502, '<html>Bad Gateway</html>', 'serverError'],
  [503, '<html>Unavailable</html>', 'serverError'],
])('status %i with %j is the error %s, and is not retried', async (status, body, code) => {
  server.handlers.link = reply(status, body);

  await expect(download()).rejects.toMatchObject({code});
  expect(server.requests).toHaveLength(1);
});
