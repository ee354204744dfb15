import { test as baseTest, expect } from '@playwright/test';
import { FakeGoogleControl } from './FakeGoogleControl';
import { PreviewApp } from './PreviewApp';

interface Fixtures {
  google: FakeGoogleControl;
  app: PreviewApp;
}

/** Each test starts with fresh mailboxes, and fails on an uncaught page error. */
export const test = baseTest.extend<Fixtures>({
  google: [
    async ({ request }, provideFixture) => {
      const google = new FakeGoogleControl(request);
      await google.reset();
      await provideFixture(google);
    },
    { auto: true },
  ],
  app: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provideFixture(new PreviewApp(page));
    expect(pageErrors.map(error => error.stack)).toEqual([]);
  },
});
