import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

// Logged by libraries in the browser only.
const ALLOWED_CONSOLE_PATTERN =
  /useNativeDriver|element\.ref|pixRead|cannot be read/;

/** Every test also fails on a console error or a request that leaves this machine. */
export const test = baseTest.extend({
  app: async ({ page, context, locale, baseURL }, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !ALLOWED_CONSOLE_PATTERN.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await context.route(
      url => url.origin !== baseURL,
      route => {
        problems.push(`request to url=${route.request().url()}`);
        return route.abort();
      },
    );
    // The samples in dev/ are dated 5 January 2027.
    await page.clock.setSystemTime('2027-01-07T19:00:00+09:00');
    await provideFixture(new AppDriver(page, locale));
    expect(problems).toEqual([]);
  },
});

export { expect };
