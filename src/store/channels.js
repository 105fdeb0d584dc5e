import { serverApi } from './server-api.js'

const channelsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listChannelGroups: build.query({
      query: () => (client) => client.listChannelGroups(),
      providesTags: ['Channels']
    }),
    listChannels: build.query({
      query: () => (client) => client.listChannels(),
      providesTags: ['Channels']
    })
  })
})

export const { listChannelGroups, listChannels } = channelsApi.endpoints
