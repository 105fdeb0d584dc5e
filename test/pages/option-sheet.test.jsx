import { render, screen, userEvent } from '@testing-library/react-native'

import { OptionSheet } from '#app/components/common/option-sheet.jsx'

beforeEach(() => jest.useFakeTimers())

function renderSheet (labels) {
  const onSelect = jest.fn()
  const options = labels.map((label, index) => ({ value: index, label }))
  render(
    <OptionSheet
      visible
      title='Channel'
      options={options}
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  )
  return onSelect
}

test('the filter finds an option among 300, ignoring case and accents', async () => {
  const labels = Array.from({ length: 299 }, (value, index) => `Channel ${index}`)
  const onSelect = renderSheet([...labels, 'Télé Nord'])

  await userEvent.paste(screen.getByLabelText('Filter'), 'tele')
  await userEvent.press(screen.getByRole('menuitem'))

  expect(onSelect).toHaveBeenCalledWith(299)
})

test('a short list has no filter', () => {
  renderSheet(['Newest', 'Title'])

  expect(screen.getAllByRole('menuitem')).toHaveLength(2)
  expect(screen.queryByLabelText('Filter')).toBeNull()
})
