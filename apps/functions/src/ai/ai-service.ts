import type { z } from 'zod';

export interface CompletionRequest<Answer> {
  /** The system prompt. It never contains text that a user wrote. */
  instructions: string;
  /** Masked text and aggregates. Sent as JSON in a separate message, so it stays data. */
  input: object;
  /** An object schema. An answer that does not satisfy it is discarded. */
  schema: z.ZodType<Answer>;
  timeoutMs: number;
}

export interface RewordingRequest {
  /** The system prompt, with the speaker and style. It never contains text that a user wrote. */
  instructions: string;
  /** Complete lines made from templates. They contain every figure that the wording may use. */
  drafts: string[];
  /** Further masked facts that the wording may mention. */
  context?: object;
  timeoutMs: number;
}

export interface TranscriptionRequest {
  audio: Uint8Array;
  /** Its extension tells the service the audio format. */
  fileName: string;
  timeoutMs: number;
}

/** Each method resolves to null when the service is absent, slow, failing or answers invalidly. */
export interface AiService {
  complete<Answer>(request: CompletionRequest<Answer>): Promise<Answer | null>;
  /** Returns one unchecked line per draft. Call it through `rewordDrafts`, which checks them. */
  reword(request: RewordingRequest): Promise<string[] | null>;
  transcribe(request: TranscriptionRequest): Promise<string | null>;
}
