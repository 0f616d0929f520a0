import { parsePhrase } from '@tallypaw/functions/phrase/parser/parse-phrase';

import { createTestServices } from './render-screen';

/** Returns services whose phrase functions run the real parser. Every recording says `transcript`. */
export function createPhraseServices(transcript = '') {
  const services = createTestServices();
  services.recorder.recording = { audioBase64: 'AAAA', format: 'm4a' };
  const failAsOffline = services.functions.call.getMockImplementation()!;
  services.functions.call.mockImplementation(async (contract, request) => {
    if (contract.name === 'extractEntries')
      return { purchases: parsePhrase(request.text, request) };
    if (contract.name !== 'transcribePhrase') return failAsOffline(contract);
    return { transcript, purchases: parsePhrase(transcript, request) };
  });
  return services;
}
