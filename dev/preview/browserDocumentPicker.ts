import type {DocumentPickerService} from '../../src/types/platformServices';

/** Opens the browser's file dialog. */
export const browserDocumentPicker: DocumentPickerService = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve({status: 'cancelled'});
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                status: 'picked',
                document: {
                  name: file.name,
                  byteCount: file.size,
                  uploadPart: file,
                },
              }
            : {status: 'cancelled'},
        );
      };
      input.click();
    }),
};
