import { useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useLocation } from 'react-router-native'

import { EmptyState } from '#app/components/common/empty-state.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { TextInput } from '#app/components/common/text-input.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { SearchResults } from '#app/components/search/search-results.jsx'
import { useDebouncedValue } from '#app/hooks/use-debounced-value.js'

const DEBOUNCE_DELAY_MS = 300
const MIN_TEXT_LENGTH = 2
const MAX_TEXT_LENGTH = 200

/** Searches the guide, at first for `location.state.searchText` if there is one. */
export function SearchPage () {
  const { state } = useLocation()
  const inputRef = useRef(null)
  const [inputText, setInputText] = useState(state?.searchText.slice(0, MAX_TEXT_LENGTH) ?? '')
  const searchText = useDebouncedValue(inputText.trim().replace(/\s+/g, ' '), DEBOUNCE_DELAY_MS)
  // The server counts code points, and one emoji is two code units.
  const canSearch = [...searchText].length >= MIN_TEXT_LENGTH

  function clearInput () {
    setInputText('')
    inputRef.current.focus()
  }

  const input = (
    <TextInput
      ref={inputRef}
      borderless
      autoFocus
      autoCapitalize='none'
      aria-label='Search programs'
      placeholder='Title or episode'
      returnKeyType='search'
      maxLength={MAX_TEXT_LENGTH}
      value={inputText}
      onChangeText={setInputText}
    />
  )
  const clearButton = <IconButton icon='close' label='Clear search' onPress={clearInput} />

  return (
    <Page title='Search' titleContent={input} actions={inputText !== '' && clearButton}>
      <KeyboardAvoidingView behavior='padding' automaticOffset style={styles.fill}>
        {canSearch && <SearchResults searchText={searchText} />}
        {!canSearch && (
          <EmptyState
            icon='magnify'
            title='Search the guide'
            message={`Type at least ${MIN_TEXT_LENGTH} characters of a title or an episode name.`}
          />
        )}
      </KeyboardAvoidingView>
    </Page>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
