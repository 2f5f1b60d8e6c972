import {useMutation, useQuery} from '@tanstack/react-query';
import {Banner} from '../../components/Banner';
import {ListGroup} from '../../components/ListGroup';
import {OptionRow} from '../../components/ListRow';
import {Spinner} from '../../components/Spinner';
import {getErrorMessage} from '../../domain/errorMessages';
import {previewEncodings} from '../../domain/srt/previewEncodings';
import {useApp} from '../../hooks/AppContext';
import {setFileEncoding} from '../../store/editFile';
import {readContent} from '../../store/subtitleContent';
import type {SubtitleFile} from '../../types/records';

export function EncodingPage({file}: {file: SubtitleFile}) {
  const {store} = useApp();
  const previews = useQuery({
    queryKey: ['encodingPreviews', file.id],
    queryFn: async () => previewEncodings(await readContent(store.fileSystem, file), file.encoding),
  });
  const change = useMutation({
    mutationFn: (encoding: string) => setFileEncoding(store, file, encoding),
  });
  const error = previews.error ?? change.error;
  const selectedEncoding = change.isPending ? change.variables : file.encoding;

  return (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {previews.isPending && <Spinner label="Reading the file" />}
      {previews.data && (
        <ListGroup role="radiogroup" aria-label="Text encoding">
          {previews.data.map(({id, scriptName, standardName, sampleLine}) => (
            <OptionRow
              key={id}
              title={sampleLine}
              description={`${scriptName} · ${standardName}`}
              isSelected={id === selectedEncoding}
              isBusy={change.isPending && id === selectedEncoding}
              onPress={() => change.mutate(id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
