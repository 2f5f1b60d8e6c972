import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {relative} from 'node:path';
import {getHermesToolPath} from '../hermesTools';
import {listDependencyNames, listFiles, OUTPUT_DIRECTORY, readText} from './projectFiles';
import type {Checks} from './projectFiles';

const PLATFORMS = ['android', 'ios'] as const;
const DEVELOPMENT_SOURCE =
  /^(dev|tests|bench|scripts)\/|node_modules\/(react-native-web|react-dom)\//;

function runReactNative(...args: string[]): string {
  return execFileSync('node_modules/.bin/react-native', args, {encoding: 'utf8', stdio: 'pipe'});
}

/** Builds a release bundle and compiles it to bytecode. Returns its development-only sources. */
function buildBundle(platform: string, entryFile: string): string[] {
  const path = `${OUTPUT_DIRECTORY}/${platform}-${entryFile.replaceAll('/', '-')}`;
  runReactNative(
    'bundle',
    ...['--platform', platform, '--entry-file', entryFile, '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', path, '--sourcemap-output', `${path}.map`],
  );
  const hermesc = getHermesToolPath('hermes-compiler/hermesc', 'hermesc');
  execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', `${path}.hbc`, path]);

  const sources: string[] = JSON.parse(readText(`${path}.map`)).sources;
  return sources
    .map(source => relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
}

function listNativePackages(): string[] {
  return listDependencyNames().filter(name => existsSync(`node_modules/${name}/android`));
}

export const BUILD_CHECKS: Checks = {
  'Autolinking finds every native library on both platforms'() {
    const {dependencies} = JSON.parse(runReactNative('config'));
    for (const name of listNativePackages()) {
      for (const platform of PLATFORMS) {
        assert(dependencies[name]?.platforms[platform], `${name} is not linked on ${platform}`);
      }
    }
  },

  'Codegen generates the interfaces of every native library'() {
    const outputPath = `${OUTPUT_DIRECTORY}/codegen`;
    runReactNative('codegen', '--platform', 'all', '--outputPath', outputPath);
    const generatedPaths = listFiles(outputPath);
    for (const name of listNativePackages()) {
      const specName = JSON.parse(readText(`node_modules/${name}/package.json`)).codegenConfig
        ?.name;
      assert(
        generatedPaths.some(path => path.includes(specName)),
        `No output for ${name} (${specName})`,
      );
    }
  },

  'The Android release bundle compiles, with nothing from development in it'() {
    assert.deepEqual(buildBundle('android', 'index.js'), []);
  },

  'The iOS release bundle compiles, with nothing from development in it'() {
    assert.deepEqual(buildBundle('ios', 'index.js'), []);
  },

  // Also proves that the two checks above would notice a development source.
  'The phone development entry compiles, with the fake catalog and no other fake'() {
    const fakes = buildBundle('android', 'dev/phone.js').filter(source =>
      source.startsWith('dev/fakes/'),
    );
    assert.deepEqual(fakes, ['dev/fakes/fakeCatalog.ts']);
  },
};
