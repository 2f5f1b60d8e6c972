import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  pick,
  types,
} from '@react-native-documents/picker';
import type {DocumentPickerResponse} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {ExternalFile, FilePicker} from '../../types/services';

const FILE_SCHEME = 'file://';
const DISMISSAL_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function getSelectableTypes(): string[] {
  // Android providers report .srt under several MIME types, so content decides instead.
  if (Platform.OS !== 'ios') return [types.allFiles];
  // Installed apps declare competing identifiers for .srt. This asks which one is in effect.
  const {UTType: identifier} = isKnownType({kind: 'extension', value: 'srt'});
  return identifier ? ['public.text', identifier] : [types.allFiles];
}

function toExternalFile({uri, name, size}: DocumentPickerResponse): ExternalFile {
  // iOS returns the percent-encoded URI of a copy. Android returns a content URI.
  const isTemporaryCopy = uri.startsWith(FILE_SCHEME) && Platform.OS === 'ios';
  const location = uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
  return {name, sizeBytes: size, location, isTemporaryCopy};
}

export const filePicker: FilePicker = {
  async pickFiles() {
    try {
      const files = await pick({
        mode: 'import',
        allowMultiSelection: true,
        type: getSelectableTypes(),
      });
      return files.map(toExternalFile);
    } catch (error) {
      if (isErrorWithCode(error) && DISMISSAL_CODES.includes(error.code)) return [];
      throw error;
    }
  },
};
