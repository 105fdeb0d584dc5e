import { ALL_DAYS } from '#app/api/schedule-limits.js'
import { describeRule, getRuleDay, getRuleTime } from './rule-descriptions.js'
import {
  CHANNEL_RULE_TYPES, filterRules, getArguments, isRuleEnabled, omitRules, TITLE_RULE_TYPES
} from './schedule-rules.js'

const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']
const SERIES_RULE_TYPES = ['TitleEquals', 'Channels', 'NewEpisodesOnly']
const RULE_TYPES_WITH_FIELD = [
  ...TITLE_RULE_TYPES, ...CHANNEL_RULE_TYPES,
  'DaysOfWeek', 'ManualSchedule', 'NewEpisodesOnly', 'NewTitlesOnly', 'OnDate', 'StartingBetween'
]

/**
 * Converts the rules of the server's `Schedule` to the fields of the app's.
 * @param {object} stored
 * @param {object[]} channels The server's `Channel` objects.
 * @returns {import('./schedule-mapping.js').FieldGroup[]}
 */
export function readRuleFields (stored, channels) {
  const rules = stored.Rules.filter((rule) => rule.Arguments.length > 0)
  const type = getScheduleType(stored, rules)
  const describeRules = (types) =>
    filterRules(rules, types).map((rule) => describeRule(rule, channels)).join('; ')
  // A manual schedule records one channel at a fixed time, and accepts no title or window rule.
  const isManual = getArguments(rules, 'ManualSchedule').length > 0
  const source = { rules, type, isManual, describeRules }

  return [
    { values: { type } },
    readTitle(source),
    readChannel(source),
    readDays(source),
    readWindow(source),
    readSkipDuplicates(source),
    ...describeOtherRules(rules, channels).map((text) => ({ readOnly: { field: null, text } }))
  ]
}

function getScheduleType (stored, rules) {
  if (stored.IsOneTime) return 'once'
  return omitRules(rules, SERIES_RULE_TYPES).length === 0 ? 'series' : 'custom'
}

function readTitle ({ rules, describeRules }) {
  const titleRules = filterRules(rules, TITLE_RULE_TYPES)
  const titles = titleRules.flatMap((rule) => rule.Arguments)
  const ruleType = titleRules[0]?.Type
  const values = {
    titleRule: titles[0] ?? '',
    titleMatch: ruleType === 'TitleEquals' ? 'exact' : 'contains'
  }
  if (titles.length === 1 && ruleType !== 'TitleStartsWith') return { values }

  const text = describeRules(TITLE_RULE_TYPES) || 'Any title'
  return { values, readOnly: { field: 'titleRule', text } }
}

function readChannel ({ rules, isManual, describeRules }) {
  const channelIds = filterRules(rules, ['Channels']).flatMap((rule) => rule.Arguments)
  const hasExclusions = getArguments(rules, 'NotOnChannels').length > 0
  const values = { channelId: channelIds.length === 1 ? channelIds[0] : null }
  if (channelIds.length <= 1 && !hasExclusions && !isManual) return { values }

  return { values, readOnly: { field: 'channelId', text: describeRules(CHANNEL_RULE_TYPES) } }
}

function readDays ({ rules, type, isManual, describeRules }) {
  const [dayMask = 0] = getArguments(rules, 'DaysOfWeek')
  const days = ALL_DAYS.filter((day) => Number(dayMask) & (1 << day))
  const dateText = describeRules(['OnDate'])

  // The server accepts either a date or days of the week.
  if (dateText || type === 'once' || isManual) {
    const dayNames = days.map((day) => DAY_NAMES[day]).join(', ')
    const text = dayNames || dateText || 'Once'
    return { values: { days }, readOnly: { field: 'days', text } }
  }
  // A custom schedule lists its days even when it runs on all of them.
  return { values: { days: type === 'custom' && days.length === 0 ? ALL_DAYS : days } }
}

function readWindow ({ rules, isManual, describeRules }) {
  const [windowStart = null, windowEnd = null] =
    getArguments(rules, 'StartingBetween').map(getRuleTime)
  const values = { windowStart, windowEnd }
  if (!isManual) return { values }

  return { values, readOnly: { field: 'windowStart', text: describeRules(['ManualSchedule']) } }
}

function readSkipDuplicates ({ rules, isManual, describeRules }) {
  const field = 'skipDuplicates'
  if (isRuleEnabled(rules, 'NewTitlesOnly')) {
    const text = describeRules(['NewTitlesOnly'])
    return { values: { skipDuplicates: true }, readOnly: { field, text } }
  }
  if (isManual) return { values: { skipDuplicates: false }, readOnly: { field, text: 'Off' } }

  return { values: { skipDuplicates: isRuleEnabled(rules, 'NewEpisodesOnly') } }
}

function describeOtherRules (rules, channels) {
  const texts = omitRules(rules, RULE_TYPES_WITH_FIELD).map((rule) => describeRule(rule, channels))
  const [, startDate] = getArguments(rules, 'DaysOfWeek')
  return startDate ? [...texts, `Not before ${getRuleDay(startDate)}`] : texts
}
