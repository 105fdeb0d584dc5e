-- Up Migration

CREATE TABLE schedules (
  id text PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('once', 'series', 'custom')),
  title_rule text NOT NULL,
  title_match text NOT NULL CHECK (title_match IN ('exact', 'contains')),
  channel_id text REFERENCES channels,
  -- With channel_id and title_rule, identifies the airing of a 'once' schedule across imports.
  program_start_at timestamptz,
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
  last_modified timestamptz(3) NOT NULL DEFAULT now()
);
