/** Checks everything about the phone builds that needs neither Xcode nor the Android SDK. */
import {mkdirSync, rmSync} from 'node:fs';
import {ANDROID_CHECKS} from './native/androidChecks';
import {BUILD_CHECKS} from './native/buildChecks';
import {IOS_CHECKS} from './native/iosChecks';
import {OUTPUT_DIRECTORY} from './native/projectFiles';

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

const checks = Object.entries({...ANDROID_CHECKS, ...IOS_CHECKS, ...BUILD_CHECKS});
let failedCount = 0;
for (const [description, runCheck] of checks) {
  try {
    runCheck();
    console.log(`ok      ${description}`);
  } catch (error) {
    failedCount += 1;
    console.error(`FAILED  ${description}\n${String(error)}`);
  }
}
console.log(`native: ${checks.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
