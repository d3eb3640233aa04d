import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from './apiClient';

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

afterEach(() => {
  server.close().closeAllConnections();
  jest.restoreAllMocks();
});

test.each([
  ["the service's error body", 404, '{"code":"terminal_not_found","message":""}', 'terminal_not_found'],
  ["a proxy's error page", 502, '<h1>Bad Gateway</h1>', 'service_unavailable'],
  ["a proxy's rate limit", 429, '', 'rate_limited'],
])('%s becomes an error code', async (_name, status, body, expectedCode) => {
  const url = await startServer((_request, response) => response.writeHead(status).end(body));

  await expect(createApiClient(url).listSlots('terminal')).rejects.toMatchObject({ code: expectedCode });
});

test("a captive portal's page is a network error, not a receipt", async () => {
  const url = await startServer((_request, response) =>
    response.setHeader('Content-Type', 'text/html').end('<h1>Recargá</h1>'),
  );

  await expect(createApiClient(url).downloadReceipt({ bookingId: 'booking' }, 'es')).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('a dropped connection is a network error', async () => {
  const url = await startServer((request) => request.socket.destroy());

  await expect(createApiClient(url).listSlots('terminal')).rejects.toMatchObject({ code: 'network_error' });
});

test('a response that stalls after its headers times out', async () => {
  const url = await startServer((_request, response) => response.writeHead(200).write('{'));

  await expect(createApiClient(url, 50).listSlots('terminal')).rejects.toMatchObject({ code: 'timeout' });
});

test('the default timeout is 15 seconds', async () => {
  const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout');
  const url = await startServer((_request, response) => response.end('{}'));

  await createApiClient(url).listSlots('terminal');

  expect(createTimeoutSignal).toHaveBeenCalledWith(15_000);
});

test('a receipt is requested in the given language', async () => {
  const url = await startServer((request, response) => response.end(request.headers['accept-language']));

  const bytes = await createApiClient(url).downloadReceipt({ bookingId: 'booking', taxpayerId: '20287654325' }, 'es');

  expect(Buffer.from(bytes).toString()).toBe('es');
});
