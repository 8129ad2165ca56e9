import Share from 'react-native-share';
import type {ShareService} from '../types/platformServices';

export const shareService: ShareService = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
