import type { Locator, Page } from '@playwright/test';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './settings';

const SCREENSHOT_DIRECTORY = 'build/screenshots';
/** Long enough for a sheet, a drawer or a screen to finish opening. */
const TRANSITION_DURATION_MS = 600;
const DRAG_STEP_COUNT = 12;

export const BOTH_SIZES = { hasSmallVariant: true };

/** Drives the browser preview as a user does. */
export class PreviewApp {
  constructor(private readonly page: Page) {}

  async open({ player }: { player?: 'veteran' } = {}) {
    await this.page.goto(player ? `/?player=${player}` : '/');
  }

  /** Opens a new install, passes onboarding and signs in as `email`. */
  async signIn(email: string, options: { player?: 'veteran' } = {}) {
    await this.open(options);
    await this.pressButton('Next');
    await this.pressButton('Next');
    await this.grantAccess('Connect Gmail', email);
    await this.page.getByRole('tab', { name: 'Swipe' }).waitFor();
  }

  /** Presses the button that opens the consent page, and consents as `email`. */
  async grantAccess(buttonName: string | RegExp, email: string) {
    const popup = await this.openConsentPage(buttonName);
    await popup.getByRole('radio', { name: email }).check();
    await popup.getByRole('button', { name: 'Continue' }).click();
  }

  async openConsentPage(buttonName: string | RegExp): Promise<Page> {
    const popup = this.page.waitForEvent('popup');
    await this.pressButton(buttonName);
    return popup;
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Only the top card has a role, because the others are `aria-hidden`. */
  getTopCard(): Locator {
    return this.page.getByRole('button').and(this.page.getByTestId(/^card:/));
  }

  /** Drags a finger from the centre of `target`; the result lifts it. */
  async startDrag(target: Locator, { x = 0, y = 0 }) {
    // Waits until `target` stops moving and nothing covers it.
    await target.hover();
    const box = (await target.boundingBox())!;
    // Playwright's own touchscreen can only tap.
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
      const progress = step / DRAG_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          {
            x: box.x + box.width / 2 + x * progress,
            y: box.y + box.height / 2 + y * progress,
          },
        ],
      });
    }
    return () =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });
  }

  async drag(target: Locator, offset: { x?: number; y?: number }) {
    const endDrag = await this.startDrag(target, offset);
    await endDrag();
  }

  async setOnline(isOnline: boolean) {
    await this.page.context().setOffline(!isOnline);
  }

  /** The app notices at its next token refresh, which a reload forces. */
  async disconnectServer() {
    await this.page.route('/server/**', route => route.abort());
  }

  /** Reloads the app with a storage that cannot be read. */
  async failStorageReads() {
    await this.page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error('Injected storage read failure');
      };
    });
    await this.page.reload();
  }

  async failStorageWrites() {
    await this.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Injected storage write failure');
      };
    });
  }

  /**
   * Waits until `content` is visible, then writes `<name>.png`, and with
   * `hasSmallVariant` also `<name>.small.png`.
   */
  async capture(
    name: string,
    content: Locator | string | RegExp,
    { hasSmallVariant = false, delayMs = TRANSITION_DURATION_MS } = {},
  ) {
    const locator =
      typeof content === 'string' || content instanceof RegExp
        ? this.page.getByText(content)
        : content;
    await locator.filter({ visible: true }).first().waitFor();
    await this.writeScreenshot(name, delayMs);
    if (hasSmallVariant) {
      await this.page.setViewportSize(SMALL_PHONE_VIEWPORT);
      await this.writeScreenshot(`${name}.small`, delayMs);
      await this.page.setViewportSize(PHONE_VIEWPORT);
    }
  }

  private async writeScreenshot(name: string, delayMs: number) {
    // `delayMs` starts at the next frame, which a busy machine draws late.
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
    });
    await this.page.waitForTimeout(delayMs);
    await this.page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.png` });
  }
}
