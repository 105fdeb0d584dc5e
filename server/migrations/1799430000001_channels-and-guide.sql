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
  tvg_name text,
  guide_shift_min integer NOT NULL DEFAULT 0,
  playlist_index integer NOT NULL DEFAULT 0,
  -- A channel that left the playlist keeps its row, because schedules and recordings refer to it.
  is_hidden boolean NOT NULL DEFAULT false
);

-- Each import replaces this table and creates its indexes; see src/guide/import-queries.js.
-- Indexed text uses the "C" collation, which compares bytes and makes the import faster.
CREATE TABLE programs (
  id text COLLATE "C" PRIMARY KEY,
  channel_id text COLLATE "C" NOT NULL,
  title text NOT NULL,
  normalized_title text COLLATE "C" NOT NULL,
  episode_title text,
  normalized_episode_title text,
  season_number integer,
  episode_number integer,
  -- Equal for all airings of one episode of one title. Null when the guide identifies no episode.
  episode_key text,
  description text,
  category text,
  image_url text,
  start_at timestamptz NOT NULL,
  stop_at timestamptz NOT NULL,
  -- Of both normalized titles; see src/guide/bigrams.js.
  search_bigrams smallint[] NOT NULL DEFAULT '{}'
);

CREATE TABLE import_results (
  source text PRIMARY KEY CHECK (source IN ('playlist', 'guide')),
  -- Null when the latest import succeeded. The other columns describe the last one that did.
  error_message text,
  succeeded_at timestamptz,
  skipped jsonb NOT NULL DEFAULT '[]'
);
