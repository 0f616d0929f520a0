import type { Recording } from '@tallypaw/domain/phrase/recording';

import type { Recorder, RecordingSession } from '@/lib/services/recorder';

/** A recorder whose permission, input level and audio are set by a test. */
export class RecorderStandIn implements Recorder {
  isPermissionGranted = true;
  isRecording = false;
  level = -20;
  recording: Recording | null = null;

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async start(): Promise<RecordingSession> {
    this.isRecording = true;
    return {
      getLevel: (): number => this.level,
      stop: async (): Promise<Recording> => {
        this.isRecording = false;
        if (!this.recording) throw new Error('RecorderStandIn.recording must be set before stop()');
        return this.recording;
      },
      cancel: async (): Promise<void> => {
        this.isRecording = false;
      },
    };
  }
}
