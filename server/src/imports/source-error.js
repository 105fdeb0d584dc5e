/**
 * A fault of the playlist or the guide. The app shows `message` to its user after
 * "The guide was not updated.", so it never contains the source's URL.
 */
export class SourceError extends Error {}
