import {useRef, useState} from 'react';
import {Button} from '../../components/Button';
import {LanguageSheet} from '../../components/LanguageSheet';
import {ListGroup} from '../../components/ListGroup';
import {NavigationRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import type {SheetHandle} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {getErrorMessage} from '../../domain/errorMessages';
import {validateTitle} from '../../domain/library/titles';
import {getLanguageName} from '../../domain/search/languages';
import {useApp} from '../../hooks/AppContext';
import {useSuggestedLanguages} from '../../hooks/useSuggestedLanguages';
import {renameFile} from '../../store/editFile';
import type {SubtitleFile} from '../../types/records';

export function RenameSheet({file, onClose}: {file: SubtitleFile; onClose: () => void}) {
  const {store} = useApp();
  const sheetRef = useRef<SheetHandle>(null);
  const suggestedCodes = useSuggestedLanguages();
  const [title, setTitle] = useState(file.title);
  const [languageCode, setLanguageCode] = useState(file.languageCode);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  function changeTitle(text: string): void {
    setTitle(text);
    setErrorMessage(null);
  }

  function saveChanges(): void {
    const validationMessage = validateTitle(title);
    setErrorMessage(validationMessage);
    if (validationMessage !== null) return;
    renameFile(store, file.id, {title, languageCode}).then(
      () => sheetRef.current?.close(),
      error => setErrorMessage(getErrorMessage(error)),
    );
  }

  // The tall sheet keeps the field and Save above the keyboard, which Android may not report here.
  return (
    <Sheet
      ref={sheetRef}
      title="Rename"
      isTall
      hasUnsavedInput={title !== file.title || languageCode !== file.languageCode}
      onClose={onClose}>
      <TextField
        label="Name"
        icon="rename"
        value={title}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={changeTitle}
        onSubmitEditing={saveChanges}
      />
      {file.source === 'imported' && (
        <ListGroup>
          <NavigationRow
            icon="globe"
            title="Language"
            value={getLanguageName(languageCode)}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </ListGroup>
      )}
      <Button label="Save" onPress={saveChanges} />
      {isLanguageSheetOpen && (
        <LanguageSheet
          title="Language of this file"
          selectedCode={languageCode}
          suggestedCodes={suggestedCodes}
          onSelect={setLanguageCode}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </Sheet>
  );
}
