import { z } from 'zod';

/** Describes the build and the phone. No value identifies a reader or an installation. */
export interface AppEnvironment {
  release: string;
  osName: string | null;
  osVersion: string | null;
  deviceModel: string | null;
}

/** A value that fails `schema` is dropped, and the rest of the event is kept. */
function keepIfValid<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

const bundleNameSchema = z.enum(['app:///main.jsbundle', 'app:///index.android.bundle']);

// Function names are dropped, because Sentry can parse the lines of a multi-line error message as
// frames. The source map restores the names from lineno and colno.
const frameSchema = z.object({
  filename: keepIfValid(bundleNameSchema),
  lineno: keepIfValid(z.int()),
  colno: keepIfValid(z.int()),
  in_app: keepIfValid(z.boolean()),
});

const exceptionSchema = z.object({
  type: z
    .string()
    .regex(/^[A-Z][A-Za-z]{0,30}Error$/)
    .catch('Error'),
  mechanism: keepIfValid(
    z.object({
      type: z.enum(['generic', 'onerror', 'onunhandledrejection']).catch('generic'),
      handled: keepIfValid(z.boolean()),
    }),
  ),
  stacktrace: keepIfValid(z.object({ frames: z.array(frameSchema) })),
});

const sourceMapSchema = z.object({
  type: z.literal('sourcemap'),
  code_file: bundleNameSchema,
  debug_id: z.guid(),
});

/** The allow-list, in Sentry's field names. It has no free-text field, and zod strips unlisted keys. */
const allowedEventSchema = z.object({
  event_id: keepIfValid(z.string().regex(/^[0-9a-f]{32}$/)),
  timestamp: keepIfValid(z.number()),
  level: keepIfValid(z.enum(['fatal', 'error'])),
  environment: keepIfValid(z.enum(['production', 'development'])),
  exception: z.object({ values: z.array(exceptionSchema).min(1) }),
  debug_meta: keepIfValid(z.object({ images: z.array(sourceMapSchema) })),
});

export interface CrashEvent extends z.infer<typeof allowedEventSchema> {
  platform: 'javascript';
  release: string;
  tags: Omit<AppEnvironment, 'release'>;
}

/** Rebuilds `event` from the allow-list. Returns null for an event that has no exception. */
export function scrubCrashEvent(
  event: unknown,
  { release, ...tags }: AppEnvironment,
): CrashEvent | null {
  const { data } = allowedEventSchema.safeParse(event);
  return data ? { ...data, platform: 'javascript', release, tags } : null;
}
