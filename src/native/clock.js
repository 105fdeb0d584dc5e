import { uses24HourClock } from 'react-native-localize'

export const clock = { uses24HourClock }
