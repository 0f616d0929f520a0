import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import type { TextSharing } from '@/lib/services/text-sharing';

export function createTextSharing(): TextSharing {
  return {
    async copy(text) {
      await Clipboard.setStringAsync(text);
    },
    async share(text) {
      await Share.share({ message: text });
    },
  };
}
