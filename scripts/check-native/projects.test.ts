import { expect, it } from 'vitest';
import { readProjectFiles } from './project-files';
import { checkProjects } from './projects';

const files = readProjectFiles();

it('accepts the native projects', () => {
  expect(checkProjects(files)).toEqual([]);
});

it.each([
  ['syntax error', 'Watch/Face.swift', /}\s*$/, ''],
  ['lacks the field "level: Double?"', 'PressureSnapshot.swift', 'Double?', 'Double'],
  ['lacks the field "loggedFor: Int64"', 'WatchMessage.swift', 'Int64', 'Int'],
  ['has the extra field "units: String"', 'PressureSnapshot.kt', 'unit:', 'units:'],
  ['from the key "units"', 'SnapshotStore.kt', '"unit"', '"units"'],
  ['LogView.swift is not in the target', 'project.pbxproj', /\w+ \/\* LogView.swift in Sources \*\/,/, ''],
  ['uses TapQueue but does not compile', 'project.pbxproj', /\w+ \/\* TapQueue.swift in Sources \*\/,/, ''],
  ['PressureLogWatch is not embedded', 'project.pbxproj', /\w+ \/\* Embed Watch Content \*\/,/, ''],
  ['application-groups of PressureLogWidget', 'AppGroup.entitlements', 'group.$', 'group.other.$'],
  ['requires NSMotionUsageDescription', 'PressureLog/Info.plist', 'NSMotionUsageDescription', 'Other'],
  ['requires android.permission.health.READ_SLEEP', 'AndroidManifest.xml', 'READ_SLEEP', 'READ_STEPS'],
  ['no entry for PERMISSIONS.IOS.CAMERA', 'geolocation.ts', 'LOCATION_WHEN_IN_USE', 'CAMERA'],
  ['ja.lproj lacks the string "Logged"', 'ja.lproj/Localizable.strings', '"Logged"', '"Saved"'],
  ['id.outlook is not defined', 'pressure_widget.xml', '@+id/outlook', '@+id/other'],
])('reports: %s', (expected, pathSuffix, pattern, replacement) => {
  const [path, text] = [...files].find(([path]) => path.endsWith(pathSuffix));
  const mutatedFiles = new Map(files).set(path, text.replace(pattern, replacement));
  expect(checkProjects(mutatedFiles).join('\n')).toContain(expected);
});
