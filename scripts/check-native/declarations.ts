import { concatenateFiles, getFileText, listCaptures, type ProjectFiles } from './project-files';

const INFO_PLIST = 'ios/PressureLog/Info.plist';
const ENTITLEMENTS = 'ios/PressureLog/PressureLog.entitlements';
const PODFILE = 'ios/Podfile';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PRIVACY_MANIFEST = 'ios/Shared/Resources/PrivacyInfo.xcprivacy';

/** For each text that marks the use of a capability in the code: what each file must then contain. */
const REQUIRED_DECLARATIONS: Record<string, Record<string, string[]>> = {
  CMAltimeter: { [INFO_PLIST]: ['NSMotionUsageDescription'] },
  HKHealthStore: { [INFO_PLIST]: ['NSHealthShareUsageDescription'], [ENTITLEMENTS]: ['com.apple.developer.healthkit'] },
  'UserDefaults(suiteName:': { [PRIVACY_MANIFEST]: ['1C8F.1'] },
  'PERMISSIONS.IOS.LOCATION_WHEN_IN_USE': {
    [INFO_PLIST]: ['NSLocationWhenInUseUsageDescription'],
    [PODFILE]: ['LocationWhenInUse'],
  },
  'PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION': { [MANIFEST]: ['android.permission.ACCESS_COARSE_LOCATION'] },
  requestNotifications: {
    [PODFILE]: ['Notifications'],
    [ENTITLEMENTS]: ['aps-environment'],
    [MANIFEST]: ['android.permission.POST_NOTIFICATIONS'],
  },
  'react-native-background-fetch': {
    [INFO_PLIST]: ['<string>fetch</string>', 'com.transistorsoft.fetch'],
    [MANIFEST]: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  },
  // The library links PHPhotoLibrary, so App Store Connect rejects an upload without the second key.
  'react-native-share': { [INFO_PLIST]: ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'] },
  'fetch(': { [MANIFEST]: ['android.permission.INTERNET'] },
  SleepSession: { [MANIFEST]: ['android.permission.health.READ_SLEEP'] },
  HeartRateVariabilityRmssd: { [MANIFEST]: ['android.permission.health.READ_HEART_RATE_VARIABILITY'] },
  RestingHeartRate: { [MANIFEST]: ['android.permission.health.READ_RESTING_HEART_RATE'] },
  ReadHealthDataHistory: { [MANIFEST]: ['android.permission.health.READ_HEALTH_DATA_HISTORY'] },
};

/** Verifies that the projects declare each permission, URL scheme and component name that the code uses. */
export function* checkDeclarations(files: ProjectFiles): Generator<string> {
  const source = concatenateFiles(files, /\.(swift|kt)$|(?<!\.test)\.tsx?$/);
  const permissions = [
    ...listCaptures(source, /(PERMISSIONS\.\w+\.\w+)/g),
    ...listCaptures(source, /readRecords\('(\w+)'/g),
  ];
  for (const permission of permissions) {
    if (!(permission in REQUIRED_DECLARATIONS)) yield `REQUIRED_DECLARATIONS has no entry for ${permission}`;
  }

  const requirements = Object.entries(REQUIRED_DECLARATIONS).filter(([usage]) => source.includes(usage));
  for (const scheme of listCaptures(source, /["'](?!http)(\w+):\/\/\w/g)) {
    requirements.push([`${scheme}://`, { [INFO_PLIST]: [`>${scheme}<`], [MANIFEST]: [`scheme="${scheme}"`] }]);
  }
  const { name } = JSON.parse(getFileText(files, 'app.json')) as { name: string };
  requirements.push([
    'The name in app.json',
    {
      'ios/PressureLog/AppDelegate.swift': [`withModuleName: "${name}"`],
      'android/app/src/main/java/com/pressurelog/MainActivity.kt': [`"${name}"`],
    },
  ]);

  for (const [usage, declarationsByPath] of requirements) {
    for (const [path, declarations] of Object.entries(declarationsByPath)) {
      const missingDeclarations = declarations.filter((text) => !getFileText(files, path).includes(text));
      yield* missingDeclarations.map((text) => `${usage} requires ${text} in ${path}`);
    }
  }
}
