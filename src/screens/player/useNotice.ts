import {useEffect} from 'react';
import {getTimeAwayMs} from '../../domain/playback/playback';
import type {Offer} from '../../domain/playback/playback';
import {createExcerpt} from '../../domain/srt/excerpt';
import {useApp} from '../../hooks/AppContext';
import {useWallClock} from '../../hooks/useWallClock';
import type {SubtitleFile} from '../../types/records';
import {formatElapsedTime} from '../../utils/format';
import type {Notice} from './PlayerNotice';
import {useSession, useSessionState} from './SessionContext';
import {useNextEpisodeNotice} from './useNextEpisodeNotice';

const OFFER_DURATIONS_MS: Record<Offer['kind'], number | null> = {
  catchUp: null,
  undoSync: 5000,
  rate: 20_000,
};
const CATCH_UP_REFRESH_MS = 250;

function createOfferNotice(offer: Offer, nowWallMs: number, onPress: () => void): Notice {
  switch (offer.kind) {
    case 'catchUp': {
      const label = `Catch up ${formatElapsedTime(getTimeAwayMs(offer.leftAtWallMs, nowWallMs))}`;
      return {
        icon: 'history',
        message: 'Film still playing?',
        detail: 'Paused when you left',
        action: {label, onPress},
      };
    }
    case 'undoSync':
      return {icon: 'check', message: 'Synced to that line', action: {label: 'Undo', onPress}};
    case 'rate':
      return {
        icon: 'speed',
        message: 'The lines keep drifting',
        detail: `“${offer.preset.name}” should fix it`,
        action: {label: 'Fix speed', onPress},
      };
  }
}

function useOfferNotice(): Notice | null {
  const {dispatch} = useSession();
  const offer = useSessionState(state => state.playback.offers[0]);
  const nowWallMs = useWallClock(offer?.kind === 'catchUp' ? CATCH_UP_REFRESH_MS : null);
  useEffect(() => {
    const durationMs = offer && OFFER_DURATIONS_MS[offer.kind];
    if (!durationMs) return undefined;
    const timer = setTimeout(() => dispatch({type: 'expireOffer'}), durationMs);
    return () => clearTimeout(timer);
  }, [offer, dispatch]);
  return offer ? createOfferNotice(offer, nowWallMs, () => dispatch({type: 'acceptOffer'})) : null;
}

function useFirstLineNotice(): Notice | null {
  const {dispatch} = useSession();
  const cue = useSessionState(state =>
    state.playback.transport.status === 'idle' ? state.cues[0] : undefined,
  );
  if (!cue) return null;
  return {
    icon: 'lines',
    message: `“${createExcerpt(cue.text)}”`,
    detail: 'First line: tap as you hear it',
    action: {label: 'Start here', onPress: () => dispatch({type: 'syncToLine', cue})},
  };
}

/** Returns the one thing that the Player offers the viewer at the moment, if any. */
export function useNotice(file: SubtitleFile): Notice | null {
  const {screenReader} = useApp().services;
  const notices = [useOfferNotice(), useFirstLineNotice(), useNextEpisodeNotice(file)];
  const notice = notices.find(candidate => candidate !== null) ?? null;

  const message = notice?.message;
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [screenReader, message]);
  return notice;
}
