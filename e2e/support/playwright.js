const { test: baseTest, expect } = require('@playwright/test');

const { AppPage } = require('./AppPage');
const { DevServer } = require('./DevServer');
const { TestTerminal } = require('./TestTerminal');

const LONG_TERMINAL_NAME = 'Terminal Portuaria Puerto General San Martín Muelle Norte II';

const test = baseTest.extend({
  hasLongNames: [false, { option: true }],

  server: [
    async ({}, provideFixture) => {
      const server = new DevServer();
      await server.start();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  terminal: [
    async ({ server, hasLongNames }, provideFixture) => {
      await server.reset();
      await provideFixture(await TestTerminal.create(server, hasLongNames ? { name: LONG_TERMINAL_NAME } : {}));
    },
    { auto: true },
  ],

  app: async ({ page, server, locale }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(`/?apiUrl=${server.url}`);
    await provideFixture(new AppPage(page, locale));
    expect(pageErrors).toEqual([]);
  },
});

module.exports = { expect, test };
