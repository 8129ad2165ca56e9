import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type {DocumentPickerService} from '../types/platformServices';

const DEFAULT_FILE_NAME = 'import.csv';

export const documentPickerService: DocumentPickerService = {
  async pickDocument() {
    try {
      // No type filter: Android providers report CSV under many MIME types.
      const [{uri, name, size}] = await pick({mode: 'import'});
      const fileName = name ?? DEFAULT_FILE_NAME;
      return {
        status: 'picked',
        document: {
          name: fileName,
          byteCount: size,
          // Android requires a type for a file part; the server ignores it.
          uploadPart: {uri, name: fileName, type: 'application/octet-stream'},
        },
      };
    } catch (error) {
      const isCancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return {status: isCancelled ? 'cancelled' : 'unavailable'};
    }
  },
};
