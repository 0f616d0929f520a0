import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordButton } from '@/components/phrase/RecordButton';
import { VoiceCapture } from '@/components/phrase/VoiceCapture';
import { VoiceProblemState } from '@/components/phrase/VoiceProblemState';
import { VoiceReview } from '@/components/phrase/VoiceReview';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useVoiceViewModel } from '@/hooks/phrase/use-voice-view-model';

export function VoiceScreen(): ReactElement {
  const { t } = useTranslation('phrase');
  const { state, recordingStore, startRecording, retry } = useVoiceViewModel();
  const titleBar = <TitleBar title={t('voice.title')} leading="close" />;

  switch (state.kind) {
    case 'capture':
      return (
        <Screen
          titleBar={titleBar}
          footer={
            <RecordButton phase={state.phase} store={recordingStore} onStart={startRecording} />
          }
        >
          <VoiceCapture phase={state.phase} store={recordingStore} />
        </Screen>
      );
    case 'problem':
      return (
        <Screen titleBar={titleBar}>
          <VoiceProblemState
            problem={state.problem}
            transcript={state.transcript}
            onRetry={retry}
          />
        </Screen>
      );
    case 'review':
      return (
        <VoiceReview
          transcript={state.transcript}
          purchases={state.purchases}
          onRecordAgain={startRecording}
        />
      );
  }
}
