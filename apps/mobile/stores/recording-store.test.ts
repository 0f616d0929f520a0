import { RecorderStandIn } from '../../../dev/mobile/stand-ins/recorder';
import { createRecordingStore } from './recording-store';

const RECORDING = { audioBase64: 'AAAA', format: 'm4a' };

function startRecording(recorderFields = {}) {
  const recorder = Object.assign(new RecorderStandIn(), { recording: RECORDING }, recorderFields);
  const store = createRecordingStore(recorder);
  const onRecorded = jest.fn();
  const finished = store.getState().start(onRecorded);
  return { recorder, store, onRecorded, finished };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createRecordingStore', () => {
  it('keeps recording before the time limit', async () => {
    const { recorder } = startRecording();
    await jest.advanceTimersByTimeAsync(14_900);
    expect(recorder.isRecording).toBe(true);
  });

  it('delivers the recording at 15 seconds', async () => {
    const { onRecorded } = startRecording();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(onRecorded).toHaveBeenCalledWith(RECORDING);
  });

  it('samples the input level', async () => {
    const { store } = startRecording({ level: -12 });
    await jest.advanceTimersByTimeAsync(300);
    expect(store.getState().levels).toEqual([-12, -12, -12]);
  });

  it('does not deliver silence', async () => {
    const { store, onRecorded } = startRecording({ level: -70 });
    await jest.advanceTimersByTimeAsync(15_000);
    expect(store.getState().status).toBe('silent');
    expect(onRecorded).not.toHaveBeenCalled();
  });

  it('never opens the microphone when cancelled during the permission prompt', async () => {
    const start = jest.fn();
    const { store, finished } = startRecording({ start });
    store.getState().cancel();
    await finished;
    expect(start).not.toHaveBeenCalled();
  });

  it('does not deliver a cancelled recording when start is called before it has ended', async () => {
    const { store, onRecorded, finished } = startRecording();
    await jest.advanceTimersByTimeAsync(300);
    store.getState().cancel();
    await store.getState().start(onRecorded);
    await finished;
    expect(onRecorded).not.toHaveBeenCalled();
  });

  it('reports a recorder that fails', async () => {
    const { store, finished } = startRecording({ start: () => Promise.reject(new Error('busy')) });
    await finished;
    expect(store.getState().status).toBe('failed');
  });
});
