import {useRef} from 'react';
import {ListGroup} from '../../components/ListGroup';
import {OptionRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import type {SheetHandle} from '../../components/Sheet';

interface Props<Choice> {
  title: string;
  choices: Choice[];
  selectedChoice: Choice;
  getLabel: (choice: Choice) => string;
  onSelect: (choice: Choice) => void;
  onClose: () => void;
}

export function ChoiceSheet<Choice>({
  title,
  choices,
  selectedChoice,
  getLabel,
  onSelect,
  onClose,
}: Props<Choice>) {
  const sheetRef = useRef<SheetHandle>(null);

  function selectChoice(choice: Choice): void {
    onSelect(choice);
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} title={title} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={title}>
        {choices.map(choice => (
          <OptionRow
            key={String(choice)}
            title={getLabel(choice)}
            isSelected={choice === selectedChoice}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
