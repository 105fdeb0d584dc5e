import { useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import { foldText } from '#app/formatting/fold-text.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { ListRow } from './list-row.jsx'
import { OptionRow } from './option-row.jsx'
import { Sheet } from './sheet.jsx'
import { TextInput } from './text-input.jsx'

const MAX_OPTIONS_WITHOUT_FILTER = 15

/**
 * Lists `options`, each `{ value, label, description, leading }`, and marks the one with `value`.
 * A choice calls `onDismiss`, then `onSelect` with its value.
 */
export function OptionSheet ({
  visible, title, options, value, hasFilter = options.length > MAX_OPTIONS_WITHOUT_FILTER,
  onSelect, onDismiss
}) {
  const [filterText, setFilterText] = useState('')
  const query = foldText(filterText.trim())
  const matchingOptions = options.filter(({ label }) => foldText(label).includes(query))

  function closeSheet () {
    setFilterText('')
    onDismiss()
  }

  function selectOption (option) {
    closeSheet()
    onSelect(option.value)
  }

  function renderOption ({ item: option }) {
    const isSelected = option.value === value
    return (
      <OptionRow
        role='menuitem'
        aria-selected={isSelected}
        option={option}
        isSelected={isSelected}
        onPress={() => selectOption(option)}
      />
    )
  }

  return (
    <Sheet visible={visible} title={title} fullHeight={hasFilter} onDismiss={closeSheet}>
      {hasFilter && (
        <TextInput
          aria-label='Filter'
          placeholder='Filter'
          value={filterText}
          onChangeText={setFilterText}
          style={styles.filter}
        />
      )}
      <FlatList
        role='menu'
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={MAX_OPTIONS_WITHOUT_FILTER}
        keyboardShouldPersistTaps='handled'
        ListEmptyComponent={<ListRow title='Nothing matches' titleVariant='secondary' />}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: PAGE_MARGIN, marginVertical: spacing.sm }
})
