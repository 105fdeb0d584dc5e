/** The loopback ports of `npm run dev`. Tests use ephemeral ports instead. */
export const DEV_PORTS = {
  preview: 5173,
  metro: 8081,
  server: 49943,
  argus: 8090,
  kodi: 8091,
  secondKodi: 8092,
  tuner: 8093,
  controlApi: 8094
}
