import { gunzipSync } from 'node:zlib';

import { createApi } from '@api/createApi';
import { createClient } from '@api/createClient';

import { buildEncounter, buildSegment } from '../support/factories';
import { startHttpServer } from '../support/startHttpServer';

let server;
let handleRequest;
let token;
let onUnauthorized;
let api;

beforeEach(async () => {
  server = await startHttpServer(response => handleRequest(response));
  token = 'first-token';
  onUnauthorized = jest.fn();
  api = createApi({
    baseUrl: server.baseUrl,
    getToken: () => token,
    onUnauthorized,
  });
});

afterEach(() => server.stop());

function setReply(status, body, headers) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  handleRequest = response => response.writeHead(status, headers).end(text);
}

const buildError = code => ({ code, message: 'for developers' });
const downloadFourBytes = () =>
  api.speechModels.downloadFileRange({
    modelId: 'en',
    fileName: 'tokens.txt',
    startByte: 2,
    endByte: 5,
  });

describe('requests', () => {
  test('carry the current token', async () => {
    setReply(204, '');
    token = 'second-token';

    await api.sessions.revokeSession('current');

    expect(server.requests[0].headers.authorization).toBe(
      'Bearer second-token',
    );
  });

  test('leave local fields on the device', async () => {
    handleRequest = response => response.end(server.requests[0].body);

    await api.encounters.upsertEncounter(
      buildEncounter({ syncState: 'pending' }),
    );

    expect(JSON.parse(server.requests[0].body)).not.toHaveProperty('syncState');
  });

  test('send segments as gzip with ISO times', async () => {
    setReply(200, { segments: [], deletedIds: [] });
    const segment = buildSegment({ text: '¿Le duele? 😀' });

    await api.segments.upsertSegments(segment.encounterId, [segment]);

    expect(JSON.parse(gunzipSync(server.requests[0].body))).toEqual({
      segments: [{ ...segment, updatedAt: '2026-03-02T10:00:00.000Z' }],
    });
  });

  test('download a byte range', async () => {
    setReply(206, 'cdef');

    const bytes = await downloadFourBytes();

    expect(server.requests[0].headers.range).toBe('bytes=2-5');
    expect([...bytes]).toEqual([99, 100, 101, 102]);
  });
});

test.each([
  ['a call that expects JSON', () => api.profile.getProfile()],
  ['a call that expects 204', () => api.encounters.deleteEncounter('a')],
  ['a file download', downloadFourBytes],
])("a captive portal's 200 fails %s", async (name, callApi) => {
  setReply(200, '<html>Accept the terms</html>');

  await expect(callApi()).rejects.toMatchObject({ code: 'invalid_response' });
});

describe('errors', () => {
  test.each([
    [502, buildError('model_failed'), 'model_failed'],
    [502, '<html>Bad gateway</html>', 'internal'],
    [413, '<html>Too large</html>', 'payload_too_large'],
    [410, '<html>Gone</html>', 'invalid_response'],
  ])('status %i with body %j has code %s', async (status, body, code) => {
    setReply(status, body);

    await expect(api.profile.getProfile()).rejects.toMatchObject({
      name: 'ApiError',
      code,
      status,
    });
  });

  test('a dropped connection has code network', async () => {
    handleRequest = response => response.destroy();

    await expect(api.profile.getProfile()).rejects.toMatchObject({
      code: 'network',
    });
  });

  test('a server that never answers has code timeout', async () => {
    handleRequest = () => {};
    const client = createClient({
      baseUrl: server.baseUrl,
      getToken: () => token,
    });

    await expect(
      client.sendRequest({ url: '/me', timeout: 1 }),
    ).rejects.toMatchObject({ code: 'timeout' });
  });

  test.each(['90', 'Mon, 02 Mar 2026 10:01:30 GMT'])(
    'Retry-After %s is 90 s',
    async retryAfter => {
      setReply(429, buildError('rate_limited'), {
        Date: 'Mon, 02 Mar 2026 10:00:00 GMT',
        'Retry-After': retryAfter,
      });

      await expect(api.profile.getProfile()).rejects.toMatchObject({
        retryAfterMs: 90000,
      });
    },
  );

  test('hold neither the token nor clinical text', async () => {
    setReply(200, { patientLabel: 'JD, room 4' });

    const error = await api.encounters
      .upsertEncounter(buildEncounter())
      .catch(reason => reason);

    expect(JSON.stringify([error, error.message, error.cause])).not.toMatch(
      /first-token|room 4/,
    );
  });
});

describe('onUnauthorized', () => {
  test.each([
    [buildError('unauthorized'), [['unauthorized']]],
    [buildError('account_deleted'), [['account_deleted']]],
    [buildError('invalid_code'), []],
    ['<html>Sign in to the Wi-Fi</html>', []],
  ])('after a 401 with body %j has calls %j', async (body, expectedCalls) => {
    setReply(401, body);

    await expect(api.profile.getProfile()).rejects.toThrow();

    expect(onUnauthorized.mock.calls).toEqual(expectedCalls);
  });

  test('is called when a file download gets a 401', async () => {
    setReply(401, buildError('unauthorized'));

    await expect(downloadFourBytes()).rejects.toThrow();

    expect(onUnauthorized).toHaveBeenCalled();
  });

  test("is not called for a late reply to an earlier session's token", async () => {
    setReply(401, buildError('account_deleted'));
    const reply = api.profile.getProfile();

    token = 'second-token';
    await expect(reply).rejects.toThrow();

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
