import { isDeepStrictEqual } from 'node:util';
import plist, { type PlistObject } from 'plist';
import { concatenateFiles, filterFiles, getFileText, listCaptures, type ProjectFiles } from './project-files';
import { readXcodeTargets, type XcodeTarget } from './xcode-targets';

const APP_ID = '$(APP_ID)';
const APP_GROUP = `group.${APP_ID}`;
/** Values of dstSubfolderSpec. */
const PLUGINS_DESTINATION = 13;
const PRODUCTS_DESTINATION = 16;
const TYPE_DECLARATION = /^(?:final )?(?:class|enum|struct|typealias) (\w+)/gm;

/** The bundle ID of an embedded target must extend that of its host. */
const EXPECTED_TARGETS = [
  { name: 'PressureLog', directory: 'PressureLog', bundleId: APP_ID, hostName: null },
  { name: 'PressureLogWidget', directory: 'Widget', bundleId: `${APP_ID}.widget`, hostName: 'PressureLog' },
  { name: 'PressureLogWatch', directory: 'Watch', bundleId: `${APP_ID}.watchkitapp`, hostName: 'PressureLog' },
  {
    name: 'PressureLogComplication',
    directory: 'Complication',
    bundleId: `${APP_ID}.watchkitapp.widget`,
    hostName: 'PressureLogWatch',
  },
];

function* checkMembership(files: ProjectFiles, target: XcodeTarget, directory: string): Generator<string> {
  const memberPaths: string[] = [];
  for (const reference of [...target.sourcePaths, ...target.resourcePaths]) {
    const paths = [...files.keys()].filter((path) => path === reference || path.startsWith(`${reference}/`));
    if (paths.length === 0) yield `${target.name} refers to ${reference}, which does not exist`;
    memberPaths.push(...paths);
  }
  const requiredPath = new RegExp(`^ios/(${directory}/.*\\.(swift|mm|xcassets/.*)|Shared/Resources/.*)$`);
  for (const [path] of filterFiles(files, requiredPath)) {
    if (!memberPaths.includes(path)) yield `${path} is not in the target ${target.name}`;
  }

  const swiftPaths = memberPaths.filter((path) => path.endsWith('.swift'));
  const source = swiftPaths.map((path) => getFileText(files, path).replace(/\/\/ .*/g, '')).join('\n');
  const availableTypes = listCaptures(source, TYPE_DECLARATION);
  for (const type of listCaptures(concatenateFiles(files, /\.swift$/), TYPE_DECLARATION)) {
    if (new RegExp(`\\b${type}\\b`).test(source) && !availableTypes.includes(type)) {
      yield `${target.name} uses ${type} but does not compile its file`;
    }
  }
  for (const color of listCaptures(source, /Color\((?:named: )?"(\w+)"/g)) {
    if (!memberPaths.some((path) => path.includes(`/${color}.colorset/`))) {
      yield `${target.name} has no color named ${color}`;
    }
  }
}

function* checkIdentifiers(files: ProjectFiles, target: XcodeTarget, bundleId: string): Generator<string> {
  const readPlist = (path?: string): PlistObject => plist.parse(getFileText(files, `ios/${path}`)) as PlistObject;
  for (const settings of target.configurations) {
    const values = {
      ...settings,
      ...readPlist(settings.INFOPLIST_FILE),
      ...readPlist(settings.CODE_SIGN_ENTITLEMENTS),
    };
    const expectedValues = {
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
      AppGroupIdentifier: APP_GROUP,
      'com.apple.security.application-groups': [APP_GROUP],
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
      WKCompanionAppBundleIdentifier: values.WKApplication ? APP_ID : undefined,
    };
    for (const [key, expected] of Object.entries(expectedValues)) {
      if (!isDeepStrictEqual(values[key], expected)) yield `${key} of ${target.name} must be ${String(expected)}`;
    }
  }
}

function isEmbedded(target: XcodeTarget, host?: XcodeTarget): boolean {
  const { productPath } = target;
  const destination = productPath.endsWith('.appex') ? PLUGINS_DESTINATION : PRODUCTS_DESTINATION;
  return (
    host !== undefined &&
    host.dependencyNames.includes(target.name) &&
    host.embeddedProducts.some((product) => isDeepStrictEqual(product, { productPath, destination }))
  );
}

export function* checkXcodeProject(files: ProjectFiles): Generator<string> {
  const targets = readXcodeTargets(files);
  const findTarget = (name: string): XcodeTarget | undefined => targets.find((target) => target.name === name);
  for (const { name, directory, bundleId, hostName } of EXPECTED_TARGETS) {
    const target = findTarget(name);
    if (target === undefined) throw new Error(`project.pbxproj has no target named ${name}`);
    yield* checkMembership(files, target, directory);
    yield* checkIdentifiers(files, target, bundleId);
    if (hostName !== null && !isEmbedded(target, findTarget(hostName))) yield `${name} is not embedded in ${hostName}`;
  }
  for (const [path] of filterFiles(files, /\.(swift|mm)$/)) {
    if (!targets.some((target) => target.sourcePaths.includes(path))) yield `${path} is in no target`;
  }
}
