import { SourceError } from '#server/imports/source-error.js'

const DIRECTIVE_PATTERN = /^#([\w-]+):?(.*)$/s
const ATTRIBUTE_PATTERN = /\b([\w-]{1,64})\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s,]*))/g
// The name starts after the first comma that is outside a quoted attribute value.
const ENTRY_INFO_PATTERN = /^((?:=\s*"[^"]*"|=\s*'[^']*'|[^,])*),?(.*)$/s
const VLC_OPTION_PATTERN = /^\s*([\w-]+)="?(.*?)"?$/s
// Playlists decorate sections with lines such as "===== News =====".
const SEPARATOR_PATTERN = /^([^\p{L}\p{N}])\1\1/u

/**
 * @typedef {object} M3uEntry
 * @property {number} lineNumber
 * @property {string} [name] Absent when the entry has no #EXTINF line.
 * @property {Record<string, string>} attributes #EXTINF attributes and #EXTVLCOPT options, with
 *   lower-case keys.
 * @property {string} [sectionGroups] The value of the #EXTGRP directive that applies.
 * @property {string} [location] Absent when the entry has no URL line.
 */

function parseAttributes (text) {
  const attributes = {}
  for (const [, key, doubleQuoted, singleQuoted, unquoted] of text.matchAll(ATTRIBUTE_PATTERN)) {
    attributes[key.toLowerCase()] = (doubleQuoted ?? singleQuoted ?? unquoted).trim()
  }
  return attributes
}

/**
 * Splits an extended M3U file into entries, without interpreting their values.
 * @param {string} text
 * @returns {{ headerAttributes: Record<string, string>, entries: M3uEntry[] }}
 */
export function parseM3u (text) {
  const headerAttributes = {}
  const entries = []
  let entry = { attributes: {} }
  let sectionGroups = ''

  function endEntry (fields) {
    entries.push({ ...fields, ...entry, sectionGroups })
    entry = { attributes: {} }
  }

  function readEntryInfo (value, lineNumber) {
    if (entry.name !== undefined) endEntry({})
    const [, attributeText, name] = value.match(ENTRY_INFO_PATTERN)
    const attributes = { ...entry.attributes, ...parseAttributes(attributeText) }
    entry = { lineNumber, name, attributes }
    if (attributes['group-title']) sectionGroups = ''
  }

  function readVlcOption (value) {
    const [, key, optionValue] = value.match(VLC_OPTION_PATTERN) ?? []
    if (key) entry.attributes[key.toLowerCase()] = optionValue
  }

  function readDirective (line, lineNumber) {
    const [, directive, value] = line.match(DIRECTIVE_PATTERN) ?? []
    switch (directive?.toUpperCase()) {
      case 'EXTM3U':
        Object.assign(headerAttributes, parseAttributes(value))
        break
      case 'EXTINF':
        readEntryInfo(value, lineNumber)
        break
      case 'EXTVLCOPT':
        readVlcOption(value)
        break
      case 'EXTGRP':
        sectionGroups = value
        break
      case 'EXT-X-TARGETDURATION':
      case 'EXT-X-STREAM-INF':
        throw new SourceError('The file is one video stream, not a list of channels.')
    }
  }

  for (const [index, rawLine] of text.split(/\r\n?|\n/).entries()) {
    const line = rawLine.trim()
    if (line.startsWith('#')) {
      readDirective(line, index + 1)
    } else if (line !== '' && !SEPARATOR_PATTERN.test(line)) {
      endEntry({ lineNumber: index + 1, location: line })
    }
  }
  if (entry.name !== undefined) endEntry({})

  return { headerAttributes, entries }
}
