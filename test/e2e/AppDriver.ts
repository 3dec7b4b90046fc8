import { test as baseTest, type Locator, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

const FIRST_RENDER_TIMEOUT_MS = 240_000;

/** Operates the browser preview as a reader does. A string name must match the whole label. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** `parameters` are those of the preview's URL, such as { library: 'sample' }. */
  async openPreview(parameters: Record<string, string> = {}) {
    // Without Metro's socket, a file saved during the test cannot reload the page.
    await this.page.routeWebSocket(/./, () => {});
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
    await this.getControl('tab', 'Library').waitFor({ timeout: FIRST_RENDER_TIMEOUT_MS });
  }

  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.locator('body').getByRole(role, { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.locator('body').getByText(text).filter({ visible: true });
  }

  /** Presses the last match, which is the one in an open sheet or dialog. */
  async pressControl(role: Role, name: string | RegExp) {
    await this.getControl(role, name).last().click();
  }

  async pressButton(name: string | RegExp) {
    await this.pressControl('button', name);
  }

  async pressTab(name: string | RegExp) {
    await this.pressControl('tab', name);
  }

  async fillField(label: string | RegExp, text: string) {
    await this.getControl('textbox', label)
      .or(this.getControl('searchbox', label))
      .last()
      .fill(text);
  }

  /** Presses the button that opens a picker, and chooses `file` in it. */
  async chooseFile(buttonName: string | RegExp, file: ChosenFile) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  /** Opens the dev panel, runs `operate` on it and closes it again. */
  async operateDevPanel(operate: (panel: Locator) => Promise<unknown>) {
    const panel = this.page.locator('.dev-panel');
    await panel.locator('summary').click();
    await operate(panel);
    await panel.locator('summary').click();
  }

  /** Works with the panel closed, so an open sheet keeps its focus. */
  async selectDevOption(label: string, value: string) {
    await this.page
      .locator(`.dev-panel select[aria-label="${label}"]`)
      .selectOption(value, { force: true });
  }

  async setOffline(isOffline: boolean) {
    await this.operateDevPanel((panel) =>
      panel.getByRole('checkbox', { name: 'Offline' }).setChecked(isOffline),
    );
  }
}

/** Provides `app`, and fails the test on an uncaught exception or a console.error call. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // Chromium's own messages, such as a failed request, have no arguments.
      if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
    });
    await runTest(new AppDriver(page));
    baseTest.expect(errors).toEqual([]);
  },
});
