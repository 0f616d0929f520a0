import { z } from 'zod';

/** Reasons for which any callable function can refuse a request. */
export const COMMON_REFUSAL_REASONS = [
  'unauthenticated',
  'invalid-request',
  'rate-limited',
  'premium-required',
] as const;

export type CommonRefusalReason = (typeof COMMON_REFUSAL_REASONS)[number];

const DEFAULT_TIMEOUT_SECONDS = 20;

/** The name, payloads and refusals of one callable function. The app and the server import it. */
export interface CallableContract<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
  Reason extends string = string,
> {
  name: string;
  request: RequestSchema;
  response: ResponseSchema;
  /** Refusal reasons in addition to `COMMON_REFUSAL_REASONS`. */
  reasons: readonly Reason[];
  /** How long the app waits for the response. */
  timeoutSeconds: number;
}

export type ContractRequest<Contract extends CallableContract> = z.input<Contract['request']>;
export type ContractResponse<Contract extends CallableContract> = z.output<Contract['response']>;
export type ContractReason<Contract extends CallableContract> =
  Contract['reasons'][number] | CommonRefusalReason;

/** The `details` of the error with which a function refuses a request. */
export const refusalSchema = z.object({
  reason: z.string(),
  retryAfterSeconds: z.number().optional(),
});

export type Refusal = z.infer<typeof refusalSchema>;

export function defineContract<
  RequestSchema extends z.ZodType,
  ResponseSchema extends z.ZodType,
  const Reason extends string = never,
>(contract: {
  name: string;
  request: RequestSchema;
  response: ResponseSchema;
  reasons?: readonly Reason[];
  timeoutSeconds?: number;
}): CallableContract<RequestSchema, ResponseSchema, Reason> {
  return { reasons: [], timeoutSeconds: DEFAULT_TIMEOUT_SECONDS, ...contract };
}

/**
 * Returns `payload` without its undefined properties. The callable protocol would encode them as
 * null, which an optional field of a schema rejects.
 */
export function toCallablePayload(payload: unknown): unknown {
  return JSON.parse(JSON.stringify(payload ?? null));
}
