import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as z from 'zod/mini';

import { ApiError, serverFault } from './apiError';

export type Connection = {
  /** Empty for the page's own origin. */
  baseUrl: string;
  /** Fixed for the client's life, so that work begun for one account can never reach the next one. */
  token?: string;
  /** Called with the token that the server turned down, which may no longer be the one in use. */
  onUnauthorized?(token: string): void;
};

export type Http = {
  send(request: AxiosRequestConfig): Promise<AxiosResponse>;
  /** Sends the request and checks that the answer is what our server would give. */
  ask<Reply>(schema: z.ZodMiniType<Reply>, request: AxiosRequestConfig): Promise<Reply>;
};

const TIMEOUT_MS = 30_000;
const refusalSchema = z.object({ message: z.string() });

export function createHttp({ baseUrl, token, onUnauthorized }: Connection): Http {
  const client = create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    const response = await client.request(request).catch((error: unknown) => {
      if (!isAxiosError(error)) throw error;
      throw new ApiError('unreachable', "Can't reach the server. Check your connection and try again.");
    });
    const { status, data } = response;
    if (status < 300) return response;
    if (status === 401 && token) {
      onUnauthorized?.(token);
      throw new ApiError('unauthorized', 'Sign in again to continue', status);
    }
    const refusal = refusalSchema.safeParse(data);
    throw status < 500 && refusal.success
      ? new ApiError('refused', refusal.data.message, status)
      : serverFault(status);
  }

  return {
    send,
    async ask(schema, request) {
      const reply = schema.safeParse((await send(request)).data);
      if (!reply.success) throw serverFault();
      return reply.data;
    },
  };
}
