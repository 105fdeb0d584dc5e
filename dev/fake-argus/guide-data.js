import { randomUUID } from 'node:crypto'

import { addHours } from 'date-fns'

const HALF_HOUR_MS = 30 * 60_000
const PAST_HOURS = 3 * 24
const FUTURE_HOURS = 8 * 24
const EPISODES_PER_SEASON = 8

const SHOWS = {
  'Canal Country': ['Documentary', 'A narrowboat crosses the country, one lock at a time.'],
  'The Bread Hour': ['Food', 'Flour, water, salt and whatever the season brings.'],
  'Metro Report': ['News', 'News, traffic and weather from across the region.'],
  'Night Ferry': ['Drama', 'On the last crossing of the day, nobody can leave before dawn.'],
  'Salvage & Sons': ['Lifestyle', 'A workshop gives worn-out furniture a second life.'],
  'Track Cycling': ['Sport', 'Sprint and pursuit finals from the velodrome.'],
  'Cycling Highlights': ['Sport', 'The decisive moments of the week on road and track.'],
  'Rowing World Cup': ['Sport', 'Heats and finals over 2,000 metres.'],
  'Deep Time': ['Science', 'Four billion years of the planet, read from its rocks.'],
  'Small Gardens': ['Lifestyle', 'Big harvests from balconies, yards and window boxes.']
}

const EPISODE_TITLES = [
  'First Light', 'High Water', 'The Long Way Round', 'Under Pressure',
  'A Change in the Weather', 'Second Chances', 'Close to Home', 'Journey’s End'
]

const LINEUP = [
  {
    name: 'Metro One',
    groupName: 'Local',
    titles: ['Night Ferry', 'Metro Report', 'The Bread Hour', 'Salvage & Sons', 'Small Gardens']
  },
  {
    name: 'Lakeside TV',
    groupName: 'Local',
    titles: ['Small Gardens', 'Canal Country', 'Rowing World Cup', 'The Bread Hour']
  },
  {
    name: 'Atlas',
    groupName: 'Cable',
    titles: ['Deep Time', 'Salvage & Sons', 'Canal Country']
  },
  {
    name: 'Arena Sport',
    groupName: 'Cable',
    titles: ['Track Cycling', 'Cycling Highlights', 'Rowing World Cup']
  },
  { name: 'Council Live', groupName: null, titles: [] }
]

/** Creates channels, groups and one-hour programs. Those on air have 30 minutes or more left. */
export function createGuideData (now) {
  // date-fns rounds in local time, which is ambiguous in the hour that the end of DST repeats.
  const currentStart = new Date(now.getTime() - now.getTime() % HALF_HOUR_MS)
  const firstStart = addHours(currentStart, -PAST_HOURS)
  const channels = LINEUP.map(createChannel)

  const groups = ['Local', 'Cable'].map((name, sequence) => ({
    group: { ChannelGroupId: randomUUID(), ChannelType: 0, GroupName: name, Sequence: sequence },
    channels: channels.filter((channel, index) => LINEUP[index].groupName === name)
  }))
  const programs = channels.flatMap((channel, index) =>
    createPrograms({ channel, titles: LINEUP[index].titles, firstStart })
  )
  return { channels, groups, programs: programs.sort((a, b) => a.StartTime - b.StartTime) }
}

function createChannel ({ name, titles }, index) {
  const hasGuide = titles.length > 0
  return {
    ChannelId: randomUUID(),
    GuideChannelId: hasGuide ? randomUUID() : null,
    ChannelType: 0,
    DisplayName: name,
    LogicalChannelNumber: hasGuide ? index + 1 : null,
    VisibleInGuide: true,
    DefaultPreRecordSeconds: null,
    DefaultPostRecordSeconds: null,
    Sequence: index,
    Version: 1
  }
}

function createPrograms ({ channel, titles, firstStart }) {
  if (titles.length === 0) return []

  return Array.from({ length: PAST_HOURS + FUTURE_HOURS }, (_, hour) => {
    const title = titles[hour % titles.length]
    const [category, description] = SHOWS[title]
    return {
      GuideProgramId: randomUUID(),
      GuideChannelId: channel.GuideChannelId,
      Title: title,
      Description: description,
      Category: category,
      StartTime: addHours(firstStart, hour),
      StopTime: addHours(firstStart, hour + 1),
      ...createEpisode(category, Math.floor(hour / titles.length))
    }
  })
}

function createEpisode (category, episodeIndex) {
  if (category === 'News' || category === 'Sport') {
    return { SubTitle: '', SeriesNumber: null, EpisodeNumber: null, EpisodeNumberDisplay: null }
  }
  const seasonNumber = Math.floor(episodeIndex / EPISODES_PER_SEASON) + 1
  const episodeNumber = (episodeIndex % EPISODES_PER_SEASON) + 1
  return {
    SubTitle: EPISODE_TITLES[episodeNumber - 1],
    SeriesNumber: seasonNumber,
    EpisodeNumber: episodeNumber,
    EpisodeNumberDisplay: `S${seasonNumber}E${episodeNumber}`
  }
}
