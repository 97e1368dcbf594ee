import {ImportFileScreen} from '../../screens/importing/ImportFileScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type ImportingRoutes = {ImportFile: {accountId: string}};

export const importingScreens: ScreenDefinitions<ImportingRoutes> = {
  ImportFile: {component: ImportFileScreen, titleKey: 'importing.title'},
};
