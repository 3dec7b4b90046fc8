import { z } from 'zod';

import type { AppOptions } from './createApp';

export interface BackendConfig extends AppOptions {
  host?: string;
  port: number;
  bookDataDirectory?: string;
}

const environmentSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(30),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  BOOK_DATA_DIRECTORY: z.string().optional(),
});

/** Validates the environment variables. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): BackendConfig {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (error) throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);
  return {
    host: data.HOST,
    port: data.PORT,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    bookDataDirectory: data.BOOK_DATA_DIRECTORY,
  };
}
