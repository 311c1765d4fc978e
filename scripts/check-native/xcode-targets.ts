import { posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { getFileText, type ProjectFiles } from './project-files';

/** The properties that are read here, of all classes of project.pbxproj. Each string ID refers to another object. */
interface ProjectObject {
  isa: string;
  name: string;
  path?: string;
  children?: string[];
  mainGroup: string;
  targets: string[];
  target: string;
  productReference: string;
  dependencies: string[];
  buildPhases: string[];
  files: string[];
  fileRef: string;
  dstSubfolderSpec?: number;
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
}

export interface XcodeTarget {
  name: string;
  productPath: string;
  dependencyNames: string[];
  /** Paths in apps/mobile. */
  sourcePaths: string[];
  resourcePaths: string[];
  embeddedProducts: { productPath: string; destination?: number }[];
  /** The settings of each build configuration. */
  configurations: Record<string, string>[];
}

/** Throws if the project has a dangling reference. */
export function readXcodeTargets(files: ProjectFiles): XcodeTarget[] {
  const { objects, rootObject } = parse(getFileText(files, 'ios/PressureLog.xcodeproj/project.pbxproj'));
  function getObject(id: string): ProjectObject {
    if (objects?.[id] === undefined) throw new Error(`project.pbxproj refers to the undefined object ${id}`);
    return objects[id] as unknown as ProjectObject;
  }

  // A variant group, which holds the translations of one resource, has several paths.
  const pathsById = new Map<string, string[]>();
  function resolvePaths(id: string, parentPath: string): string[] {
    const { path = '', children } = getObject(id);
    const ownPath = posix.join(parentPath, path);
    const paths = children?.flatMap((childId) => resolvePaths(childId, ownPath)) ?? [ownPath];
    pathsById.set(id, paths);
    return paths;
  }
  const project = getObject(rootObject!);
  resolvePaths(project.mainGroup, 'ios');

  const listPhasePaths = (phase: ProjectObject): string[] =>
    phase.files.map(getObject).flatMap(({ fileRef }) => pathsById.get(fileRef) ?? fileRef);

  return project.targets.map(getObject).map((target) => {
    const filterPhases = (isa: string): ProjectObject[] =>
      target.buildPhases.map(getObject).filter((phase) => phase.isa === isa);
    const { buildConfigurations } = getObject(target.buildConfigurationList);
    return {
      name: target.name,
      productPath: `ios/${getObject(target.productReference).path}`,
      dependencyNames: target.dependencies.map((id) => getObject(getObject(id).target).name),
      sourcePaths: filterPhases('PBXSourcesBuildPhase').flatMap(listPhasePaths),
      resourcePaths: filterPhases('PBXResourcesBuildPhase').flatMap(listPhasePaths),
      embeddedProducts: filterPhases('PBXCopyFilesBuildPhase').flatMap((phase) =>
        listPhasePaths(phase).map((productPath) => ({ productPath, destination: phase.dstSubfolderSpec })),
      ),
      configurations: buildConfigurations.map((id) => getObject(id).buildSettings),
    };
  });
}
