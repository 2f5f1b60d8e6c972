import {getErrorMessage} from '../../domain/errorMessages';
import {getScriptName, isUnicode} from '../../domain/srt/encodings';
import type {AddedFile} from '../../store/addFile';
import type {ImportOutcome} from '../../store/importFiles';
import {formatCount, joinDetails} from '../../utils/format';

const MAX_LISTED_FAILURE_COUNT = 2;

export function getSourceName({name}: ImportOutcome): string {
  return name ?? 'Unnamed file';
}

function formatSkippedBlocks(skippedBlockCount: number): string | false {
  return skippedBlockCount > 0 && `${formatCount(skippedBlockCount, 'damaged block')} skipped`;
}

/** What the viewer should know about a file that was added, or `''` if it was clean. */
export function formatImportRemarks({file, skippedBlockCount}: AddedFile): string {
  const encodingRemark = !isUnicode(file.encoding) && `Read as ${getScriptName(file.encoding)}`;
  return joinDetails(formatSkippedBlocks(skippedBlockCount), encodingRemark);
}

/** The text of the one toast that follows an import of several files. */
export function summarizeBatch(outcomes: ImportOutcome[]) {
  const addedFiles = outcomes.flatMap(outcome => (outcome.status === 'added' ? outcome.added : []));
  const failureLines = outcomes.flatMap(outcome =>
    outcome.status === 'failed'
      ? `${getSourceName(outcome)}: ${getErrorMessage(outcome.error)}`
      : [],
  );
  if (failureLines.length > 0) {
    return {
      tone: 'error' as const,
      message: `Added ${addedFiles.length} of ${formatCount(outcomes.length, 'file')}`,
      detail: failureLines.slice(0, MAX_LISTED_FAILURE_COUNT).join('\n'),
    };
  }
  const skippedBlockCount = addedFiles.reduce((sum, added) => sum + added.skippedBlockCount, 0);
  return {
    tone: 'success' as const,
    message: 'Added to library',
    detail: joinDetails(
      formatCount(addedFiles.length, 'file'),
      formatSkippedBlocks(skippedBlockCount),
    ),
  };
}
