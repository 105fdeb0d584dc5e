openapi: 3.1.0
info:
  title: Aircheck server
  version: 1.0.0
  description: >-
    API of the Aircheck recording server, and the data model of the Aircheck app.
    Times are ISO 8601 in UTC. Errors are `application/problem+json`.
servers:
  - url: /api/v1
security:
  - basicAuth: []

paths:
  /ping:
    get:
      operationId: pingServer
      summary: Identify the server and check the login
      responses:
        '200':
          description: Name and version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerInfo' }
        default: { $ref: '#/components/responses/Problem' }

  /status:
    get:
      operationId: getStatus
      summary: Get the state of the disk, the tuners and the guide
      responses:
        '200':
          description: The current state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerStatus' }
        default: { $ref: '#/components/responses/Problem' }

  /guide/refresh:
    post:
      operationId: refreshGuide
      summary: Import the playlist and the guide again
      responses:
        '202': { description: An import is running. `/status` reports its result. }
        default: { $ref: '#/components/responses/Problem' }

  /channel-groups:
    get:
      operationId: listChannelGroups
      summary: List the channel groups
      responses:
        '200':
          description: Groups in playlist order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ChannelGroup' } }
        default: { $ref: '#/components/responses/Problem' }

  /channels:
    get:
      operationId: listChannels
      summary: List the channels of the current playlist
      responses:
        '200':
          description: Channels in playlist order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Channel' } }
        default: { $ref: '#/components/responses/Problem' }

  /current-programs:
    get:
      operationId: listCurrentPrograms
      summary: List the current and the next program of each channel
      responses:
        '200':
          description: One entry per channel.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/CurrentPrograms' } }
        default: { $ref: '#/components/responses/Problem' }

  /programs:
    get:
      operationId: listPrograms
      summary: List the programs that overlap a time range
      parameters:
        - { name: from, in: query, required: true, allowReserved: true, schema: { type: string, format: date-time } }
        - { name: to, in: query, required: true, allowReserved: true, schema: { type: string, format: date-time } }
        - name: channelIds
          in: query
          description: Comma-separated. All channels when omitted.
          explode: false
          allowReserved: true
          schema: { type: array, maxItems: 200, items: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/ProgramList' }
        default: { $ref: '#/components/responses/Problem' }

  /programs/search:
    get:
      operationId: searchPrograms
      summary: Search titles and episode titles
      description: Ignores case and accents, omits ended programs and returns the first 100 by start.
      parameters:
        - { name: q, in: query, required: true, allowReserved: true, schema: { type: string, minLength: 2, maxLength: 200 } }
      responses:
        '200': { $ref: '#/components/responses/ProgramList' }
        default: { $ref: '#/components/responses/Problem' }

  /programs/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProgram
      summary: Get a program with its description
      responses:
        '200':
          description: The program.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Program' }
        default: { $ref: '#/components/responses/Problem' }

  /programs/{id}/other-airings:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listOtherAirings
      summary: List up to 10 other airings that have not ended
      description: Matches the same episode, or the same title when the guide identifies no episode.
      responses:
        '200': { $ref: '#/components/responses/ProgramList' }
        default: { $ref: '#/components/responses/Problem' }

  /schedules:
    get:
      operationId: listSchedules
      summary: List the schedules
      responses:
        '200':
          description: Schedules by name.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Schedule' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSchedule
      summary: Create a schedule
      description: A repeated request with the same `id` creates one schedule.
      requestBody: { $ref: '#/components/requestBodies/ScheduleInput' }
      responses:
        '201': { $ref: '#/components/responses/Schedule' }
        default: { $ref: '#/components/responses/Problem' }

  /schedules/preview:
    post:
      operationId: previewSchedule
      summary: Calculate the effect of a schedule without saving it
      description: With the `id` of a stored schedule, the input replaces that schedule in the calculation.
      requestBody: { $ref: '#/components/requestBodies/ScheduleInput' }
      responses:
        '200':
          description: The effect of saving the input.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchedulePreview' }
        default: { $ref: '#/components/responses/Problem' }

  /schedules/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSchedule
      summary: Get a schedule
      responses:
        '200': { $ref: '#/components/responses/Schedule' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateSchedule
      summary: Replace a schedule
      description: A stale `lastModified` gives 409 `schedule_modified`.
      requestBody: { $ref: '#/components/requestBodies/ScheduleInput' }
      responses:
        '200': { $ref: '#/components/responses/Schedule' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSchedule
      summary: Delete a schedule and keep its recordings
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /upcoming-recordings:
    get:
      operationId: listUpcomingRecordings
      summary: List the airings that the active schedules match
      responses:
        '200':
          description: Airings by start.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/UpcomingRecording' } }
        default: { $ref: '#/components/responses/Problem' }

  /cancelled-programs/{programId}:
    parameters:
      - { name: programId, in: path, required: true, schema: { type: string } }
    put:
      operationId: cancelProgram
      summary: Exclude one airing from all schedules
      responses:
        '204': { description: Cancelled. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: restoreProgram
      summary: Undo a cancellation
      responses:
        '204': { description: Restored. }
        default: { $ref: '#/components/responses/Problem' }

  /recordings:
    get:
      operationId: listRecordings
      summary: List the ended recordings
      parameters:
        - { name: endedAfter, in: query, allowReserved: true, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: Recordings without `description`, newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Recording' } }
        default: { $ref: '#/components/responses/Problem' }

  /recordings/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getRecording
      summary: Get an ended or active recording
      responses:
        '200': { $ref: '#/components/responses/Recording' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateRecording
      summary: Set the watched flag or the playback position
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordingChanges' }
      responses:
        '200': { $ref: '#/components/responses/Recording' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteRecording
      summary: Delete an ended recording
      description: An active recording gives 409 `recording_active`.
      parameters:
        - { name: alsoDeleteFile, in: query, schema: { type: boolean, default: false } }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /active-recordings:
    get:
      operationId: listActiveRecordings
      summary: List the recordings in progress
      responses:
        '200':
          description: Active recordings by start.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ActiveRecording' } }
        default: { $ref: '#/components/responses/Problem' }

  /active-recordings/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: extendRecording
      summary: Move the stop time later
      description: >-
        `stop` is absolute, so a repeated request extends once. An extension that would take
        the tuner of a planned recording gives 409 `no_tuner_available`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [stop]
              properties:
                stop: { type: string, format: date-time }
      responses:
        '200':
          description: The extended recording.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActiveRecording' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: stopRecording
      summary: Stop a recording and keep what was recorded
      responses:
        '204': { description: Stopped. }
        default: { $ref: '#/components/responses/Problem' }

  /live-streams:
    post:
      operationId: tuneChannel
      summary: Tune a channel
      description: >-
        Responds at once; `state` is `tuning` until the source sends video. A repeated request with
        the same `id` creates one stream. Gives 409 `no_tuner_available` when all tuners hold
        other channels.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [channelId]
              properties:
                id: { type: string, format: uuid }
                channelId: { type: string }
      responses:
        '201': { $ref: '#/components/responses/LiveStream' }
        default: { $ref: '#/components/responses/Problem' }

  /live-streams/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getLiveStream
      summary: Get a running or recently ended live stream
      responses:
        '200': { $ref: '#/components/responses/LiveStream' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: releaseLiveStream
      summary: Release a live stream
      responses:
        '204': { description: 'Released, or not running.' }
        default: { $ref: '#/components/responses/Problem' }

  /media/recordings/{token}/recording.ts:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: getRecordingVideo
      summary: Play a recording
      description: An ended recording supports Range. An active one is chunked and follows the file.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Video' }
        '206': { $ref: '#/components/responses/Video' }
        default: { $ref: '#/components/responses/Problem' }
    head:
      operationId: getRecordingVideoHeaders
      summary: Get the headers of a recording
      security: []
      responses:
        '200': { description: The headers of the GET response. }
        default: { $ref: '#/components/responses/Problem' }

  /media/thumbnails/{token}/thumbnail.jpg:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: getRecordingThumbnail
      summary: Get the thumbnail of a recording
      security: []
      responses:
        '200':
          description: One frame of the recording.
          content:
            image/jpeg: {}
        default: { $ref: '#/components/responses/Problem' }

  /media/live-streams/{token}/live.ts:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: getLiveVideo
      summary: Play a live stream
      description: The server releases a stream that has had no reader for 60 s.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Video' }
        default: { $ref: '#/components/responses/Problem' }
    head:
      operationId: getLiveVideoHeaders
      summary: Get the headers of a live stream
      security: []
      responses:
        '200': { description: The headers of the GET response. }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    basicAuth: { type: http, scheme: basic }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string } }
    Token:
      name: token
      in: path
      required: true
      description: Random value that opens one resource, because video players cannot log in.
      schema: { type: string }

  requestBodies:
    ScheduleInput:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ScheduleInput' }

  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    ProgramList:
      description: Programs without `description`, by start.
      content:
        application/json:
          schema: { type: array, items: { $ref: '#/components/schemas/Program' } }
    Schedule:
      description: The stored schedule.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Schedule' }
    Recording:
      description: The recording.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Recording' }
    LiveStream:
      description: The live stream.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/LiveStream' }
    Video:
      description: An MPEG transport stream.
      content:
        video/mp2t: {}

  schemas:
    Problem:
      type: object
      required: [status, code, title, detail]
      properties:
        status: { type: integer }
        code:
          type: string
          enum:
            - bad_request
            - validation_failed
            - unauthorized
            - not_found
            - schedule_modified
            - recording_active
            - no_tuner_available
            - payload_too_large
            - too_many_requests
            - internal_error
            - database_unavailable
        title: { type: string, description: The HTTP status text. }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }

    FieldError:
      type: object
      required: [field, message]
      properties:
        field: { type: string }
        message: { type: string }

    ServerInfo:
      type: object
      required: [name, version]
      properties:
        name: { type: string }
        version: { type: string }

    ServerStatus:
      type: object
      description: A part is null when the server cannot report it.
      required: [diskUsage, tunerCount, tuners, guide]
      properties:
        diskUsage:
          type: [object, 'null']
          required: [totalBytes, freeBytes]
          properties:
            totalBytes: { type: integer }
            freeBytes: { type: integer }
        tunerCount: { type: [integer, 'null'] }
        tuners:
          type: array
          description: The tuners in use.
          items: { $ref: '#/components/schemas/Tuner' }
        guide:
          oneOf:
            - $ref: '#/components/schemas/GuideStatus'
            - type: 'null'

    Tuner:
      type: object
      required: [channelId, channelName, recordingTitles, liveStreamCount]
      properties:
        channelId: { type: string }
        channelName: { type: string }
        recordingTitles: { type: array, items: { type: string } }
        liveStreamCount: { type: integer }

    GuideStatus:
      type: object
      required: [programCount, lastProgramStop, lastImportAt, lastImportError, isImporting, skipped]
      properties:
        programCount: { type: integer }
        lastProgramStop: { type: [string, 'null'], format: date-time }
        lastImportAt: { type: [string, 'null'], format: date-time, description: End of the last successful import. }
        lastImportError: { type: [string, 'null'], description: Null when the latest import succeeded. }
        isImporting: { type: boolean }
        skipped: { type: array, items: { $ref: '#/components/schemas/SkippedEntries' } }

    SkippedEntries:
      type: object
      description: Entries that the last import left out for one reason.
      required: [source, reason, count, examples]
      properties:
        source: { type: string, enum: [playlist, guide] }
        reason: { type: string }
        count: { type: integer }
        examples: { type: array, items: { type: string }, description: Channel names or program titles. }

    ChannelGroup:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }

    Channel:
      type: object
      required: [id, displayName, number, logoUrl, groupIds]
      properties:
        id: { type: string }
        displayName: { type: string }
        number: { type: [string, 'null'], description: 'A string, because `4.1` and `4.10` differ.' }
        logoUrl: { type: [string, 'null'] }
        groupIds: { type: array, items: { type: string } }

    Program:
      type: object
      required: [id, channelId, title, episodeTitle, seasonNumber, episodeNumber, category, imageUrl, start, stop, isScheduled, scheduleId]
      properties:
        id: { type: string }
        channelId: { type: string }
        title: { type: string }
        episodeTitle: { type: [string, 'null'] }
        seasonNumber: { type: [integer, 'null'] }
        episodeNumber: { type: [integer, 'null'] }
        description: { type: [string, 'null'], description: Absent in lists. }
        category: { type: [string, 'null'] }
        imageUrl: { type: [string, 'null'] }
        start: { type: string, format: date-time }
        stop: { type: string, format: date-time }
        isScheduled: { type: boolean, description: True when the airing's status is `scheduled` or `recording`. }
        scheduleId: { type: [string, 'null'], description: 'The schedule that matches the airing, whatever its status.' }

    CurrentPrograms:
      type: object
      required: [channelId, current, next]
      properties:
        channelId: { type: string }
        current:
          oneOf:
            - $ref: '#/components/schemas/Program'
            - type: 'null'
        next:
          oneOf:
            - $ref: '#/components/schemas/Program'
            - type: 'null'

    ScheduleInput:
      type: object
      required: [name, type]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }
        type: { type: string, enum: [once, series, custom] }
        programId: { type: [string, 'null'], description: Required to create a `once` schedule. }
        titleRule: { type: string, maxLength: 500, description: Ignores case and accents. Required unless `type` is `once`. }
        titleMatch: { type: string, enum: [exact, contains], default: exact }
        channelId: { type: [string, 'null'], description: Null matches any channel. }
        days:
          type: array
          description: 0 is Sunday. Empty means any day; a `custom` schedule needs at least one.
          default: []
          uniqueItems: true
          items: { type: integer, minimum: 0, maximum: 6 }
        windowStart: { $ref: '#/components/schemas/WindowTime' }
        windowEnd: { $ref: '#/components/schemas/WindowTime' }
        timeZone:
          type: string
          maxLength: 64
          description: >-
            IANA zone of `days` and the window. Defaults to the server's zone. A third-party server
            in another zone than the device reports only its offset, as in `UTC+01:00`.
        preMin: { type: integer, minimum: 0, maximum: 60, default: 2 }
        postMin: { type: integer, minimum: 0, maximum: 60, default: 5 }
        keepPolicy: { type: string, enum: [all, lastN, days], default: all }
        keepValue: { type: [integer, 'null'], minimum: 1, maximum: 999, description: Required unless `keepPolicy` is `all`. }
        priority: { type: string, enum: [low, normal, high], default: normal }
        skipDuplicates: { type: boolean, default: true }
        isActive: { type: boolean, default: true }
        lastModified: { type: string, format: date-time, description: 'In an update, the value that the edit is based on.' }

    WindowTime:
      type: [string, 'null']
      pattern: '^([01]\d|2[0-3]):[0-5]\d$'
      description: >-
        `HH:mm`. The window bounds the start of a program. A window that crosses midnight belongs
        to the day on which it starts.

    Schedule:
      allOf:
        - $ref: '#/components/schemas/ScheduleInput'
        - type: object
          required: [id, programId, titleRule, channelId, windowStart, windowEnd, timeZone, keepValue, lastModified, nextRunAt]
          properties:
            nextRunAt: { type: [string, 'null'], format: date-time, description: Start of the next airing that records. }
            readOnlyValues:
              type: array
              description: Settings of a third-party server that the other fields cannot represent.
              items: { $ref: '#/components/schemas/ReadOnlyValue' }

    ReadOnlyValue:
      type: object
      required: [field, text]
      properties:
        field: { type: [string, 'null'], description: 'The field that must not be edited, or null for an additional rule.' }
        text: { type: string, description: The value as the user reads it. }

    SchedulePreview:
      type: object
      required: [matchCount, upcomingRecordings, expiredRecordingCount]
      properties:
        matchCount: { type: integer }
        upcomingRecordings:
          type: array
          description: The first 100 matches.
          items: { $ref: '#/components/schemas/UpcomingRecording' }
        expiredRecordingCount: { type: integer, description: Existing recordings that the keep policy would delete. }

    UpcomingRecording:
      type: object
      required: [programId, scheduleId, channelId, title, episodeTitle, seasonNumber, episodeNumber, start, stop, status, conflictingProgramIds, replacementProgramId]
      properties:
        programId: { type: string }
        scheduleId: { type: string }
        channelId: { type: string }
        title: { type: string }
        episodeTitle: { type: [string, 'null'] }
        seasonNumber: { type: [integer, 'null'] }
        episodeNumber: { type: [integer, 'null'] }
        start: { type: string, format: date-time, description: Without padding. }
        stop: { type: string, format: date-time, description: Without padding. }
        status: { type: string, enum: [scheduled, recording, conflict, duplicate, cancelled] }
        conflictingProgramIds:
          type: array
          description: For a `conflict`, the airings that hold the tuners.
          items: { type: string }
        replacementProgramId:
          type: [string, 'null']
          description: >-
            For a `conflict` or a `duplicate`, the airing of the same episode that records instead.
            Null on a `duplicate` means that the episode was recorded before.

    Recording:
      type: object
      required: [id, title, episodeTitle, seasonNumber, episodeNumber, channelId, channelName, scheduleId, start, stop, programStart, programStop, status, failureReason, filePath, fileSizeBytes, httpUrl, thumbnailUrl, lastPositionSec, isWatched]
      properties:
        id: { type: string }
        title: { type: string }
        episodeTitle: { type: [string, 'null'] }
        seasonNumber: { type: [integer, 'null'] }
        episodeNumber: { type: [integer, 'null'] }
        description: { type: [string, 'null'], description: Absent in lists. }
        channelId: { type: string }
        channelName: { type: string }
        scheduleId: { type: [string, 'null'] }
        start: { type: string, format: date-time, description: 'Start of the file, with padding.' }
        stop: { type: string, format: date-time, description: 'End of the file; the planned end while recording.' }
        programStart: { type: string, format: date-time }
        programStop: { type: string, format: date-time }
        status: { type: string, enum: [recording, complete, partial, failed] }
        failureReason: { type: [string, 'null'], description: Why the status is `partial` or `failed`. }
        isTruncated: { type: boolean, default: false, description: 'A fault ended this `partial` recording more than 30 s before its program.' }
        filePath: { type: string, description: A UNC path when the server has a share path. Empty when nothing was recorded. }
        fileSizeBytes: { type: [integer, 'null'] }
        httpUrl: { $ref: '#/components/schemas/MediaUrl' }
        thumbnailUrl: { $ref: '#/components/schemas/MediaUrl' }
        lastPositionSec: { type: integer }
        isWatched: { type: boolean }

    RecordingChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        isWatched: { type: boolean }
        lastPositionSec: { type: integer, minimum: 0, maximum: 1000000 }

    ActiveRecording:
      type: object
      required: [recordingId, programTitle, channelId, channelName, start, stop, state]
      properties:
        recordingId: { type: string }
        programTitle: { type: string }
        channelId: { type: string }
        channelName: { type: string }
        start: { type: string, format: date-time }
        stop: { type: string, format: date-time }
        state: { type: string, enum: [recording, failed], description: '`failed` while the source is down and the server retries.' }

    LiveStream:
      type: object
      required: [id, channelId, state, endReason, startedAt, rtspUrl, httpUrl, tsPath]
      properties:
        id: { type: string }
        channelId: { type: string }
        state: { type: string, enum: [tuning, live, ended, failed] }
        endReason:
          type: [string, 'null']
          description: '`preempted`: a recording took the tuner. `idle`: no player read the stream.'
          enum: [released, idle, preempted, source_failed, scrambled, unknown, null]
        startedAt: { type: string, format: date-time }
        rtspUrl: { type: [string, 'null'] }
        httpUrl: { $ref: '#/components/schemas/MediaUrl' }
        tsPath: { type: [string, 'null'] }

    MediaUrl:
      type: [string, 'null']
      description: A path that starts with `/api/v1/media/`. The client prefixes the server's origin.
