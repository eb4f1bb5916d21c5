import {
  readInfoPlistStrings,
  readPlist,
  readText,
  readXmlElements,
} from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

function listElementNames(manifestPath, tagName, mergeRule) {
  return readXmlElements(manifestPath, tagName)
    .filter(element => (element['tools:node'] ?? 'merge') === mergeRule)
    .map(element => element['android:name'].replace('android.permission.', ''));
}

describe('Android', () => {
  it('declares only the camera, notifications and network access for Metro', () => {
    expect(listElementNames(MAIN_MANIFEST, 'uses-permission', 'merge')).toEqual(
      ['CAMERA', 'POST_NOTIFICATIONS', 'INTERNET'],
    );
    expect(
      listElementNames(RELEASE_MANIFEST, 'uses-permission', 'merge'),
    ).toEqual([]);
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(
      listElementNames(MAIN_MANIFEST, 'uses-permission', 'remove'),
    ).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SCHEDULE_EXACT_ALARM',
        'FOREGROUND_SERVICE',
        'ACCESS_NOTIFICATION_POLICY',
        'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      ]),
    );
  });

  it('removes network access and the metrics backend from a release', () => {
    expect(
      listElementNames(RELEASE_MANIFEST, 'uses-permission', 'remove'),
    ).toContain('INTERNET');
    expect(listElementNames(RELEASE_MANIFEST, 'service', 'remove')).toContain(
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    );
  });

  it('disables cloud backup', () => {
    const [application] = readXmlElements(MAIN_MANIFEST, 'application');
    expect(application['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  const info = readPlist('ios/Bapsem/Info.plist');
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  it('pins googleapis.com and its subdomains to a digest that no certificate has', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSPinnedDomains: {
        'googleapis.com': {
          NSIncludesSubdomains: true,
          NSPinnedLeafIdentities: [
            { 'SPKI-SHA256-BASE64': Buffer.alloc(32).toString('base64') },
          ],
        },
      },
    });
  });

  it('declares only the camera and the photo library', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(usageKeys)('has %s in English and Korean', key => {
    expect(readInfoPlistStrings('en')[key]).toBe(info[key]);
    expect(readInfoPlistStrings('ko')[key]).toMatch(/[가-힣]/);
  });

  it('compiles only the camera and notification permission handlers', () => {
    expect(readText('ios/Podfile')).toContain(
      "setup_permissions(['Camera', 'Notifications'])",
    );
  });

  it('has no entitlements, background modes or file sharing', () => {
    expect(readText('ios/Bapsem.xcodeproj/project.pbxproj')).not.toContain(
      'CODE_SIGN_ENTITLEMENTS',
    );
    expect(info).not.toHaveProperty('UIBackgroundModes');
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('ios/Bapsem/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
