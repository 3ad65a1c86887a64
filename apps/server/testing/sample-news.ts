import type { FeedItem } from './feed-stand-in.ts';

/** Invented outlets. All three report a ferry crash: two say that 12 were hurt, one says 20. */
export const sampleNews = {
  'Harbour Times': [
    {
      title: 'Ferry hits pier in Port Selwyn harbour',
      summary: 'A passenger ferry struck the north pier in Port Selwyn in thick fog. Rescue boats are at the scene.',
      hoursAgo: 28,
    },
    {
      title: '12 hurt in Port Selwyn ferry crash',
      summary: 'Twelve passengers were hurt when the ferry Marigold hit a pier. The harbour stays closed until Friday.',
      hoursAgo: 5,
      pictured: true,
    },
    {
      title: 'Library reopens after roof repairs',
      summary: 'Readers queued round the block on Monday.',
      hoursAgo: 0.1,
    },
  ],
  'Coast Courier': [
    {
      title: 'Port Selwyn ferry crash injures 12',
      summary: 'Investigators are examining the steering of the Marigold, which rammed the pier at low speed.',
      hoursAgo: 4,
    },
    { title: 'Orchestra names a new conductor', summary: 'She takes up the baton in the autumn.', hoursAgo: 80 },
  ],
  'Daily Beacon': [
    {
      title: 'Ferry crash at Port Selwyn pier leaves 20 injured',
      summary: 'The hospital said that three of the Marigold passengers needed surgery after the ferry crash.',
      hoursAgo: 2,
    },
  ],
} satisfies Record<string, FeedItem[]>;
