import { SaxesParser } from 'saxes'

import {
  createFormatError, createSyntaxError, createUnexpectedEndError, isToleratedError
} from './xmltv-errors.js'

/**
 * @typedef {object} XmlElement
 * @property {string} name
 * @property {Record<string, string>} attributes
 * @property {string} text
 * @property {XmlElement[]} children
 */

/**
 * Parses XMLTV as a stream. For each chunk, yields the children of <tv> that end in it.
 * Nothing that a DOCTYPE names or declares is loaded.
 * @param {AsyncIterable<string>} textChunks
 * @returns {AsyncGenerator<XmlElement[]>}
 * @throws {SourceError}
 */
export async function * parseXmltvElements (textChunks) {
  const parser = new SaxesParser()
  const openElements = []
  const endedElements = []
  let hasRoot = false
  let latestText = ''

  function appendText (text) {
    // <tv>, <channel> and <programme> have no text of their own.
    if (openElements.length > 2) openElements.at(-1).text += text
  }

  parser.ENTITIES.nbsp = ' '
  parser.on('text', appendText)
  parser.on('cdata', appendText)
  parser.on('opentag', ({ name, attributes }) => {
    if (!hasRoot && name !== 'tv') throw createFormatError(latestText)
    hasRoot = true
    openElements.push({ name, attributes, text: '', children: [] })
  })
  parser.on('closetag', () => {
    const element = openElements.pop()
    if (openElements.length === 1) endedElements.push(element)
    else openElements.at(-1)?.children.push(element)
  })
  parser.on('error', (error) => {
    if (isToleratedError(error)) return
    throw hasRoot ? createSyntaxError(error, parser.line) : createFormatError(latestText)
  })

  for await (const chunk of textChunks) {
    latestText = chunk.trim() || latestText
    parser.write(chunk)
    yield endedElements.splice(0)
  }

  if (!hasRoot || openElements.length > 0) throw createUnexpectedEndError(latestText, parser.line)
}
