const axios = require('axios');
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

const SERVER_BINARY_PATH = path.join(__dirname, '../.build/dev-server');

/** Tuesday 9 March 2027, 08:00 in Buenos Aires. */
const START_TIME = '2027-03-09T08:00:00-03:00';

async function readServerUrl(serverProcess) {
  for await (const line of createInterface({ input: serverProcess.stdout })) {
    const match = /^Slot service: (\S+)/.exec(line);
    if (match) return match[1];
  }
  throw new Error('the development server exited at start-up; check that MySQL is reachable at TEST_DATABASE_URL');
}

/** The Go development server, on a temporary MySQL database with a frozen clock. */
class DevServer {
  async start() {
    this.process = spawn(SERVER_BINARY_PATH, ['--temporary-database', '--no-seed', '--now', START_TIME], {
      env: { ...process.env, DATABASE_URL: '', HTTP_ADDR: '127.0.0.1:0', TZ: 'UTC' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.url = await readServerUrl(this.process);
    this.process.stdout.resume();
    this.http = this.createHttpClient();
  }

  /** Creates a client whose errors include the response's body. */
  createHttpClient(headers) {
    const http = axios.create({ baseURL: this.url, headers });
    http.interceptors.response.use(null, ({ config, message, response }) => {
      throw new Error(`${config.method} ${config.url}: ${message}: ${JSON.stringify(response?.data)}`);
    });
    return http;
  }

  async stop() {
    if (this.process.kill()) await once(this.process, 'exit');
  }

  async reset({ seed = false } = {}) {
    await this.setClock(START_TIME);
    await this.http.post('/dev/reset', { seed });
  }

  async setClock(now) {
    await this.http.put('/dev/clock', { now });
  }

  async addFault(fault) {
    await this.http.post('/dev/faults', fault);
  }

  /** Delays requests to `route` until clearFaults is called. */
  async suspendRoute(route) {
    await this.addFault({ route, kind: 'delay', delayMs: 60_000 });
  }

  async clearFaults() {
    await this.http.delete('/dev/faults');
  }

  /** Lists the app routes' requests since the last reset, or only those to `route`. */
  async listRequests(route) {
    const { data } = await this.http.get('/dev/requests');
    return data.requests.filter((request) => (route ? request.route === route : !request.path.startsWith('/operator')));
  }

  async listPushSends() {
    const { data } = await this.http.get('/dev/push/sends');
    return data.sends;
  }
}

module.exports = { DevServer, SERVER_BINARY_PATH, START_TIME };
