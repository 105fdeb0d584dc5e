import { findChannel } from './channels.js'

const LABELS_BY_TYPE = {
  AroundTime: 'Starts around',
  CategoryEquals: 'Category is',
  Channels: 'On',
  EpisodeNumberEquals: 'Episode number is',
  ManualSchedule: 'Fixed time',
  NotOnChannels: 'Not on',
  OnDate: 'On',
  SkipRepeats: 'Not marked as a repeat in the guide',
  SubTitleEquals: 'Episode title is',
  TitleEquals: 'Title is'
}

/**
 * Returns a rule as the user reads it, such as `Title does not contain “Highlights”`. A type
 * without a label is spelled out from its name, so rules of newer servers are shown too.
 * @param {import('./schedule-rules.js').Rule} rule
 * @param {object[]} channels The server's `Channel` objects.
 */
export function describeRule (rule, channels) {
  const label = LABELS_BY_TYPE[rule.Type] ?? splitPascalCase(rule.Type)
  return `${label} ${describeArguments(rule, channels)}`.trim()
}

/** Returns the `yyyy-MM-dd` part of a rule date. */
export function getRuleDay (ruleDate) {
  return ruleDate.split('T')[0]
}

/** Returns the `HH:mm` part of a rule time or a rule date. */
export function getRuleTime (text) {
  return text.split('T').at(-1).slice(0, 'HH:mm'.length)
}

function describeArguments ({ Type: type, Arguments: values }, channels) {
  switch (type) {
    case 'Channels':
    case 'NotOnChannels':
      return values.map((channelId) => getChannelName(channels, channelId)).join(' or ')
    case 'OnDate':
      return getRuleDay(values[0])
    case 'AroundTime':
      return getRuleTime(values[0])
    case 'ManualSchedule':
      return `${getRuleTime(values[0])}, from ${getRuleDay(values[0])}`
    case 'NewTitlesOnly':
    case 'SkipRepeats':
      return values[0].toLowerCase() === 'true' ? '' : '(off)'
    default:
      return values.map((value) => `“${value}”`).join(' or ')
  }
}

function getChannelName (channels, channelId) {
  return findChannel(channels, channelId)?.DisplayName ?? 'a removed channel'
}

function splitPascalCase (type) {
  return type
    .replace('SubTitle', 'EpisodeTitle')
    .replace(/\B[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
}
