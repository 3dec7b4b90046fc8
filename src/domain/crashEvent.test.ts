import { scrubCrashEvent } from './crashEvent';

const MARKER = 'PrivateMarker';
const ENVIRONMENT = {
  release: 'endleaf@1.0.0',
  osName: 'ios',
  osVersion: '19.1',
  deviceModel: 'iPhone 16',
};

const EVENT_FIELDS = `event_id message logentry timestamp start_timestamp level platform logger server_name
  release dist environment sdk request transaction modules fingerprint breadcrumbs contexts tags
  extra user type spans measurements sdkProcessingMetadata transaction_info threads futureField`;
const FRAME_FIELDS = `filename function module platform lineno colno abs_path context_line pre_context
  post_context in_app instruction_addr addr_mode vars debug_id module_metadata`;

/** Returns an object with MARKER in each of the whitespace-separated `fieldNames`. */
function markFields(fieldNames: string) {
  return Object.fromEntries(fieldNames.split(/\s+/).map((name) => [name, MARKER]));
}

it('removes a marker from every field of an event', () => {
  const exception = {
    ...markFields('type value module thread_id'),
    mechanism: markFields('type handled data synthetic source'),
    stacktrace: { frames: [markFields(FRAME_FIELDS)], frames_omitted: MARKER },
  };
  const event = {
    ...markFields(EVENT_FIELDS),
    exception: { values: [exception] },
    debug_meta: { images: [{ type: 'sourcemap', ...markFields('code_file debug_id') }] },
  };

  const scrubbedEvent = scrubCrashEvent(event, ENVIRONMENT);

  expect(scrubbedEvent).not.toBeNull();
  expect(JSON.stringify(scrubbedEvent)).not.toContain(MARKER);
});

it('keeps the fields that symbolication needs', () => {
  const filename = 'app:///main.jsbundle';
  const exception = {
    type: 'TypeError',
    mechanism: { type: 'onerror', handled: false },
    stacktrace: { frames: [{ filename, lineno: 1, colno: 48_213, in_app: true }] },
  };
  const event = {
    event_id: '0123456789abcdef0123456789abcdef',
    level: 'fatal',
    exception: { values: [exception] },
    debug_meta: {
      images: [
        {
          type: 'sourcemap',
          code_file: filename,
          debug_id: '5b0f4c6e-1d2a-4b3c-9d4e-5f6a7b8c9d0e',
        },
      ],
    },
  };
  expect(scrubCrashEvent(event, ENVIRONMENT)).toMatchObject(event);
});

it('adds the release, the system and the device model', () => {
  expect(scrubCrashEvent({ exception: { values: [{}] } }, ENVIRONMENT)).toMatchObject({
    release: 'endleaf@1.0.0',
    tags: { osName: 'ios', osVersion: '19.1', deviceModel: 'iPhone 16' },
  });
});

it('drops an event that has no exception', () => {
  expect(scrubCrashEvent({ message: MARKER }, ENVIRONMENT)).toBeNull();
});
