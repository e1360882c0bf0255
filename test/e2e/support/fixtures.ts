import { test as baseTest, expect } from '@playwright/test';

/** Fails every test that causes a console error, a page error or a request to another host. */
export const test = baseTest.extend<{ expectedError: RegExp | undefined; pageMonitor: void }>({
  expectedError: [undefined, { option: true }],

  pageMonitor: [
    async ({ page, baseURL, expectedError }, runTest) => {
      const problems: string[] = [];
      const previewHost = new URL(baseURL!).host;
      const checkHost = (request: { url: () => string }) => {
        const { host } = new URL(request.url());
        if (host !== '' && host !== previewHost) problems.push(`Request to ${request.url()}`);
      };
      page.on('console', (message) => {
        if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
      });
      page.on('pageerror', (error) => problems.push(`Page error: ${error.stack}`));
      page.on('request', checkHost);
      page.on('websocket', checkHost);

      await runTest();

      expect(problems.filter((problem) => !expectedError?.test(problem))).toEqual([]);
    },
    { auto: true },
  ],
});
