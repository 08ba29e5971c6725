import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SCOREBEAM_FILE } from '../src/fileFormats/fileTypes';

function runExpo(commandArguments, projectDirectory = '.') {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

describe('the introspected configuration', () => {
  let infoPlist, manifest, gradleProperties;

  beforeAll(() => {
    const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
    const { ios, android } = config._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
    gradleProperties = android.gradleProperties;
  });

  function getPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();
  }

  it('asks Android only for the network, audio settings and vibration', () => {
    expect(getPermissions({ isRemoved: false })).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  });

  it('removes the Android permissions that libraries would add', () => {
    expect(getPermissions({ isRemoved: true })).toEqual([
      'AD_ID',
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('asks iOS only for the photo library, besides the development launcher’s local network', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it('runs nothing in the background', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(manifest.application[0].service).toBeUndefined();
  });

  it('turns Android backup off', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('raises the Android storage cap', () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  it('opens match files on iOS', () => {
    expect(infoPlist).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [{ LSItemContentTypes: [SCOREBEAM_FILE.uti] }],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: SCOREBEAM_FILE.uti,
          UTTypeTagSpecification: {
            'public.filename-extension': [SCOREBEAM_FILE.extension],
            'public.mime-type': [SCOREBEAM_FILE.mimeType],
          },
        },
      ],
    });
  });

  it.each(['VIEW', 'SEND'])('receives match files through Android %s intents', (action) => {
    const mimeTypes = manifest.application[0].activity[0]['intent-filter']
      .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data.flatMap(({ $ }) => $['android:mimeType'] ?? []));

    expect(mimeTypes).toEqual([SCOREBEAM_FILE.mimeType, 'application/zip', 'application/octet-stream']);
  });

  it('gives an external display its own scene delegate, and leaves the phone to Expo’s', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
        UIWindowSceneSessionRoleExternalDisplayNonInteractive: [
          { UISceneDelegateClassName: 'RNExternalSceneDelegate' },
        ],
      },
    });
  });

  it('leaves the layout direction to the language setting', () => {
    expect(Object.keys(infoPlist).filter((key) => key.startsWith('ExpoLocalization'))).toEqual([]);
  });
});

// Introspection skips the plugins that write files. Generating the projects needs no native SDK either.
describe('the generated native projects', () => {
  let projectDirectory;

  const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'scorebeam-prebuild-'));
    for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
      cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], projectDirectory);
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  it.each(['cloud-backup', 'device-transfer'])('exclude files and databases from Android’s %s', (section) => {
    const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const [, sectionRules] = rules.split(new RegExp(`</?${section}>`));

    expect(sectionRules).toContain('<exclude domain="file" path="."/>');
    expect(sectionRules).toContain('<exclude domain="database" path="."/>');
  });

  it('exclude crests from iCloud backups', () => {
    expect(readProjectFile('ios/Scorebeam/AppDelegate.swift')).toMatch(
      /"crests"[^}]*isExcludedFromBackup = true/,
    );
  });

  it('reset a stale Android intent before any module reads it', () => {
    expect(readProjectFile('android/app/src/main/java/app/scorebeam/MainActivity.kt')).toMatch(
      /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY[\s\S]*super\.onCreate/,
    );
  });

  it('explain the photo permission in Hebrew', () => {
    expect(readProjectFile('ios/Scorebeam/Supporting/he.lproj/InfoPlist.strings')).toMatch(
      /NSPhotoLibraryUsageDescription"? = "\p{Script=Hebrew}/u,
    );
  });

  it('declare no tracking in the privacy manifest', () => {
    expect(readProjectFile('ios/Scorebeam/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });
});
