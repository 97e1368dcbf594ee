import {loadConfig, mergeConfig, runBuild} from 'metro';
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {OUTCOME_PREFIX, type HermesOutcome} from './hermesEntry';

const PROJECT_ROOT = path.join(__dirname, '../..');
const HERMES_PATH = path.join(
  path.dirname(require.resolve('hermes-engine-cli/package.json')),
  process.platform === 'darwin' ? 'osx-bin/hermes' : 'linux64-bin/hermes',
);
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

const executeFile = promisify(execFile);

/** Uses the app's own Metro and Babel configuration, without React Native's runtime. */
async function bundleEntry(entryPath: string): Promise<string> {
  const config = await mergeConfig(await loadConfig({cwd: PROJECT_ROOT}), {
    reporter: {update: () => undefined},
    resolver: {useWatchman: false},
    serializer: {
      getPolyfills: () => [],
      getModulesRunBeforeMainModule: () => [],
    },
  });
  const {code} = await runBuild(config, {
    entry: entryPath,
    platform: 'android',
    dev: false,
    minify: false,
  });
  return code;
}

/**
 * Bundles the TypeScript file `entryPath`, which calls `runHermesEntry`, compiles it to bytecode as a release
 * build does, and runs it on Hermes. `input` must be JSON. The engine has no WebAssembly, so no SQLite.
 */
export async function runOnHermes<Result>(
  entryPath: string,
  input: unknown = null,
): Promise<Result> {
  const script = [
    await readFile(path.join(__dirname, 'prelude.js'), 'utf8'),
    `var hermesInput = JSON.parse(${JSON.stringify(JSON.stringify(input))});`,
    await bundleEntry(entryPath),
  ].join('\n');
  const directory = await mkdtemp(path.join(tmpdir(), 'checkwright-hermes-'));
  try {
    const scriptPath = path.join(directory, 'entry.js');
    const bytecodePath = path.join(directory, 'entry.hbc');
    await writeFile(scriptPath, script);
    await executeFile(HERMES_PATH, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      scriptPath,
    ]);
    const {stdout} = await executeFile(HERMES_PATH, [bytecodePath], {
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    const line = stdout
      .split('\n')
      .find(candidate => candidate.startsWith(OUTCOME_PREFIX));
    const outcome: HermesOutcome<Result> = line
      ? JSON.parse(line.slice(OUTCOME_PREFIX.length))
      : {error: `no result in the output:\n${stdout}`};
    if ('error' in outcome) {
      throw new Error(`${entryPath} failed on Hermes: ${outcome.error}`);
    }
    return outcome.result;
  } finally {
    await rm(directory, {recursive: true});
  }
}
