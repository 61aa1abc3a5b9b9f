import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCommand } from '../../scripts/runExpoCommand';

/** Matches a project module outside the app's source: `/dev/index.tsx`. */
const TOOLING_MODULE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|^\/(src|app)\/.*\.test\./;

let outputDirectory;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'pocketfold-export-'));
  runExpoCommand(['export', '--source-maps', '--output-dir', outputDirectory]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  function getBundlePath() {
    return readOutputJson('metadata.json').fileMetadata[platform].bundle;
  }

  function listModulePaths() {
    return readOutputJson(`${getBundlePath()}.map`).sources;
  }

  it('compiles to Hermes bytecode', () => {
    expect(path.extname(getBundlePath())).toBe('.hbc');
  });

  it('contains the device language model', () => {
    expect(listModulePaths()).toContain('/src/adapters/deviceLanguageModel.ts');
  });

  it('contains no dev or test module', () => {
    expect(
      listModulePaths().filter((modulePath) => TOOLING_MODULE_PATTERN.test(modulePath)),
    ).toEqual([]);
  });
});
