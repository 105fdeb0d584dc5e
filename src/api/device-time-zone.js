/** Returns the IANA name of the device's time zone. */
export function getDeviceTimeZone () {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}
