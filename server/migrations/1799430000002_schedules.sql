-- Up Migration

CREATE TABLE schedules (
  id text PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('once', 'series', 'custom')),
  title_rule text NOT NULL,
  title_match text NOT NULL CHECK (title_match IN ('exact', 'contains')),
  channel_id text REFERENCES channels,
  -- The airing of a 'once' schedule. No foreign key: an import can move or drop the program.
  program_id text,
  program_start_at timestamptz,
  program_stop_at timestamptz,
  program_episode_key text,
  days smallint[] NOT NULL,
  window_start text,
  window_end text,
  time_zone text NOT NULL,
  pre_min smallint NOT NULL,
  post_min smallint NOT NULL,
  keep_policy text NOT NULL CHECK (keep_policy IN ('all', 'lastN', 'days')),
  keep_value smallint,
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
  skip_duplicates boolean NOT NULL,
  is_active boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  last_modified timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (type <> 'once' OR num_nulls(channel_id, program_id, program_start_at, program_stop_at) = 0),
  CHECK (keep_policy = 'all' OR keep_value IS NOT NULL)
);

-- No foreign key to programs: an import can move or drop the program.
CREATE TABLE cancelled_programs (
  program_id text PRIMARY KEY,
  channel_id text NOT NULL,
  title text NOT NULL,
  episode_key text,
  start_at timestamptz NOT NULL,
  stop_at timestamptz NOT NULL,
  -- The title's other airings on the channel at the time. The cancelled one cannot become those.
  sibling_program_ids text[] NOT NULL
);
