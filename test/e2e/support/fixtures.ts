import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './Phone';

export { expect };

/** Each phone has its own storage. An uncaught error in one fails the test. */
export const test = baseTest.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: async ({ page }, provide) => {
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.uncaughtErrors).toEqual([]);
  },
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const phone = new Phone(await context.newPage());
    await provide(phone);
    await context.close();
    expect(phone.uncaughtErrors).toEqual([]);
  },
});
