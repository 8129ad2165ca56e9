import type {SharedFile, ShareService} from '../../src/types/platformServices';

export function createRecordingShareService() {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  const service: ShareService = {
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
  return {...service, sharedTexts, sharedFiles};
}
