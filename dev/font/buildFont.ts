import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {FONT_FILE_NAMES} from '../../src/platform/adapters';
import {buildE13bFont} from './e13bFont';

const outputPath = path.join(
  __dirname,
  '../../src/assets/fonts',
  FONT_FILE_NAMES.micr,
);
writeFileSync(outputPath, buildE13bFont());
console.log(`Wrote ${outputPath}`);
