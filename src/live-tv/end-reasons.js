const DESCRIPTIONS = {
  preempted: {
    title: 'Stream ended',
    message: 'A recording needed the tuner.'
  },
  idle: {
    title: 'Stream ended',
    message: 'Nothing played the stream for a minute, so the tuner was freed.'
  },
  released: {
    title: 'Stream ended',
    message: 'The stream was stopped on the server.'
  },
  unknown: {
    title: 'Stream ended',
    message: 'The server gave no reason. A recording may have needed the tuner.'
  },
  source_failed: {
    title: 'No signal',
    message: 'The tuner gets no picture on this channel. Check its antenna or network.'
  },
  scrambled: {
    title: 'Channel scrambled',
    message: 'The tuner cannot decrypt this channel.'
  },
  connection_lost: {
    title: 'Connection lost',
    message: 'The server stopped answering. Check that this phone is on your home network.'
  },
  no_url: {
    title: 'Stream not shared',
    message: 'Server must use network-share paths, or offer live TV over RTSP.'
  }
}

/** Returns the `title` and `message` that tell the user why a live session ended. */
export function describeSessionEnd ({ endReason, errorMessage }) {
  if (errorMessage) return { title: 'Could not tune', message: errorMessage }
  return DESCRIPTIONS[endReason] ?? DESCRIPTIONS.unknown
}
