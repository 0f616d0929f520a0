import {
  readReceiptContract,
  readStatementPhotoContract,
  RECOGNITION_TIMEOUT_SECONDS,
} from '@tallypaw/domain/recognition/recognition-contracts';

import { readProfile } from '../account-store/account-store';
import { getConsentedAiService } from '../ai/consent';
import { defineCallable, type Callable } from '../callable/define-callable';
import type { FunctionDependencies } from '../dependencies';
import { categorizeRemainingItems } from './categorize-items';

/** The engine peaks near 1 GiB and occupies the instance's only CPU. */
const RECOGNITION_OPTIONS = {
  memory: '2GiB',
  concurrency: 1,
  timeoutSeconds: RECOGNITION_TIMEOUT_SECONDS,
  rateLimit: { maxCalls: 60, windowSeconds: 3600 },
} as const;

/** The handlers import the engine when called, to keep it out of every other function's cold start. */
export function createRecognitionFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable> {
  return {
    readReceipt: defineCallable(
      dependencies,
      readReceiptContract,
      RECOGNITION_OPTIONS,
      async ({ uid, request: { imageBase64, ...options } }) => {
        const profile = await readProfile(dependencies.firestore, uid);
        const { readReceiptPhoto } = await import('./read-photo');
        const result = await readReceiptPhoto(Buffer.from(imageBase64, 'base64'), options);
        if (result.status !== 'read') return result;

        const aiService = getConsentedAiService(dependencies, profile);
        return {
          status: 'read' as const,
          receipt: aiService
            ? await categorizeRemainingItems(result.receipt, aiService)
            : result.receipt,
          redactedImageBase64: result.image.jpeg.toString('base64'),
          hasCardNumber: result.image.hasCardNumber,
        };
      },
    ),
    readStatementPhoto: defineCallable(
      dependencies,
      readStatementPhotoContract,
      RECOGNITION_OPTIONS,
      async ({ request: { imageBase64, dateOrder } }) => {
        const { readStatementPhoto } = await import('./read-photo');
        return readStatementPhoto(Buffer.from(imageBase64, 'base64'), dateOrder);
      },
    ),
  };
}
