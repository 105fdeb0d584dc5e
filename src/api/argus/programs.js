import { fetchChannels, findChannel } from './channels.js'
import { compareByStart, formatUrlDate, parseBodyDate } from './dates.js'
import { parseProgramId, toProgram } from './program-mapping.js'
import { createNotFoundError, findById, getJson, mapConcurrently, postJson } from './request.js'
import { fetchPlan } from './upcoming-recordings.js'

const ALL_CHANNELS_GROUP_ID = '00000000-0000-0000-0000-000000000000'

export async function listCurrentPrograms (connection) {
  const [entries, plan] = await Promise.all([
    fetchCurrentAndNext(connection),
    fetchPlan(connection)
  ])
  return entries.map(({ Channel, Current, Next }) => ({
    channelId: Channel.ChannelId,
    current: Current && toProgram({ ...Current, Channel }, plan),
    next: Next && toProgram({ ...Next, Channel }, plan)
  }))
}

/** @param {{ offsetMin: number | null }} cache Holds the server's UTC offset between calls. */
export async function listPrograms (connection, { from, to, channelIds }, cache) {
  // A URL date carries its offset, so one that predates a DST change still gives the same instant.
  cache.offsetMin ??= (await fetchServerDate(connection)).offsetMin
  const rangePath = [from, to]
    .map((timestamp) => formatUrlDate({ date: new Date(timestamp), offsetMin: cache.offsetMin }))
    .join('/')

  const [channels, plan] = await Promise.all([fetchChannels(connection), fetchPlan(connection)])
  const requestedChannels = channels
    .filter((channel) => channel.GuideChannelId)
    .filter((channel) => channelIds?.includes(channel.ChannelId) ?? channel.VisibleInGuide)

  const programsByChannel = await mapConcurrently(requestedChannels, async (channel) => {
    const path = `Guide/Programs/${channel.GuideChannelId}/${rangePath}`
    const guidePrograms = await getJson(connection, path)
    return guidePrograms.map((program) => toProgram({ ...program, Channel: channel }, plan))
  })
  return programsByChannel.flat().sort(compareByStart)
}

export async function getProgram (connection, { programId }) {
  const [guideAiring, plan] = await Promise.all([
    findGuideAiring(connection, programId),
    fetchPlan(connection)
  ])
  const airing = guideAiring ?? plan.get(programId)?.Program
  if (!airing) throw createNotFoundError('program')

  return { ...toProgram(airing, plan), description: airing.Description || null }
}

/** Resolves with the server's `GuideProgram` and its `Channel`, or null when either is unknown. */
export async function findGuideAiring (connection, programId) {
  const { channelId, guideProgramId } = parseProgramId(programId)
  const channel = findChannel(await fetchChannels(connection), channelId)
  if (!channel) return null

  const guideProgram = await findById(connection, 'Guide/Program', guideProgramId)
  return guideProgram && { ...guideProgram, Channel: channel }
}

/**
 * Resolves with a date near the present that carries the server's UTC offset, which no route
 * reports directly. With an empty guide it assumes the offset of the device.
 * @returns {Promise<import('./dates.js').ServerDate>}
 */
export async function fetchServerDate (connection) {
  const entries = await fetchCurrentAndNext(connection)
  const program = entries.map(({ Current, Next }) => Next ?? Current).find(Boolean)
  if (program) return parseBodyDate(program.StartTime)

  const date = new Date()
  return { date, offsetMin: -date.getTimezoneOffset() }
}

function fetchCurrentAndNext (connection) {
  return postJson(connection, 'Scheduler/CurrentAndNextForGroup', {
    ChannelGroupId: ALL_CHANNELS_GROUP_ID,
    VisibleOnly: true,
    IncludeLiveState: false,
    LiveStream: null
  })
}
