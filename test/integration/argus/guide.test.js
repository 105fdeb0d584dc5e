import { startFakeArgus } from '#test/helpers/fake-argus.js'

const NOW = '2027-01-12T12:00:00.000Z'
const CURRENT_HOUR = { from: NOW, to: '2027-01-12T13:00:00.000Z' }

let argus

beforeEach(async () => {
  argus = await startFakeArgus({ now: NOW })
})
afterEach(() => argus.stop())

test('gives distinct ids to the programs of channels that share a guide', async () => {
  const [first, second] = argus.state.channels
  second.GuideChannelId = first.GuideChannelId
  argus.state.programs = argus.state.programs.filter(
    ({ GuideChannelId }) => GuideChannelId === first.GuideChannelId
  )

  const programs = await argus.client.listPrograms(CURRENT_HOUR)

  expect(programs.map(({ channelId }) => channelId)).toEqual([first.ChannelId, second.ChannelId])
  expect(programs[0].id).not.toBe(programs[1].id)
})

test('omits a hidden channel from the channels, the guide and the search', async () => {
  const [hidden] = argus.state.channels
  hidden.VisibleInGuide = false

  const channels = await argus.client.listChannels()
  const programs = await argus.client.listPrograms(CURRENT_HOUR)

  expect(channels.map(({ id }) => id)).not.toContain(hidden.ChannelId)
  expect(programs.map(({ channelId }) => channelId)).not.toContain(hidden.ChannelId)
  expect(await argus.client.searchPrograms({ query: 'Metro Report' })).toEqual([])
})

test('lists the airing of the same episode on another channel', async () => {
  const programs = await argus.client.searchPrograms({ query: 'Bread' })
  const [program, otherAiring] = programs.filter(
    ({ seasonNumber, episodeNumber }) => seasonNumber === 4 && episodeNumber === 1
  )

  expect(await argus.client.listOtherAirings({ programId: program.id })).toEqual([otherAiring])
})

test('names the airings that hold the tuners only on the blocked airing', async () => {
  const entries = await argus.client.listCurrentPrograms()
  const programIds = entries.filter(({ next }) => next).map(({ next }) => next.id)
  for (const programId of programIds) {
    await argus.client.createSchedule({ schedule: { name: 'Once', type: 'once', programId } })
  }

  const upcomingRecordings = await argus.client.listUpcomingRecordings()

  expect(upcomingRecordings.filter((entry) => entry.conflictingProgramIds.length > 0))
    .toMatchObject([{
      programId: programIds[3],
      status: 'conflict',
      conflictingProgramIds: programIds.slice(0, 3)
    }])
})

test('links a duplicate to the airing that records its episode', async () => {
  const schedule = { name: 'Bread', type: 'series', titleRule: 'The Bread Hour' }
  await argus.client.createSchedule({ schedule })

  const entries = await argus.client.listUpcomingRecordings()

  const duplicate = entries.find(({ status }) => status === 'duplicate')
  expect(entries.find(({ programId }) => programId === duplicate.replacementProgramId))
    .toMatchObject({ title: duplicate.title, episodeTitle: duplicate.episodeTitle })
})

test('gives the airing of an active recording the status recording', async () => {
  const entries = await argus.client.listUpcomingRecordings()

  expect(entries.filter(({ status }) => status === 'recording'))
    .toMatchObject([{ title: 'Deep Time', start: NOW }])
})
