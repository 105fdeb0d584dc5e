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
        const { data: recording, error } = await settleQuery(queryFulfilled)
        if (recording) dispatch(updateListedRecording(recording))
        if (error?.code === 'not_found') dispatch(removeListedRecording(recordingId))
      }
    }),
    // The list can hold thousands of recordings, so these two patch it and do not refetch it.
    updateRecording: build.mutation({
      query: ({ recordingId, changes }) => (client) =>
        client.updateRecording({ recordingId, changes }),
      async onQueryStarted ({ recordingId }, { dispatch, queryFulfilled }) {
        const { data: recording } = await settleQuery(queryFulfilled)
        if (!recording) return
        dispatch(serverApi.util.updateQueryData('getRecording', { recordingId }, () => recording))
        dispatch(updateListedRecording(recording))
        dispatch(refetchIfPatchIsLost(recordingId))
      }
    }),
    deleteRecording: build.mutation({
      query: ({ recordingId, alsoDeleteFile }) => (client) =>
        client.deleteRecording({ recordingId, alsoDeleteFile }),
      invalidatesTags: ['Status'],
      async onQueryStarted ({ recordingId }, { dispatch, queryFulfilled }) {
        const { error } = await settleQuery(queryFulfilled)
        if (error) return
        dispatch(removeListedRecording(recordingId))
        dispatch(refetchIfPatchIsLost(recordingId))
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

/**
 * A pending response may predate the change and overwrite its patch, and a failed query may have
 * only saved data, which no patch reaches. The refetch starts once the pending requests settle.
 */
function refetchIfPatchIsLost (recordingId) {
  return (dispatch, getState) => {
    const state = getState()
    const queries = [listRecordings.select()(state), getRecording.select({ recordingId })(state)]
    if (queries.some(({ isLoading, isError }) => isLoading || isError)) {
      dispatch(serverApi.util.invalidateTags(['Recordings']))
    }
  }
}

function removeListedRecording (recordingId) {
  return serverApi.util.updateQueryData('listRecordings', undefined, (recordings) =>
    recordings.filter(({ id }) => id !== recordingId)
  )
}

function updateListedRecording ({ description, ...listedFields }) {
  return serverApi.util.updateQueryData('listRecordings', undefined, (recordings) => {
    const listedRecording = recordings.find(({ id }) => id === listedFields.id)
    if (listedRecording) Object.assign(listedRecording, listedFields)
  })
}
