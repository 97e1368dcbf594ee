import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

export function resolvePath(...segments: string[]) {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readText(...segments: string[]) {
  return readFileSync(resolvePath(...segments), 'utf8');
}

/** Runs a Node script from the project's root and returns its standard output. */
export function runScript(scriptPath: string, ...args: string[]) {
  return execFileSync(process.execPath, [resolvePath(scriptPath), ...args], {
    cwd: resolvePath(),
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns the first capture group of each match, sorted. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]).sort();
}
