import { VoiceScreen } from '@/screens/phrase/VoiceScreen';

export const phraseRoutes = {
  Voice: { screen: VoiceScreen, options: { presentation: 'modal' } },
} as const;
