import type {ShareService} from '../../src/types/platformServices';

export function createRecordingShareService() {
  const sharedTexts: string[] = [];
  const service: ShareService = {
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
  return {...service, sharedTexts};
}
