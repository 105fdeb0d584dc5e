import { filterRecordings, flattenGroups, groupRecordings } from '#app/recordings/list-rows.js'
import { buildRecording } from '#test/helpers/api-factories.js'

describe('filterRecordings', () => {
  const recordings = [
    buildRecording({ id: '1', channelId: 'north', title: 'Café Stories' }),
    buildRecording({ id: '2', channelId: 'terra', title: 'Deep Forest', episodeTitle: 'Owls' })
  ]

  test.each([
    ['a channel', { channelId: 'terra', text: '' }, ['2']],
    ['a title, ignoring case, accents and spaces', { channelId: null, text: ' CAFE ' }, ['1']],
    ['an episode title', { channelId: null, text: 'owl' }, ['2']],
    ['a channel and a text together', { channelId: 'north', text: 'owl' }, []]
  ])('filters by %s', (description, filter, expectedIds) => {
    expect(filterRecordings(recordings, filter).map(({ id }) => id)).toEqual(expectedIds)
  })

  test('ignores repeated spaces between the words of the text', () => {
    const recording = buildRecording({ title: 'Deep Forest' })

    const matches = filterRecordings([recording], { channelId: null, text: 'deep  forest' })

    expect(matches).toEqual([recording])
  })
})

describe('groupRecordings', () => {
  const newestFirst = ['Zone 10', 'atlas', 'Zone 10', 'Zone 9'].map((title) =>
    buildRecording({ title })
  )

  test.each([
    ['newest', ['Zone 10', 'atlas', 'Zone 9']],
    ['oldest', ['Zone 9', 'Zone 10', 'atlas']],
    ['title', ['atlas', 'Zone 9', 'Zone 10']]
  ])('orders one group per title by %s', (sortOrder, expectedTitles) => {
    const groups = groupRecordings(newestFirst, sortOrder)

    expect(groups.map(({ title }) => title)).toEqual(expectedTitles)
  })
})

describe('flattenGroups', () => {
  test('lists the recordings of expanded groups only', () => {
    const groups = [
      { title: 'A', recordings: [buildRecording({ id: 'a1' }), buildRecording({ id: 'a2' })] },
      { title: 'B', recordings: [buildRecording({ id: 'b1' }), buildRecording({ id: 'b2' })] }
    ]

    const rows = flattenGroups(groups, ['A'])

    expect(rows.map(({ key }) => key)).toEqual(['group:A', 'a1', 'a2', 'group:B'])
  })
})
