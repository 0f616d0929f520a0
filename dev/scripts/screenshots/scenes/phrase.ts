import { formatIsoDate } from '@tallypaw/domain/calendar/dates';
import {
  extractEntriesContract,
  transcribePhraseContract,
} from '@tallypaw/domain/phrase/phrase-contracts';
import { parsePhrase } from '@tallypaw/functions/phrase/parser/parse-phrase';

import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

const CONTEXT = { today: formatIsoDate(new Date()), currency: 'USD', isDayFirst: false };
const RECORDING_MS = 3500;

async function openChat(app: AppDriver): Promise<void> {
  await app.navigate('Log');
  await app.press('Chat');
}

async function sendMessage(
  app: AppDriver,
  text: string,
  expectedText: string | RegExp,
): Promise<void> {
  await app.fill('Message', text);
  await app.press('Send');
  await app.waitForText(expectedText);
}

async function openVoice(app: AppDriver): Promise<void> {
  await app.navigate('Log');
  await app.navigate('Voice');
}

/** Records the beeps of Chromium's fake microphone. */
async function recordAudio(app: AppDriver): Promise<void> {
  await openVoice(app);
  await app.waitForText(/listening/);
  await app.page.waitForTimeout(RECORDING_MS);
}

async function finishRecording(app: AppDriver, expectedText: string | RegExp): Promise<void> {
  await recordAudio(app);
  await app.press('Stop recording');
  await app.waitForText(expectedText);
}

function hearTranscript(transcript: string): Scene['prepare'] {
  return async (app) => {
    const purchases = parsePhrase(transcript, CONTEXT);
    await app.answerCalls(transcribePhraseContract, { transcript, purchases });
    await finishRecording(app, transcript);
  };
}

function chatOnce(text: string, expectedText: string | RegExp): Scene['prepare'] {
  return async (app) => {
    await openChat(app);
    await sendMessage(app, text, expectedText);
  };
}

export const scenes: Scene[] = [
  { name: 'chat-empty', login: 'fresh', prepare: openChat },
  {
    name: 'chat-conversation',
    isWriting: true,
    async prepare(app) {
      await openChat(app);
      await sendMessage(app, 'taxi 18 and lunch 12.40 yesterday', 'Undo');
      await sendMessage(app, '9 at Okafor & Sons', /Which category/);
    },
  },
  {
    name: 'chat-undone',
    login: 'household',
    isWriting: true,
    async prepare(app) {
      await openChat(app);
      await sendMessage(
        app,
        'coffee 4.20, a very comfortable sofa for the living room 12,499.00',
        'Undo',
      );
      await app.press('Undo Coffee');
      await app.waitForText('Deleted');
    },
  },
  { name: 'chat-asks-amount', prepare: chatOnce('I bought groceries', /How much/) },
  { name: 'chat-asks-rate', prepare: chatOnce('150 baht pad thai', /exchange rate/) },
  {
    name: 'chat-reading',
    async prepare(app) {
      await app.stallCalls(extractEntriesContract);
      await openChat(app);
      await sendMessage(app, 'coffee 4.20', 'coffee 4.20');
    },
  },
  {
    name: 'chat-error',
    async prepare(app) {
      await app.failCalls(extractEntriesContract);
      await openChat(app);
      await sendMessage(app, 'coffee 4.20', /didn’t go through/);
    },
  },
  {
    name: 'chat-offline',
    async prepare(app) {
      await openChat(app);
      await app.fill('Message', 'coffee 4.20');
      await app.setOffline();
      await app.waitForText('Needs connection');
    },
  },
  { name: 'voice-listening', prepare: recordAudio },
  {
    name: 'voice-transcribing',
    async prepare(app) {
      await app.stallCalls(transcribePhraseContract);
      await finishRecording(app, /Working out/);
    },
  },
  { name: 'voice-review', prepare: hearTranscript('Fifteen dollars at the supermarket') },
  {
    name: 'voice-review-several',
    login: 'household',
    prepare: hearTranscript('Taxi eighteen euros and lunch twelve forty yesterday'),
  },
  { name: 'voice-no-purchase', prepare: hearTranscript('Good morning') },
  {
    name: 'voice-silence',
    async prepare(app) {
      await app.failCalls(transcribePhraseContract, 'no-speech');
      await finishRecording(app, /hear anything/);
    },
  },
  {
    name: 'voice-error',
    async prepare(app) {
      await app.failCalls(transcribePhraseContract);
      await finishRecording(app, /didn’t work/);
    },
  },
  {
    name: 'voice-denied',
    async prepare(app) {
      await app.page.evaluate(() => {
        window.preview.services.recorder.requestPermission = async () => false;
      });
      await openVoice(app);
      await app.waitForText('Microphone access is off');
    },
  },
  { name: 'voice-ai-off', seed: { profile: { isAiEnabled: false } }, prepare: openVoice },
  {
    name: 'voice-offline',
    async prepare(app) {
      await app.navigate('Log');
      await app.setOffline();
      await app.navigate('Voice');
      await app.waitForText('Needs connection');
    },
  },
];
