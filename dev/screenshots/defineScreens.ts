import {test, type Page} from '@playwright/test';
import path from 'node:path';
import {launchApp, type LaunchOptions} from '../previewAutomation';
import {scaleText} from './scaleText';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../out/screenshots');
const SETTLE_MS = 400;

type CaptureScreen = (name: string) => Promise<void>;

/**
 * Defines one run of the app. Each `captureScreen(name)` in `visitScreens` writes
 * out/screenshots/DEVICE/NAME-light.png and NAME-dark.png.
 */
export function defineScreens(
  title: string,
  options: LaunchOptions,
  visitScreens: (page: Page, captureScreen: CaptureScreen) => Promise<void>,
): void {
  test(title, async ({page}, {project}) => {
    await launchApp(page, options);
    await visitScreens(page, async name => {
      if (project.metadata.fontScale) {
        await page.waitForTimeout(SETTLE_MS);
        await scaleText(page, project.metadata.fontScale);
      }
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({colorScheme});
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: path.join(
            OUTPUT_DIRECTORY,
            project.name,
            `${name}-${colorScheme}.png`,
          ),
        });
      }
    });
  });
}
