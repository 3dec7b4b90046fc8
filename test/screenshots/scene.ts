import { test, type AppDriver } from '../e2e/AppDriver';

const LAYOUTS = {
  phone: { width: 390, height: 844, textScale: '100', insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, textScale: '100', insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, textScale: '100', insets: { top: 24, bottom: 20 } },
  'large-text': { width: 390, height: 844, textScale: '200', insets: { top: 47, bottom: 34 } },
};
const SELECTED_LAYOUTS = process.env.SCREENSHOT_LAYOUTS?.split(',') ?? Object.keys(LAYOUTS);
const RENDER_DELAY_MS = 400;

async function applyLayout(
  app: AppDriver,
  { width, height, textScale }: (typeof LAYOUTS)['phone'],
) {
  await app.page.setViewportSize({ width, height });
  await app.selectDevOption('Text scale', textScale);
}

/** Adds captureState, which saves screenshots/<name>/<layout>-<appearance>.png for every variant. */
export const scene = test.extend<{ captureState: (name: string) => Promise<void> }>({
  captureState: async ({ app, page }, runScene) => {
    const devTools = await page.context().newCDPSession(page);
    const setInsets = (insets: { top: number; bottom: number }) =>
      devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await setInsets(LAYOUTS.phone.insets);

    await runScene(async (name) => {
      for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
        if (!SELECTED_LAYOUTS.includes(layoutName)) continue;
        await setInsets(layout.insets);
        await applyLayout(app, layout);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(RENDER_DELAY_MS);
          await page.screenshot({
            path: `screenshots/${name}/${layoutName}-${colorScheme}.png`,
            style: '.dev-panel, .dev-camera { display: none }',
          });
        }
      }
      await setInsets(LAYOUTS.phone.insets);
      await applyLayout(app, LAYOUTS.phone);
    });
  },
});
