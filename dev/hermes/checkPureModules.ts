import assert from 'node:assert/strict';
import path from 'node:path';
import {loadFontsBase64} from './loadFontsBase64';
import {collectPureModuleResults} from './pureModuleResults';
import {runOnHermes} from './runOnHermes';

async function compareEngines(): Promise<void> {
  const fontsBase64 = await loadFontsBase64();
  const expectedResults = JSON.parse(
    JSON.stringify(await collectPureModuleResults(fontsBase64)),
  );
  assert.deepEqual(
    await runOnHermes(path.join(__dirname, 'pureModulesEntry.ts'), fontsBase64),
    expectedResults,
  );
  console.log(
    `Hermes and Node agree on: ${Object.keys(expectedResults).join(', ')}`,
  );
}

compareEngines().catch(error => {
  console.error(error);
  process.exit(1);
});
