import {defineConfig} from '@playwright/test';
import {DEVICE_SIZES} from '../preview/deviceSizes';
import {previewConfiguration} from '../previewAutomation';

export default defineConfig(previewConfiguration, {
  testMatch: '*.screens.ts',
  use: {deviceScaleFactor: 1.5, contextOptions: {reducedMotion: 'reduce'}},
  projects: [
    {name: 'phone', use: {viewport: DEVICE_SIZES.phone}},
    {name: 'tablet', use: {viewport: DEVICE_SIZES.tablet}},
    {name: 'smallPhone', use: {viewport: DEVICE_SIZES.smallPhone}},
    {
      name: 'largeText',
      use: {viewport: DEVICE_SIZES.phone},
      metadata: {fontScale: 2},
    },
  ],
});
