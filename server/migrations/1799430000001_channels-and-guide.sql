-- Up Migration

CREATE TABLE channels (
  id text PRIMARY KEY,
  display_name text NOT NULL,
  number text,
  logo_url text,
  group_names text[] NOT NULL DEFAULT '{}',
  stream_url text NOT NULL,
  request_headers jsonb NOT NULL DEFAULT '{}',
  tvg_id text,
  playlist_index integer NOT NULL DEFAULT 0,
  is_hidden boolean NOT NULL DEFAULT false
);

CREATE TABLE programs (
  id text PRIMARY KEY,
  channel_id text NOT NULL,
  title text NOT NULL,
  normalized_title text NOT NULL,
  episode_title text,
  season_number integer,
  episode_number integer,
  -- Equal for all airings of one episode of one title. Null when the guide identifies no episode.
  episode_key text,
  description text,
  category text,
  image_url text,
  start_at timestamptz NOT NULL,
  stop_at timestamptz NOT NULL
);
