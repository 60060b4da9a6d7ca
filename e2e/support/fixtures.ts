import { fileURLToPath } from 'node:url';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import FakeTimers from '@sinonjs/fake-timers';
import express from 'express';
import { fixedTranscriber } from '../../dev/stand-ins/fixedTranscriber';
import { sampleVehicleRecords } from '../../dev/stand-ins/sampleVehicleRecords';
import { createDealership, type Dealership } from '../../server/tests/support/createDealership';
import { startTestServer, type TestServer } from '../../server/tests/support/startTestServer';
import { recordingMailer } from './mailbox';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Serves the exported preview and the API from one origin. */
function servePreview(api) {
  return express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((request, response, next) =>
      request.get('Sec-Fetch-Mode') === 'navigate'
        ? response.sendFile('index.html', { root: PREVIEW_DIRECTORY })
        : next(),
    )
    .use(api);
}

interface Fixtures {
  /** A new, empty workspace. */
  dealership: Dealership;
  /** Another phone: a browser context with its own storage. */
  secondPage: Page;
  /** Moves the phone's and the server's clocks forward together, in place of waiting. */
  advanceClocks: (durationMs: number) => Promise<void>;
}

/** Collects uncaught errors and console warnings and errors, except Chromium's own notes of failed requests. */
function collectPageProblems(context: BrowserContext) {
  const problems: string[] = [];
  context.on('weberror', (webError) => problems.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !message.text().startsWith('Failed to load resource'))
      problems.push(`console ${message.type()}: ${message.text()}`);
  });
  return problems;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        hasWorker: true,
        providers: { vehicleRecords: sampleVehicleRecords, mailer: recordingMailer, transcriber: fixedTranscriber },
        wrapApp: servePreview,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  dealership: async ({ server }, provide) => provide(await createDealership(server)),
  async context({ context }, provide) {
    const problems = collectPageProblems(context);
    await provide(context);
    expect(problems).toEqual([]);
  },
  async advanceClocks({ page }, provide) {
    await page.clock.install();
    const serverClock = FakeTimers.install({ now: Date.now(), toFake: ['Date'], shouldAdvanceTime: true });
    await provide(async (durationMs) => {
      serverClock.tick(durationMs);
      await page.clock.fastForward(durationMs);
    });
    serverClock.uninstall();
  },
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    const problems = collectPageProblems(context);
    await provide(await context.newPage());
    await context.close();
    expect(problems).toEqual([]);
  },
});

export { expect };
