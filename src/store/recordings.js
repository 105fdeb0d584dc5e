import { serverApi } from './server-api.js'

const recordingsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listRecordings: build.query({
      query: () => (client) => client.listRecordings(),
      providesTags: ['Recordings']
    }),
    getRecording: build.query({
      query: ({ recordingId }) => (client) => client.getRecording({ recordingId }),
      providesTags: ['Recordings'],
      async onQueryStarted ({ recordingId }, { dispatch, queryFulfilled }) {
        const { error } = await settleQuery(queryFulfilled)
        if (error?.code === 'not_found') dispatch(removeListedRecording(recordingId))
      }
    }),
    // The list can hold thousands of recordings, so these two patch it and do not refetch it.
    updateRecording: build.mutation({
      query: ({ recordingId, changes }) => (client) =>
        client.updateRecording({ recordingId, changes }),
      async onQueryStarted (args, { dispatch, queryFulfilled }) {
        const { data: recording } = await settleQuery(queryFulfilled)
        if (recording) dispatch(replaceCachedRecording(recording))
      }
    }),
    deleteRecording: build.mutation({
      query: ({ recordingId, alsoDeleteFile }) => (client) =>
        client.deleteRecording({ recordingId, alsoDeleteFile }),
      invalidatesTags: ['Status'],
      async onQueryStarted ({ recordingId }, { dispatch, queryFulfilled }) {
        const { error } = await settleQuery(queryFulfilled)
        if (!error) dispatch(removeListedRecording(recordingId))
      }
    })
  })
})

export const { listRecordings, getRecording, updateRecording } = recordingsApi.endpoints
export const { useUpdateRecordingMutation, useDeleteRecordingMutation } = recordingsApi

/** Resolves with `{ data }` or `{ error }`. */
function settleQuery (queryFulfilled) {
  return queryFulfilled.catch((rejection) => rejection)
}

function removeListedRecording (recordingId) {
  return recordingsApi.util.updateQueryData('listRecordings', undefined, (recordings) =>
    recordings.filter(({ id }) => id !== recordingId)
  )
}

function replaceCachedRecording (recording) {
  const { updateQueryData } = recordingsApi.util
  const { description, ...listedRecording } = recording
  return (dispatch) => {
    dispatch(updateQueryData('getRecording', { recordingId: recording.id }, () => recording))
    dispatch(updateQueryData('listRecordings', undefined, (recordings) => {
      const index = recordings.findIndex(({ id }) => id === recording.id)
      if (index !== -1) recordings[index] = listedRecording
    }))
  }
}
