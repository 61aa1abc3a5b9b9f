import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { runExpoCommand } from '../../scripts/runExpoCommand';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

let projectDirectory;

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'pocketfold-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpoCommand(['prebuild', projectDirectory, '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readAndroidXml(relativePath) {
  return XML.parseXMLAsync(readGeneratedFile(`android/app/src/${relativePath}`));
}

async function readAndroidApplication() {
  return (await readAndroidXml('main/AndroidManifest.xml')).manifest.application[0];
}

describe('the Android project', () => {
  it('requests only the vibration permission in a release build', async () => {
    const manifests = await Promise.all(
      ['main', 'release'].map((name) => readAndroidXml(`${name}/AndroidManifest.xml`)),
    );
    const permissions = manifests
      .flatMap(({ manifest }) => manifest['uses-permission'])
      .map(({ $ }) => $);
    const removedNames = permissions
      .filter((permission) => permission['tools:node'] === 'remove')
      .map((permission) => permission['android:name']);

    const names = permissions
      .map((permission) => permission['android:name'])
      .filter((name) => !removedNames.includes(name));

    expect(names).toEqual(['android.permission.VIBRATE']);
  });

  it('turns backups off', async () => {
    expect((await readAndroidApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    async (section) => {
      const rules = (await readAndroidXml('main/res/xml/data_extraction_rules.xml'))[
        'data-extraction-rules'
      ];

      const domains = rules[section][0].exclude.map(({ $ }) => $.domain);

      expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    },
  );

  it('turns over-the-air updates off', async () => {
    expect((await readAndroidApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('the iOS project', () => {
  it('declares no permission, file sharing or background mode', () => {
    expect(readGeneratedFile('ios/Pocketfold/Info.plist')).not.toMatch(
      /UsageDescription|UIFileSharingEnabled|UIBackgroundModes/,
    );
  });

  it('has no entitlement, such as iCloud or push notifications', () => {
    expect(readGeneratedFile('ios/Pocketfold/Pocketfold.entitlements')).not.toContain('<key>');
  });

  it('turns over-the-air updates off', () => {
    expect(readGeneratedFile('ios/Pocketfold/Supporting/Expo.plist')).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });
});
