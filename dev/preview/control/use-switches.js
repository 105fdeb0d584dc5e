import axios from 'axios'
import { useEffect, useState } from 'react'

const SWITCHES_URL = '/control-api/switches'

/** Returns the switches of the dev servers by service name (null while loading) and a setter. */
export function useSwitches () {
  const [switches, setSwitches] = useState(null)

  useEffect(() => {
    axios.get(SWITCHES_URL).then(({ data }) => setSwitches(data))
  }, [])

  async function updateSwitches (changesByService) {
    const { data } = await axios.patch(SWITCHES_URL, changesByService)
    setSwitches(data)
  }

  return { switches, updateSwitches }
}
