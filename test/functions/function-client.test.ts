import { randomUUID } from 'node:crypto';

import { defineContract } from '@tallypaw/domain/callable/contract';
import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { z } from 'zod';

import { createFunctionClient } from '@/lib/firebase/function-client';

import { sendJson, startHttpServer } from '../support/http-server';

const CONTRACT = defineContract({
  name: 'findTotal',
  request: z.object({ note: z.string().optional() }),
  response: z.object({ total: z.number() }),
  reasons: ['not-found'],
});

async function createClientWithServer(respond: Parameters<typeof startHttpServer>[0]) {
  const { url, requests } = await startHttpServer(respond);
  const app = initializeApp({ projectId: 'demo-client' }, randomUUID());
  return { requests, client: createFunctionClient(getFunctions(app, url)) };
}

function createRefusalResponder(details: object) {
  return (response) =>
    sendJson(response, { error: { status: 'FAILED_PRECONDITION', details } }, 400);
}

describe('createFunctionClient', () => {
  it('omits an undefined field instead of sending null', async () => {
    const { client, requests } = await createClientWithServer((response) =>
      sendJson(response, { result: { total: 1 } }),
    );
    await client.call(CONTRACT, { note: undefined });
    expect(JSON.parse(requests[0].body)).toEqual({ data: {} });
  });

  it.each([
    ['a lost connection', (response) => response.destroy(), 'offline'],
    [
      'a crash',
      (response) => sendJson(response, { error: { status: 'INTERNAL' } }, 500),
      'server-error',
    ],
    ['a malformed result', (response) => sendJson(response, { result: {} }), 'server-error'],
    ['a refusal', createRefusalResponder({ reason: 'not-found' }), 'not-found'],
    [
      'a refusal from a newer server',
      createRefusalResponder({ reason: 'unknown-reason' }),
      'server-error',
    ],
  ])('reports %s by its reason', async (_, respond, expectedReason) => {
    const { client } = await createClientWithServer(respond);
    await expect(client.call(CONTRACT, {})).rejects.toMatchObject({ reason: expectedReason });
  });

  it('reports a call without a response as a timeout', async () => {
    const { client } = await createClientWithServer(() => {});
    const call = client.call({ ...CONTRACT, timeoutSeconds: 0.1 }, {});
    await expect(call).rejects.toMatchObject({ reason: 'timeout' });
  });

  it('passes on how long a rate limit lasts', async () => {
    const { client } = await createClientWithServer(
      createRefusalResponder({ reason: 'rate-limited', retryAfterSeconds: 42 }),
    );
    await expect(client.call(CONTRACT, {})).rejects.toMatchObject({ retryAfterSeconds: 42 });
  });
});
