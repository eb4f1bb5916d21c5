import { join } from 'node:path';
import { maxFontScales } from '../../src/theme';
import { expect, test } from './support/fixtures';
import {
  doubleTextSize,
  findAxeViolations,
  findClippedText,
} from './support/layoutChecks';
import { SCREEN_TOURS } from './support/screenTour';

// With SCREENSHOT_DIRECTORY set, each screen is also saved there, from a taller viewport.
const { SCREENSHOT_DIRECTORY } = process.env;
const SHEET_ANIMATION_MS = 300;

const DISPLAYS = [
  { width: 430, fontScale: 1 },
  { width: 320, fontScale: 1 },
  { width: 320, fontScale: 2 },
];

for (const locale of ['ko-KR', 'en-US']) {
  for (const { width, fontScale } of DISPLAYS) {
    const displayName = `${locale}-${width}px-x${fontScale}`;
    test.describe(displayName, () => {
      test.use({
        locale,
        viewport: {
          width,
          height: SCREENSHOT_DIRECTORY ? 800 + 400 * (fontScale - 1) : 640,
        },
      });

      for (const [tourName, visitScreens] of Object.entries(SCREEN_TOURS)) {
        test(`${tourName} screens have no clipped text or serious axe finding`, async ({
          app,
          page,
        }) => {
          test.slow();
          await page.addInitScript({ path: require.resolve('axe-core') });
          if (fontScale === 2) {
            await page.addInitScript(doubleTextSize, maxFontScales);
          }
          await visitScreens(app, async screenName => {
            await page.waitForTimeout(SHEET_ANIMATION_MS);
            expect
              .soft(await page.evaluate(findClippedText), screenName)
              .toEqual([]);
            expect
              .soft(await page.evaluate(findAxeViolations), screenName)
              .toEqual([]);
            if (SCREENSHOT_DIRECTORY) {
              await page.screenshot({
                path: join(
                  SCREENSHOT_DIRECTORY,
                  displayName,
                  `${tourName}-${screenName}.png`,
                ),
              });
            }
          });
        });
      }
    });
  }
}

test('the checks report a clipped label and low contrast', async ({
  app,
  page,
}) => {
  await page.addInitScript({ path: require.resolve('axe-core') });
  await app.openPreview();
  const message = app.getText(app.strings.fridge.empty);
  await message.evaluate(({ style }) => style.setProperty('color', '#ccc'));
  expect(await page.evaluate(findAxeViolations)).toEqual([
    expect.stringContaining('color-contrast'),
  ]);
  await message.evaluate(({ style }) =>
    style.setProperty('white-space', 'nowrap'),
  );
  expect(await page.evaluate(findClippedText)).toEqual([
    app.strings.fridge.empty,
  ]);
});
