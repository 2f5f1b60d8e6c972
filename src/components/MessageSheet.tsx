import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../styles/theme';
import {Button} from './Button';
import type {ButtonProps} from './Button';
import {Sheet} from './Sheet';
import type {SheetHandle} from './Sheet';
import {Text} from './Text';

interface Props {
  title: string;
  message: string;
  /** Each runs after the sheet has closed. */
  actions?: ButtonProps[];
  dismissLabel: string;
  onClose: () => void;
}

/** A confirmation or a notice. */
export function MessageSheet({title, message, actions = [], dismissLabel, onClose}: Props) {
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheetRef} title={title} onClose={onClose}>
      <Text color="secondary" style={styles.message}>
        {message}
      </Text>
      {actions.map(action => (
        <Button
          key={action.label}
          {...action}
          onPress={() => sheetRef.current?.close(action.onPress)}
        />
      ))}
      <Button label={dismissLabel} variant="secondary" onPress={() => sheetRef.current?.close()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({message: {marginBottom: spacing.sm}});
