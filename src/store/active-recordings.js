import { serverApi } from './server-api.js'

const RECORDER_TAGS = ['Recordings', 'Schedules', 'Upcoming', 'Programs', 'Status']

const activeRecordingsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listActiveRecordings: build.query({
      query: () => (client) => client.listActiveRecordings(),
      providesTags: ['ActiveRecordings']
    }),
    extendRecording: build.mutation({
      query: ({ recordingId, stop }) => (client) => client.extendRecording({ recordingId, stop }),
      invalidatesTags: ['ActiveRecordings', ...RECORDER_TAGS]
    }),
    stopRecording: build.mutation({
      query: ({ recordingId }) => (client) => client.stopRecording({ recordingId }),
      invalidatesTags: ['ActiveRecordings', ...RECORDER_TAGS]
    })
  })
})

export const { listActiveRecordings } = activeRecordingsApi.endpoints
export const { useExtendRecordingMutation, useStopRecordingMutation } = activeRecordingsApi

/** Refetches the dependent lists when a poll shows that a recording has started or ended. */
export function listenForRecorderChanges (startListening) {
  startListening({
    matcher: listActiveRecordings.matchFulfilled,
    effect: (action, { dispatch, getOriginalState }) => {
      const previousRecordings = listActiveRecordings.select()(getOriginalState()).data
      if (previousRecordings && joinIds(previousRecordings) !== joinIds(action.payload)) {
        dispatch(serverApi.util.invalidateTags(RECORDER_TAGS))
      }
    }
  })
}

function joinIds (activeRecordings) {
  return activeRecordings.map(({ recordingId }) => recordingId).join()
}
