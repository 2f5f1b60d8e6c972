import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename, dirname, extname} from 'node:path';
import {MAX_FILE_SIZE_BYTES} from '../../src/types/limits';
import {APPLICATION_ID} from '../../src/utils/appInfo';
import {
  FONT_FILE_NAMES,
  listDependencyNames,
  listFiles,
  readText,
  readXml,
  selectElements,
} from './projectFiles';
import type {Checks} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const QUEUE_SOURCE_PATH = `${MAIN_DIRECTORY}/java/app/cuelight/IncomingFileQueue.kt`;

function selectInManifest(...path: string[]) {
  return selectElements(readXml(MANIFEST_PATH), 'manifest', ...path);
}

/** Returns names such as `mipmap/ic_launcher` and `color/background`. */
function listResourceNames(path: string): string[] {
  const [type = ''] = basename(dirname(path)).split('-');
  if (type !== 'values') return [`${type}/${basename(path, extname(path))}`];
  return ['color', 'string', 'style'].flatMap(valueType =>
    selectElements(readXml(path), 'resources', valueType).map(({name}) => `${valueType}/${name}`),
  );
}

export const ANDROID_CHECKS: Checks = {
  'Android: every XML file parses, and every resource that one names exists'() {
    const resourcePaths = listFiles(`${MAIN_DIRECTORY}/res`).filter(path => extname(path) !== '');
    const resourceNames = resourcePaths.flatMap(listResourceNames);
    for (const path of [MANIFEST_PATH, ...resourcePaths.filter(path => path.endsWith('.xml'))]) {
      readXml(path);
      // Names that start with "abc_" come from AppCompat.
      for (const [, name = ''] of readText(path).matchAll(/@(\w+\/(?!abc_)\w+)/g)) {
        assert(resourceNames.includes(name), `${path} names the missing resource ${name}`);
      }
    }
  },

  'Android: the only permissions are internet and network state'() {
    const libraryManifestPaths = listDependencyNames()
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync);
    const permissions = [MANIFEST_PATH, ...libraryManifestPaths].flatMap(path =>
      selectElements(readXml(path), 'manifest', 'uses-permission'),
    );
    const removedNames = permissions.filter(({node}) => node === 'remove').map(({name}) => name);
    assert.deepEqual(
      new Set(permissions.map(({name}) => name).filter(name => !removedNames.includes(name))),
      new Set(['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE']),
    );
  },

  'Android: the activity resizes, rotates and keeps running in split screen'() {
    const [activity] = selectInManifest('application', 'activity');
    assert.equal(activity?.resizeableActivity, 'true');
    assert.equal(activity.screenOrientation, undefined);
    assert.match(readText('android/build.gradle'), /minSdkVersion = 29/);
  },

  'Android: the activity receives viewed and shared files'() {
    const actionNames = selectInManifest('application', 'activity', 'intent-filter', 'action').map(
      ({name}) => name,
    );
    for (const action of ['VIEW', 'SEND', 'SEND_MULTIPLE']) {
      assert(actionNames.includes(`android.intent.action.${action}`), `No filter for ${action}`);
    }
  },

  'Android: the incoming queue agrees with JavaScript on its event and size limit'() {
    const source = readText(QUEUE_SOURCE_PATH);
    const eventName = /EVENT_NAME = "(\w+)"/.exec(source)?.[1];
    assert(readText('src/services/device/incomingFiles.ts').includes(`'${eventName}'`));
    assert(
      source.includes(`MAX_FILE_SIZE_BYTES = ${MAX_FILE_SIZE_BYTES / 1024 ** 2} * 1024 * 1024`),
    );
  },

  'Android: cloud backup is off'() {
    assert.equal(selectInManifest('application')[0]?.allowBackup, 'false');
  },

  'Android: the build has the application id and the fonts'() {
    const buildScript = readText('android/app/build.gradle');
    assert(buildScript.includes(`applicationId "${APPLICATION_ID}"`));
    assert(buildScript.includes('main.assets.srcDirs += "../../src/assets"'));
    for (const name of FONT_FILE_NAMES)
      assert(existsSync(`src/assets/fonts/${name}`), `No ${name}`);
  },
};
