-- Up Migration

CREATE TABLE recordings (
  id text PRIMARY KEY,
  program_id text NOT NULL,
  schedule_id text REFERENCES schedules ON DELETE SET NULL,
  channel_id text NOT NULL REFERENCES channels,
  title text NOT NULL,
  episode_title text,
  season_number integer,
  episode_number integer,
  episode_key text,
  description text,
  program_start_at timestamptz NOT NULL,
  program_stop_at timestamptz NOT NULL,
  start_at timestamptz NOT NULL,
  stop_at timestamptz NOT NULL,
  -- Stop time that the user chose. Unlike padding, it is never shortened for another recording.
  extended_stop_at timestamptz,
  -- Origin of the timestamps in the file; a restart continues them from here.
  tuned_at timestamptz,
  status text NOT NULL CHECK (status IN ('recording', 'complete', 'partial', 'failed')),
  failure_reason text,
  -- Intervals without video, as [{ startMs, stopMs, reason }]. They decide the final status.
  gaps jsonb NOT NULL DEFAULT '[]',
  -- When the final status was stored. After an outage, this is much later than stop_at.
  ended_at timestamptz,
  -- Relative to the recordings directory, with forward slashes. Null if nothing was written.
  relative_path text,
  file_size_bytes bigint NOT NULL DEFAULT 0,
  video_token text NOT NULL UNIQUE,
  thumbnail_token text UNIQUE,
  last_position_sec integer NOT NULL DEFAULT 0,
  is_watched boolean NOT NULL DEFAULT false
);

-- One row per ended recording. It outlives the recording, so a deleted episode stays a duplicate.
CREATE TABLE recording_history (
  recording_id text PRIMARY KEY,
  program_id text NOT NULL,
  episode_key text,
  status text NOT NULL CHECK (status IN ('complete', 'partial', 'failed')),
  ended_at timestamptz NOT NULL
);

-- The next entries of the latest plan. At start, they show what was missed during the downtime.
CREATE TABLE plan_snapshot (
  entries jsonb NOT NULL
);
INSERT INTO plan_snapshot VALUES ('[]');
