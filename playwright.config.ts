import {defineConfig} from '@playwright/test';
import {previewConfiguration} from './dev/previewAutomation';

export default defineConfig(previewConfiguration, {testDir: 'test/e2e'});
