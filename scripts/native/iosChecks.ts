import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {parse as parsePropertyList} from 'plist';
import {APP_VERSION, APPLICATION_ID} from '../../src/utils/appInfo';
import {FONT_FILE_NAMES, listFiles, readText, readXml} from './projectFiles';
import type {Checks} from './projectFiles';
import {readXcodeProject} from './xcodeProject';

const APP_DIRECTORY = 'ios/Cuelight';

function readPropertyList(name: string) {
  return parsePropertyList(readText(`${APP_DIRECTORY}/${name}`)) as Record<string, unknown>;
}

function assertMentions(value: unknown, ...expectedStrings: string[]): void {
  const json = JSON.stringify(value) ?? '';
  for (const expected of expectedStrings)
    assert(json.includes(`"${expected}"`), `No ${expected} in ${json}`);
}

export const IOS_CHECKS: Checks = {
  'iOS: the target compiles every Swift file'() {
    const swiftPaths = listFiles(APP_DIRECTORY).filter(path => path.endsWith('.swift'));
    assert.deepEqual(new Set(readXcodeProject().sourcePaths), new Set(swiftPaths));
  },

  'iOS: the target bundles the fonts and the privacy manifest'() {
    const {resourcePaths} = readXcodeProject();
    for (const path of resourcePaths) assert(existsSync(path), `The resource ${path} is missing`);
    assertMentions(
      resourcePaths.map(path => basename(path)),
      ...FONT_FILE_NAMES,
      'PrivacyInfo.xcprivacy',
    );
    assert.deepEqual(readPropertyList('Info.plist').UIAppFonts, FONT_FILE_NAMES);
  },

  'iOS: the identifier and version agree with app.json'() {
    const {getSettingValues} = readXcodeProject();
    assert.deepEqual(getSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [APPLICATION_ID]);
    assert.deepEqual(getSettingValues('MARKETING_VERSION'), [APP_VERSION]);
  },

  'iOS: the scene manifest names the scene delegate'() {
    assertMentions(
      readPropertyList('Info.plist').UIApplicationSceneManifest,
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
    assert.match(readText(`${APP_DIRECTORY}/SceneDelegate.swift`), /^class SceneDelegate:/m);
  },

  'iOS: the app rotates on iPhone and multitasks on iPad'() {
    const info = readPropertyList('Info.plist');
    const orientations = ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
      name => `UIInterfaceOrientation${name}`,
    );
    assertMentions(info.UISupportedInterfaceOrientations, ...orientations);
    assertMentions(
      info['UISupportedInterfaceOrientations~ipad'],
      ...orientations,
      'UIInterfaceOrientationPortraitUpsideDown',
    );
    assert.equal(info.UIRequiresFullScreen, undefined);
  },

  'iOS: the app receives copies of .srt and text files'() {
    const info = readPropertyList('Info.plist');
    assertMentions(info.UTImportedTypeDeclarations, 'app.cuelight.srt', 'srt');
    assertMentions(info.CFBundleDocumentTypes, 'app.cuelight.srt', 'public.plain-text');
    assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
  },

  'iOS: the privacy manifest declares the free-space check and no collection'() {
    const manifest = readPropertyList('PrivacyInfo.xcprivacy');
    assertMentions(manifest.NSPrivacyAccessedAPITypes, 'E174.1');
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    assert.equal(manifest.NSPrivacyTracking, false);
  },

  'iOS: the launch screen parses, and every image of the asset catalog exists'() {
    readXml(`${APP_DIRECTORY}/LaunchScreen.storyboard`);
    for (const path of listFiles(APP_DIRECTORY).filter(path => path.endsWith('Contents.json'))) {
      for (const {filename} of JSON.parse(readText(path)).images ?? []) {
        assert(existsSync(join(dirname(path), filename)), `${path} names the missing ${filename}`);
      }
    }
  },
};
