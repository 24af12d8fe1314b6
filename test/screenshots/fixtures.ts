import { test as e2eTest } from '../e2e/support/fixtures';
import { installFontScale } from './fontScale';

export { expect } from '../e2e/support/fixtures';

export const test = e2eTest.extend({
  page: async ({ page }, provide) => {
    await installFontScale(page);
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
