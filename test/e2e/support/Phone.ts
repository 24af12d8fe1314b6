import type { Page } from '@playwright/test';
import type { PreviewPlatform } from '../../../dev/preview/createPreviewPlatform';
import { API_URL, PREVIEW_URL } from './addresses';

export interface LaunchOptions {
  /** An arrow function. It runs in the page before the app starts, outside the test's scope. */
  configurePlatform?: (platform: PreviewPlatform) => void | Promise<void>;
  /** Starts at onboarding. */
  isFirstLaunch?: boolean;
  apiUrl?: string;
}

/** One simulated phone. In `page.evaluate`, `window.preview` holds its stand-ins and its runtime. */
export class Phone {
  readonly uncaughtErrors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.uncaughtErrors.push(error));
  }

  /** Starts the app. A second call is a restart: stored data stays, and the stand-ins are new. */
  async launch(options: LaunchOptions = {}) {
    await this.loadPage(options);
    await this.page.waitForFunction(() => window.preview !== undefined);
  }

  /** Like `launch`, without waiting for the runtime. */
  async loadPage({ configurePlatform, isFirstLaunch, apiUrl = API_URL }: LaunchOptions) {
    await this.page.addInitScript(`window.configurePlatform = ${configurePlatform};`);
    if (!isFirstLaunch) {
      await this.page.addInitScript(() => {
        localStorage.appSettings ??= JSON.stringify({ hasCompletedOnboarding: true });
      });
    }
    await this.page.goto(`${PREVIEW_URL}/phone.html?api=${apiUrl}`);
  }

  openTab(name: 'Connect' | 'Sounds' | 'Live' | 'Tools' | 'Account') {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  /** Ignores the screens that stay mounted behind the current one. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  setOnline(isOnline: boolean) {
    return this.page.evaluate(value => window.preview!.platform.network.setOnline(value), isOnline);
  }
}
