import { randomUUID } from 'node:crypto'

import { differenceInSeconds, format } from 'date-fns'

import { planRecordings } from './planner.js'

const RECORDINGS_SHARE = String.raw`\\TVSERVER\Recordings`
const KEEP_ALIVE_TIMEOUT_SEC = 60

/** Starts and ends the recordings that are due, and ends the live streams without a keep-alive. */
export function advanceRecorder (state) {
  const now = state.getNow()

  for (const entry of planRecordings(state)) {
    const isDue = entry.CardChannelAllocation && entry.ActualStartTime <= now
    if (isDue && !state.startedIds.has(entry.Program.UpcomingProgramId)) {
      startRecording(state, entry)
    }
  }
  for (const active of state.activeRecordings) {
    if (active.ActualStopTime <= now) endRecording(state, active, active.ActualStopTime)
  }
  state.liveStreams = state.liveStreams.filter(
    (stream) => differenceInSeconds(now, stream.StreamLastAliveTimeUtc) < KEEP_ALIVE_TIMEOUT_SEC
  )
}

export function endRecording (state, active, stopTime) {
  const recording = state.recordings.find(({ RecordingId }) => RecordingId === active.RecordingId)
  state.activeRecordings = state.activeRecordings.filter((other) => other !== active)
  if (!recording) return

  recording.RecordingStopTime = stopTime
  recording.IsPartialRecording = stopTime < recording.ProgramStopTime
}

export function createRecording ({ program, description, startTime }) {
  const fileName = `${program.Title}_${format(program.StartTime, 'yyyy-MM-dd_HH-mm')}.ts`
  return {
    RecordingId: randomUUID(),
    ScheduleId: program.ScheduleId,
    ChannelId: program.Channel.ChannelId,
    ChannelDisplayName: program.Channel.DisplayName,
    Title: program.Title,
    SubTitle: program.SubTitle,
    Description: description,
    SeriesNumber: program.SeriesNumber,
    EpisodeNumber: program.EpisodeNumber,
    ProgramStartTime: program.StartTime,
    ProgramStopTime: program.StopTime,
    RecordingStartTime: startTime,
    RecordingStopTime: null,
    RecordingFileName: [RECORDINGS_SHARE, program.Channel.DisplayName, fileName].join('\\'),
    IsPartialRecording: false,
    IsFileOnDisk: true,
    LastWatchedPosition: null,
    FullyWatchedCount: 0
  }
}

function startRecording (state, entry) {
  const guideProgram = state.programs.find(
    ({ GuideProgramId }) => GuideProgramId === entry.Program.GuideProgramId
  )
  const recording = createRecording({
    program: { ...guideProgram, ...entry.Program },
    description: guideProgram.Description,
    startTime: entry.ActualStartTime
  })
  state.startedIds.add(entry.Program.UpcomingProgramId)
  state.recordings.push(recording)
  state.activeRecordings.push({ ...entry, RecordingId: recording.RecordingId })
}
