import {useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {NoMatchText} from '../../components/NoMatchText';
import {Sheet} from '../../components/Sheet';
import type {SheetHandle} from '../../components/Sheet';
import {Spinner} from '../../components/Spinner';
import {TextField} from '../../components/TextField';
import {spacing} from '../../styles/theme';
import type {Cue} from '../../types/cue';
import {FollowingLineList, LineList} from './LineList';
import {useSession, useSessionState} from './SessionContext';
import {useLineSearch} from './useLineSearch';

export function LinesSheet({onClose}: {onClose: () => void}) {
  const {dispatch} = useSession();
  const sheetRef = useRef<SheetHandle>(null);
  const cues = useSessionState(state => state.cues);
  const dimLevel = useSessionState(state => state.preferences.dimLevel);
  const [query, setQuery] = useState('');
  const matchingCues = useLineSearch(cues, query);

  const syncToLine = useCallback(
    (cue: Cue) => {
      dispatch({type: 'syncToLine', cue});
      sheetRef.current?.close();
    },
    [dispatch],
  );

  function renderLines() {
    if (matchingCues === cues) return <FollowingLineList cues={cues} onSelect={syncToLine} />;
    if (matchingCues === null) {
      return (
        <View style={styles.spinner}>
          <Spinner label="Searching the lines" />
        </View>
      );
    }
    if (matchingCues.length === 0)
      return <NoMatchText>No line has those words. Try fewer of them.</NoMatchText>;
    return <LineList cues={matchingCues} onSelect={syncToLine} />;
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Lines"
      subtitle="Tap a line as you hear it to sync"
      hasList
      dimLevel={dimLevel}
      searchField={
        <TextField
          label="Find words you just heard"
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
        />
      }
      onClose={onClose}>
      {renderLines()}
    </Sheet>
  );
}

const styles = StyleSheet.create({spinner: {padding: spacing.xl}});
