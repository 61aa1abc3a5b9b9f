import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runExpoCommand } from '../runExpoCommand';

const CACHE_DIRECTORY = path.resolve('node_modules/.cache/pocketfold-hermes');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const BINARY_DIRECTORIES: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
};

function runHermes(hermesArguments: string[]): string {
  const host = `${process.platform}-${process.arch}`;
  const directory = BINARY_DIRECTORIES[host];
  if (!directory) {
    throw new Error(`hermes-engine-cli has no binary for host "${host}"`);
  }
  const executablePath = path.resolve('node_modules/hermes-engine-cli', directory, 'hermes');
  return execFileSync(executablePath, ['-w', ...hermesArguments], {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

/** Bundles `entryPath` with Metro in production mode, and returns the bundle's path. */
export function bundleForHermes(entryPath: string): string {
  const bundlePath = path.join(CACHE_DIRECTORY, `${entryPath.replaceAll('/', '-')}.js`);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runExpoCommand(
    [
      'export:embed',
      '--platform=ios',
      '--dev=false',
      '--minify=false',
      `--entry-file=${entryPath}`,
      `--bundle-output=${bundlePath}`,
    ],
    // Metro's cache key omits the transform profile, so this build has its own cache.
    { HERMES_TRANSFORM_PROFILE: 'hermes-v0', TMPDIR: CACHE_DIRECTORY },
  );
  return bundlePath;
}

/** Compiles to optimised bytecode, as a release build does, with `input` as `hermesInput`. */
export function compileForHermes(bundlePath: string, input: unknown = null): string {
  const scriptPath = `${bundlePath}.run.js`;
  const bytecodePath = `${bundlePath}.hbc`;
  const sources = [
    `globalThis.hermesInput = ${JSON.stringify(input)};`,
    readFileSync(path.join(__dirname, 'prelude.js'), 'utf8'),
    readFileSync(bundlePath, 'utf8'),
  ];
  writeFileSync(scriptPath, sources.join('\n'));
  runHermes(['-O', '-emit-binary', '-out', bytecodePath, scriptPath]);
  return bytecodePath;
}

/** Returns the JSON on the program's last line. The VM exits with 0 even after a stalled promise. */
export function runOnHermes(bytecodePath: string): unknown {
  const output = runHermes([bytecodePath]).trim();
  try {
    return JSON.parse(output.slice(output.lastIndexOf('\n') + 1));
  } catch (error) {
    throw new Error(`The Hermes program did not end with a JSON line. Output:\n${output}`, {
      cause: error,
    });
  }
}
