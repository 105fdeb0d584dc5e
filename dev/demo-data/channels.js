// `key` is the playlist's tvg-id and the name of the logo. `still` is the picture of the stream.
export const DEMO_CHANNELS = [
  { key: 'north-one', name: 'North One', groups: ['Entertainment'], still: 'lighthouse' },
  { key: 'meridian', name: 'Meridian', groups: ['Entertainment', 'Factual'], still: 'railway' },
  { key: 'terra', name: 'Terra', groups: ['Factual'], still: 'mountains' },
  { key: 'arena', name: 'Arena', groups: ['Sport'], still: 'pitch' },
  { key: 'news-24', name: 'News 24', groups: ['News'], still: 'news' },
  { key: 'cinema-club', name: 'Cinema Club', groups: ['Films'], still: 'desert' },
  { key: 'pepper', name: 'Pepper', groups: ['Entertainment'], still: 'kitchen' },
  { key: 'kite', name: 'Kite', groups: ['Kids'], still: 'balloons' },
  { key: 'orbit', name: 'Orbit', groups: ['Factual'], still: 'planet' },
  { key: 'replay', name: 'Replay', groups: ['Entertainment'], still: 'city' },
  { key: 'atlas', name: 'Atlas International', groups: ['Factual', 'Films'], still: 'forest' },
  { key: 'tempo', name: 'Tempo', groups: ['Entertainment'], still: 'balloons' },
  { key: 'town-hall', name: 'Town Hall', groups: ['News'], still: 'news' }
]
