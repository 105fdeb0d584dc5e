export const KEEP_UNTIL_MODE = {
  untilSpaceIsNeeded: 0,
  forever: 1,
  numberOfDays: 2,
  numberOfEpisodes: 3,
  numberOfWatchedEpisodes: 4
}

export const SCHEDULE_PRIORITY = { veryLow: -2, low: -1, normal: 0, high: 1, veryHigh: 2 }
