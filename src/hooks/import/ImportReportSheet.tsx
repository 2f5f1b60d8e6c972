import {ListGroup} from '../../components/ListGroup';
import {InfoRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {getErrorMessage} from '../../domain/errorMessages';
import type {ImportOutcome} from '../../store/importFiles';
import {formatCount, joinDetails} from '../../utils/format';
import {formatImportRemarks, getSourceName} from './importSummary';

function OutcomeRow({outcome}: {outcome: ImportOutcome}) {
  const title = getSourceName(outcome);
  if (outcome.status === 'failed') {
    return (
      <InfoRow
        icon="errorFilled"
        iconColor="error"
        title={title}
        description={getErrorMessage(outcome.error)}
      />
    );
  }
  const description = joinDetails(
    formatCount(outcome.added.file.cueCount, 'cue'),
    formatImportRemarks(outcome.added),
  );
  return (
    <InfoRow icon="successFilled" iconColor="success" title={title} description={description} />
  );
}

export function ImportReportSheet({
  outcomes,
  onClose,
}: {
  outcomes: ImportOutcome[];
  onClose: () => void;
}) {
  return (
    <Sheet title="Import details" onClose={onClose}>
      <ListGroup>
        {outcomes.map((outcome, index) => (
          <OutcomeRow key={index} outcome={outcome} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
