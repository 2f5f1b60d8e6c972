import {createRequire} from 'node:module';
import {join} from 'node:path';

interface ProjectObject {
  path?: string;
  fileRef?: string;
  files?: {value: string}[];
  buildSettings?: Record<string, unknown>;
}

function unquote(value: unknown): string {
  return String(value).replaceAll('"', '');
}

export function readXcodeProject() {
  // The package has no type declarations.
  const xcode = createRequire(join(process.cwd(), 'package.json'))('xcode');
  const project = xcode.project('ios/Cuelight.xcodeproj/project.pbxproj').parseSync();
  const sections: Record<string, Record<string, ProjectObject>> = project.hash.project.objects;

  function getPhasePaths(phaseName: string): string[] {
    const buildFiles = Object.values(sections[phaseName] ?? {}).flatMap(phase => phase.files ?? []);
    return buildFiles.map(({value: buildFileId}) => {
      const fileId = sections.PBXBuildFile?.[buildFileId]?.fileRef ?? '';
      return join('ios', unquote(sections.PBXFileReference?.[fileId]?.path));
    });
  }

  /** Returns the distinct values of a build setting across all configurations. */
  function getSettingValues(name: string): string[] {
    const configurations = Object.values(sections.XCBuildConfiguration ?? {});
    const values = configurations.flatMap(({buildSettings}) => buildSettings?.[name] ?? []);
    return [...new Set(values.map(unquote))];
  }

  return {
    sourcePaths: getPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: getPhasePaths('PBXResourcesBuildPhase'),
    getSettingValues,
  };
}
