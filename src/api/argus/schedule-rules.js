import { formatLocalParts, parseBodyDate } from './dates.js'

/**
 * Rules combine with AND; the arguments of one title or channel rule combine with OR. Numbers and
 * booleans are strings, and days and times are in the server's local time.
 * @typedef {{ Type: string, Arguments: string[] }} Rule
 */

export const TITLE_RULE_TYPES = ['TitleEquals', 'TitleContains', 'TitleStartsWith']
export const CHANNEL_RULE_TYPES = ['Channels', 'NotOnChannels']

/** @param {Rule[]} rules */
export function filterRules (rules, types) {
  return rules.filter((rule) => types.includes(rule.Type))
}

/** @param {Rule[]} rules */
export function omitRules (rules, types) {
  return rules.filter((rule) => !types.includes(rule.Type))
}

/** Returns the arguments of the first rule of `type`, or an empty array without one. */
export function getArguments (rules, type) {
  return rules.find((rule) => rule.Type === type)?.Arguments ?? []
}

/** Returns `rules` with one rule of `type` that has `values`, or none when `values` is empty. */
export function setRule (rules, type, values) {
  const otherRules = omitRules(rules, [type])
  return values.length > 0 ? [...otherRules, { Type: type, Arguments: values }] : otherRules
}

export function isRuleEnabled (rules, type) {
  return getArguments(rules, type)[0]?.toLowerCase() === 'true'
}

/**
 * Returns the rules that match exactly one airing.
 * @param {object} airing The server's `GuideProgram` with its `Channel`.
 * @returns {Rule[]}
 */
export function createOnceRules (airing) {
  const { day, time } = formatLocalParts(parseBodyDate(airing.StartTime))
  const rules = [
    { Type: 'Channels', Arguments: [airing.Channel.ChannelId] },
    // With an offset, the server could convert midnight to the previous day.
    { Type: 'OnDate', Arguments: [`${day}T00:00:00`] },
    { Type: 'AroundTime', Arguments: [time] },
    { Type: 'TitleEquals', Arguments: [airing.Title] }
  ]

  if (airing.SubTitle) return setRule(rules, 'SubTitleEquals', [airing.SubTitle])
  if (airing.EpisodeNumberDisplay) {
    return setRule(rules, 'EpisodeNumberEquals', [airing.EpisodeNumberDisplay])
  }
  return rules
}
