import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const EXPO_CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
const { dependencies } = require('../../package.json');

function runExpo(commandArguments, projectRoot) {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Returns the permissions that Gradle merges in from the dependencies' own manifests. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs.readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

describe('the resolved config', () => {
  let android;
  let ios;

  beforeAll(() => {
    const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], PROJECT_ROOT));
    ({ android, ios } = config._internal.modResults);
  });

  it('leaves Android only the permissions that the app uses', () => {
    const declarations = android.manifest.manifest['uses-permission'].map((element) => element.$);
    const permissions = new Set([...listLibraryPermissions(), ...declarations.map((entry) => entry['android:name'])]);
    declarations
      .filter((entry) => entry['tools:node'] === 'remove')
      .forEach((entry) => permissions.delete(entry['android:name']));

    expect([...permissions].sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('asks iOS for the camera and the photo library, and not for the microphone', () => {
    // expo-dev-launcher adds the local network key and removes it from release builds.
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])('gives the purpose in %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/string art.*never uploaded/);
  });

  it('turns off Android backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('excludes AsyncStorage from iOS backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('turns off over-the-air updates on Android', () => {
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('turns off over-the-air updates on iOS', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  it("gives Android's AsyncStorage room for 1000 of the largest designs, twice over", () => {
    // A pattern has at most 6001 nail indices of up to 4 bytes in JSON; the design and progress take under 1 kB.
    const requiredMb = (2 * 1000 * (6001 * 4 + 1000)) / 2 ** 20;
    const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

    expect(Number(property.value)).toBeGreaterThan(requiredMb);
  });

  it('adopts the scene life cycle that current Xcode requires', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });
});

describe('prebuild', () => {
  let copyDirectory;

  beforeAll(() => {
    copyDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'threadlight-prebuild-'));
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      fs.cpSync(path.join(PROJECT_ROOT, name), path.join(copyDirectory, name), { recursive: true });
    }
    fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(copyDirectory, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install'], copyDirectory);
  });

  afterAll(() => fs.rmSync(copyDirectory, { recursive: true }));

  function readGeneratedFile(relativePath) {
    return fs.readFileSync(path.join(copyDirectory, relativePath), 'utf8');
  }

  it('excludes the documents directory from iOS backup at launch', () => {
    expect(readGeneratedFile('ios/Threadlight/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]+\.documentDirectory[^}]+isExcludedFromBackup = true[^}]+setResourceValues/,
    );
  });

  it('generates an adaptive icon with a themed layer', () => {
    expect(readGeneratedFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });
});
