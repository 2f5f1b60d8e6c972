import {ListGroup} from '../../components/ListGroup';
import {OptionRow} from '../../components/ListRow';
import {findNearestPreset, RATE_PRESETS} from '../../domain/playback/playbackRates';
import {useSession, useSessionState} from './SessionContext';

export function SpeedPage() {
  const {dispatch} = useSession();
  const selectedPreset = useSessionState(state =>
    findNearestPreset(state.playback.transport.playbackRate),
  );
  return (
    <ListGroup role="radiogroup" aria-label="Speed">
      {RATE_PRESETS.map(preset => (
        <OptionRow
          key={preset.name}
          title={preset.name}
          description={preset.description}
          isSelected={preset === selectedPreset}
          onPress={() => dispatch({type: 'setRate', playbackRate: preset.playbackRate})}
        />
      ))}
    </ListGroup>
  );
}
