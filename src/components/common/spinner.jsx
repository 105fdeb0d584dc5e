import { ActivityIndicator, useTheme } from 'react-native-paper'

export function Spinner ({ size = 18, color = 'secondaryText' }) {
  const { colors } = useTheme()
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />
}
