import {readFileSync} from 'node:fs';
import path from 'node:path';

export function readBackupFixture(name: 'version1' | 'lighterEdition'): string {
  return readFileSync(
    path.join(__dirname, '../fixtures/backups', `${name}.json`),
    'utf8',
  );
}
