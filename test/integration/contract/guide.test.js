import { describeEachServer, findUnscheduledProgram } from './servers.js'
import { randomUUID } from 'node:crypto'

import { addHours } from 'date-fns'

const listIds = (items) => items.map(({ id }) => id)

describeEachServer((server) => {
  const from = addHours(new Date(), 1).toISOString()
  const to = addHours(from, 6).toISOString()

  test('assigns channels to the listed groups', async () => {
    const groups = await server.client.listChannelGroups()
    const channels = await server.client.listChannels()

    expect(groups.length).toBeGreaterThan(1)
    expect(new Set(channels.flatMap(({ groupIds }) => groupIds))).toEqual(new Set(listIds(groups)))
  })

  test('lists the current programs of every channel', async () => {
    const channels = await server.client.listChannels()

    const entries = await server.client.listCurrentPrograms()

    expect(entries.map(({ channelId }) => channelId)).toEqual(listIds(channels))
  })

  test('lists only the programs that overlap the range', async () => {
    const programs = await server.client.listPrograms({ from, to })

    expect(programs.some(({ start }) => start <= from)).toBe(true)
    expect(programs.filter(({ start, stop }) => stop <= from || start >= to)).toEqual([])
  })

  test('lists programs by start', async () => {
    const programs = await server.client.listPrograms({ from, to })

    const starts = programs.map(({ start }) => start)
    expect(starts).toEqual([...starts].sort())
  })

  test('lists only the programs of channelIds', async () => {
    const { channelId } = await findUnscheduledProgram(server.client)

    const programs = await server.client.listPrograms({ from, to, channelIds: [channelId] })

    expect(new Set(programs.map((program) => program.channelId))).toEqual(new Set([channelId]))
  })

  test('adds the description to a listed program', async () => {
    const listed = await findUnscheduledProgram(server.client)

    const { description, ...fields } = await server.client.getProgram({ programId: listed.id })

    expect(fields).toEqual(listed)
    expect(description).toEqual(expect.any(String))
  })

  test('rejects an unknown programId with not_found', async () => {
    await expect(server.client.getProgram({ programId: randomUUID() }))
      .rejects.toMatchObject({ code: 'not_found' })
  })

  test('finds a program by its title in another case', async () => {
    const program = await findUnscheduledProgram(server.client)

    const results = await server.client.searchPrograms({ query: program.title.toLowerCase() })

    expect(results).toContainEqual(program)
  })

  test('ignores repeated spaces between the words of a query', async () => {
    const entries = await server.client.listCurrentPrograms()
    const { title } = entries.find(({ next }) => next?.title.includes(' ')).next

    const results = await server.client.searchPrograms({ query: title.replace(' ', '  ') })

    expect(results.map((program) => program.title)).toContain(title)
  })

  test('finds nothing for a query of URL syntax', async () => {
    expect(await server.client.searchPrograms({ query: '100% a/b? #1' })).toEqual([])
  })

  test('omits a program from its other airings', async () => {
    const program = await findUnscheduledProgram(server.client)

    const airings = await server.client.listOtherAirings({ programId: program.id })

    expect(listIds(airings)).not.toContain(program.id)
  })
})
