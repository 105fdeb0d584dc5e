import { randomUUID } from 'node:crypto'

import { startOfSecond, subDays } from 'date-fns'

import { createGuideData } from './guide-data.js'
import { toChannelProgram } from './planner.js'
import { createRecording } from './recorder.js'

export const EMPTY_GUID = '00000000-0000-0000-0000-000000000000'

export const EMPTY_SCHEDULE = {
  ScheduleId: EMPTY_GUID,
  Name: null,
  ChannelType: 0,
  ScheduleType: 82,
  SchedulePriority: 0,
  KeepUntilMode: 0,
  KeepUntilValue: null,
  Rules: [],
  PreRecordSeconds: null,
  PostRecordSeconds: null,
  IsActive: true,
  IsOneTime: false,
  RecordingFileFormatId: null,
  LastModifiedTime: '/Date(-59011459200000)/',
  Version: 0,
  ProcessingCommands: []
}

/**
 * Creates the data of the fake, with the server's field names and Dates in place of its date
 * strings. The schedule for "Deep Time" matches a program on air, so one recording is active.
 */
export function createState ({ timeZone, getNow }) {
  const now = getNow()
  const guideData = createGuideData(now)
  const schedules = createSchedules(guideData.channels).map((fields) => ({
    ...EMPTY_SCHEDULE,
    ScheduleId: randomUUID(),
    LastModifiedTime: startOfSecond(subDays(now, 4)),
    Version: 1,
    ...fields
  }))

  return {
    timeZone,
    getNow,
    ...guideData,
    schedules,
    recordings: createPastRecordings(guideData, schedules),
    activeRecordings: [],
    cancelledIds: new Set(),
    startedIds: new Set(),
    liveStreams: [],
    rtspHost: 'TVSERVER',
    timeshiftExtension: '.ts.tsbuffer'
  }
}

function createSchedules ([metroOne, lakeside, atlas, arenaSport]) {
  const createSeries = (title, channel) => ({
    Name: `${title} (Any Time)`,
    Rules: [
      { Type: 'NewEpisodesOnly', Arguments: ['True'] },
      { Type: 'Channels', Arguments: [channel.ChannelId] },
      { Type: 'TitleEquals', Arguments: [title] }
    ]
  })

  return [
    createSeries('Deep Time', atlas),
    { ...createSeries('Night Ferry', metroOne), KeepUntilMode: 3, KeepUntilValue: 10 },
    {
      Name: 'Weekend racing',
      SchedulePriority: 2,
      KeepUntilMode: 4,
      KeepUntilValue: 3,
      PostRecordSeconds: 90 * 60,
      RecordingFileFormatId: randomUUID(),
      ProcessingCommands: [{ ProcessingCommandId: randomUUID(), Name: 'Remove ads' }],
      Rules: [
        { Type: 'TitleContains', Arguments: ['Cycling', 'Rowing'] },
        { Type: 'TitleDoesNotContain', Arguments: ['Highlights'] },
        { Type: 'CategoryEquals', Arguments: ['Sport'] },
        { Type: 'DaysOfWeek', Arguments: ['65'] },
        { Type: 'StartingBetween', Arguments: ['13:00:00', '17:00:00'] },
        { Type: 'SkipRepeats', Arguments: ['True'] },
        { Type: 'Channels', Arguments: [lakeside.ChannelId, arenaSport.ChannelId] }
      ]
    }
  ]
}

function createPastRecordings (guideData, [deepTime, nightFerry, weekendRacing]) {
  const createPastRecording = ({ schedule, title, airingIndex, ...fields }) => {
    const program = guideData.programs.filter(({ Title }) => Title === title)[airingIndex]
    const recording = createRecording({
      program: { ...toChannelProgram(guideData, program), ScheduleId: schedule.ScheduleId },
      description: program.Description,
      startTime: program.StartTime
    })
    return { ...recording, RecordingStopTime: program.StopTime, ...fields }
  }

  return [
    { schedule: nightFerry, title: 'Night Ferry', airingIndex: 8, FullyWatchedCount: 2 },
    { schedule: nightFerry, title: 'Night Ferry', airingIndex: 9, LastWatchedPosition: 1260 },
    { schedule: nightFerry, title: 'Night Ferry', airingIndex: 10 },
    { schedule: deepTime, title: 'Deep Time', airingIndex: 23 },
    { schedule: weekendRacing, title: 'Track Cycling', airingIndex: 0 }
  ].map(createPastRecording)
}
