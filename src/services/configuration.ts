import { z } from 'zod';

const optionalUrlSchema = z.preprocess(
  (value) => (value === '' ? undefined : value),
  z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
);

const environmentSchema = z.object({
  EXPO_PUBLIC_LOOKUP_TIER_2_URL: optionalUrlSchema,
  EXPO_PUBLIC_LOOKUP_TIER_3_URL: optionalUrlSchema,
  EXPO_PUBLIC_RECOMMENDATIONS_URL: optionalUrlSchema,
  EXPO_PUBLIC_SHARE_BASE_URL: optionalUrlSchema,
  EXPO_PUBLIC_SENTRY_DSN: optionalUrlSchema,
});

/** URLs have no trailing slash. With none set, the app makes no request of its own. */
export interface Configuration {
  /** ISBN lookup providers, in the order in which they are asked. */
  lookupUrls: string[];
  recommendationsUrl: string | null;
  shareBaseUrl: string | null;
  sentryDsn: string | null;
}

/** Throws an error that names each invalid variable. */
export function readConfiguration(): Configuration {
  // Expo inlines a variable only where its full name is written out.
  const { data, error } = environmentSchema.safeParse({
    EXPO_PUBLIC_LOOKUP_TIER_2_URL: process.env.EXPO_PUBLIC_LOOKUP_TIER_2_URL,
    EXPO_PUBLIC_LOOKUP_TIER_3_URL: process.env.EXPO_PUBLIC_LOOKUP_TIER_3_URL,
    EXPO_PUBLIC_RECOMMENDATIONS_URL: process.env.EXPO_PUBLIC_RECOMMENDATIONS_URL,
    EXPO_PUBLIC_SHARE_BASE_URL: process.env.EXPO_PUBLIC_SHARE_BASE_URL,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);

  return {
    lookupUrls: [data.EXPO_PUBLIC_LOOKUP_TIER_2_URL, data.EXPO_PUBLIC_LOOKUP_TIER_3_URL].filter(
      (url) => url !== undefined,
    ),
    recommendationsUrl: data.EXPO_PUBLIC_RECOMMENDATIONS_URL ?? null,
    shareBaseUrl: data.EXPO_PUBLIC_SHARE_BASE_URL ?? null,
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN ?? null,
  };
}
