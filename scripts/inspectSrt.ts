/** Prints one JSON line for each SRT file given, using the app's own import rules. */
import {readFileSync, statSync} from 'node:fs';
import {resolve} from 'node:path';
import {getErrorMessage} from '../src/domain/errorMessages';
import {stripMarkup} from '../src/domain/srt/markup';
import {assertSizeWithinLimit, readSrtDetectingEncoding} from '../src/domain/srt/readSrt';
import {AppError} from '../src/utils/AppError';

function inspectFile(file: string): object {
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  try {
    assertSizeWithinLimit(statSync(path).size);
    const {encoding, durationMs, skippedBlockCount, cues} = readSrtDetectingEncoding(
      readFileSync(path),
    );
    return {
      file,
      encoding,
      durationMs,
      skippedBlockCount,
      cues: cues.map(({startMs, endMs, text}) => ({startMs, endMs, text: stripMarkup(text)})),
    };
  } catch (error) {
    return {file, error: error instanceof AppError ? getErrorMessage(error) : String(error)};
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run --silent inspect-srt -- FILE...');
  process.exitCode = 2;
}
for (const file of files) console.log(JSON.stringify(inspectFile(file)));
