import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

export const COMMAND_BREADCRUMB_CATEGORY = 'command';

const BUNDLE_FILENAMES = new Set(['app:///main.jsbundle', 'app:///index.android.bundle']);

/**
 * Keeps only positions in the bundle; source maps restore the names. Sentry's stack parser reads a
 * line of a multi-line message as a frame, so `function` and `filename` can hold message text.
 */
function redactFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ filename = '' }) => BUNDLE_FILENAMES.has(filename))
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

/** Drops the message, in which drizzle embeds query parameters and HTTP clients embed URLs. */
function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: '[redacted]',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace?.frames && { frames: redactFrames(stacktrace.frames) },
  };
}

/** Rebuilds `event` from an allow-list, so a field that a later SDK version adds is not sent. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    exception: { values: event.exception?.values?.map(redactException) },
    // The SDK merges native breadcrumbs into the event without calling beforeBreadcrumb.
    breadcrumbs: event.breadcrumbs?.filter(
      ({ category }) => category === COMMAND_BREADCRUMB_CATEGORY,
    ),
  };
}
