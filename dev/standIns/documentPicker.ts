import type {
  DocumentPickerResult,
  DocumentPickerService,
} from '../../src/types/platformServices';

export interface StandInDocumentPicker extends DocumentPickerService {
  /** Sets the result of later calls, which is `cancelled` at first. */
  setResult(result: DocumentPickerResult): void;
}

export function createStandInDocumentPicker(): StandInDocumentPicker {
  let nextResult: DocumentPickerResult = {status: 'cancelled'};

  return {
    setResult(result) {
      nextResult = result;
    },
    pickDocument: async () => nextResult,
  };
}
