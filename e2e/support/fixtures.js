import { test as base, expect } from '@playwright/test';

const isOutside = ({ protocol, hostname }) =>
  protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname);

/** Answers every request that would leave this machine, and returns the list of their addresses. */
export async function keepLocal(context) {
  const addresses = [];
  await context.route(isOutside, (route) => {
    addresses.push(route.request().url());
    return route.fulfill({ contentType: 'text/html', body: '<title>Outside</title>' });
  });
  return addresses;
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  baseURL: ({}, use) => use(process.env.E2E_URL),

  outsideRequests: [async ({ context }, use) => use(await keepLocal(context)), { auto: true }],

  page: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

export { expect };
