import {Banner, OfflineBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {getErrorMessage} from '../../domain/errorMessages';
import {formatQuotaReset, formatRemainingDownloads} from '../../domain/search/quotaLabels';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useConnectivity} from '../../hooks/useConnectivity';
import {useStoreData} from '../../hooks/useStoreData';
import {useWallClock} from '../../hooks/useWallClock';
import {findDownloadedFile} from '../../store/selectors';
import {commonStyles} from '../../styles/common';
import type {SearchResult} from '../../types/catalog';
import {getErrorCode} from '../../utils/AppError';
import {DownloadProgress} from './DownloadProgress';
import {useDownload} from './useDownload';

const QUOTA_REFRESH_MS = 60_000;

export function DownloadSection({result}: {result: SearchResult}) {
  const {openPlayer} = useAppNavigation();
  const {isOffline, createRetryHandler} = useConnectivity();
  const {activeDownload, quota, error, startDownload} = useDownload(result);
  const file = useStoreData(data => findDownloadedFile(data, result.remoteId));
  const nowMs = useWallClock(QUOTA_REFRESH_MS);
  const errorCode = getErrorCode(error);
  const isQuotaExhausted = errorCode === 'quotaExhausted';
  const remainingText = isQuotaExhausted ? null : formatRemainingDownloads(quota, nowMs);

  function renderMainControl() {
    if (file) return <Button label="Open" icon="playFilled" onPress={() => openPlayer(file.id)} />;
    if (activeDownload) return <DownloadProgress {...activeDownload} />;
    return (
      <Button label="Download" icon="download" isDisabled={isOffline} onPress={startDownload} />
    );
  }

  return (
    <>
      {renderMainControl()}
      {isOffline && !file && <OfflineBanner onRetry={createRetryHandler(startDownload)} />}
      {error !== null && errorCode !== 'unreachable' && (
        <Banner
          tone="error"
          message={getErrorMessage(error)}
          detail={isQuotaExhausted ? formatQuotaReset(quota, nowMs) : null}
          action={
            errorCode === 'timeout' && !isOffline
              ? {label: 'Retry', onPress: startDownload}
              : undefined
          }
        />
      )}
      {remainingText !== null && (
        <Text variant="detail" color="secondary" style={commonStyles.centeredText}>
          {remainingText}
        </Text>
      )}
    </>
  );
}
