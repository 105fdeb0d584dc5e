// Each factory returns a valid value of one API type, with `overrides` applied.

const START = '2027-01-08T20:00:00.000Z'
const STOP = '2027-01-08T21:00:00.000Z'

const AIRING = {
  channelId: 'channel-1',
  title: 'Harbour Street',
  episodeTitle: null,
  seasonNumber: null,
  episodeNumber: null,
  start: START,
  stop: STOP
}

export function buildChannel (overrides) {
  return {
    id: 'channel-1',
    displayName: 'North One',
    number: '1',
    logoUrl: null,
    groupIds: [],
    ...overrides
  }
}

export function buildProgram (overrides) {
  return {
    ...AIRING,
    id: 'program-1',
    category: null,
    imageUrl: null,
    isScheduled: false,
    scheduleId: null,
    ...overrides
  }
}

export function buildSchedule (overrides) {
  return {
    id: 'schedule-1',
    name: 'Harbour Street',
    type: 'series',
    programId: null,
    titleRule: 'Harbour Street',
    titleMatch: 'exact',
    channelId: null,
    days: [],
    windowStart: null,
    windowEnd: null,
    timeZone: 'UTC',
    preMin: 2,
    postMin: 5,
    keepPolicy: 'all',
    keepValue: null,
    priority: 'normal',
    skipDuplicates: true,
    isActive: true,
    lastModified: '2027-01-01T12:00:00.000Z',
    nextRunAt: null,
    ...overrides
  }
}

export function buildUpcomingRecording (overrides) {
  return {
    ...AIRING,
    programId: 'program-1',
    scheduleId: 'schedule-1',
    status: 'scheduled',
    conflictingProgramIds: [],
    replacementProgramId: null,
    ...overrides
  }
}

export function buildRecording (overrides) {
  return {
    ...AIRING,
    id: 'recording-1',
    channelName: 'North One',
    scheduleId: null,
    programStart: overrides?.start ?? START,
    programStop: overrides?.stop ?? STOP,
    status: 'complete',
    failureReason: null,
    filePath: String.raw`\\nas\tv\a.ts`,
    fileSizeBytes: 3_100_000_000,
    httpUrl: null,
    thumbnailUrl: null,
    lastPositionSec: 0,
    isWatched: false,
    ...overrides
  }
}

export function buildActiveRecording (overrides) {
  return {
    recordingId: 'recording-1',
    programTitle: 'Harbour Street',
    channelId: 'channel-1',
    channelName: 'North One',
    start: START,
    stop: STOP,
    state: 'recording',
    ...overrides
  }
}

export function buildLiveStream (overrides) {
  return {
    id: 'live-stream-1',
    channelId: 'channel-1',
    state: 'live',
    endReason: null,
    startedAt: START,
    rtspUrl: null,
    httpUrl: null,
    tsPath: null,
    ...overrides
  }
}
