import { startFeedStandIn, type Script } from './feed-stand-in.ts';
import { sampleNews } from './sample-news.ts';
import { articlePage, startSearchStandIn } from './search-stand-in.ts';
import { startWikimediaStandIn } from './wikimedia-stand-in.ts';

const courierArticle = `The Marigold struck the north pier in thick fog with 140 people on board.
Its operator, Selwyn Lines, suspended all sailings after the crash.
Divers found a broken rudder bolt, and the transport ministry opened an inquiry.`;

const dayOf = (daysAgo: number) => new Date(Date.now() - daysAgo * 86_400_000).toISOString().slice(0, 10);

/** What a model might write on the ferry crash, with an invented point and two events that it cannot know. */
export function sampleStoryReply({ lastMessage }: { lastMessage: string }): string {
  const entries = lastMessage.split(/\n(?=\[\d+\])/);
  const from = (words: string) => /^\[\d+\]/.exec(entries.find((entry) => entry.includes(words)) ?? '')?.[0] ?? '';
  return `POINT: The Marigold struck the north pier in thick fog with 140 people on board. ${from('140 people')}
POINT: Repairs will cost $9 million. ${from('140 people')}
POINT: Three of the Marigold passengers needed surgery, the hospital said. ${from('surgery')}
POINT: The harbour stays closed until Friday. ${from('until Friday')}
EVENT: ${dayOf(1)} | Selwyn Lines suspended all sailings after the crash. ${from('140 people')}
EVENT: ${dayOf(40)} | Inspectors warned that the steering of the Marigold was worn. ${from('Inspectors')}
EVENT: ${dayOf(-5)} | The transport ministry opened an inquiry. ${from('140 people')}
EVENT: ${dayOf(1)} | Captain Ahab was arrested. ${from('140 people')}
DIFFER: People injured | Twelve ${from('Twelve')} | 12 ${from('injures 12')} | 20 ${from('leaves 20')}
BACKGROUND: Rudder
ASK: When will sailings resume?`;
}

/** The sample feeds with what lies behind them: an open article, one that robots.txt closes, and an earlier report. */
export async function startSampleStory(moreFeeds: Record<string, Script> = {}) {
  const web = await startSearchStandIn({
    results: [
      {
        url: '/warning',
        title: 'Ferry fails inspection',
        content: 'Inspectors warned that the steering of the Marigold was worn.',
        publishedDate: dayOf(40),
      },
      { url: '/timetable', title: 'Selwyn timetables', content: 'Boats leave hourly in summer.' },
    ],
    pages: {
      '/robots.txt': { body: 'User-agent: *\nDisallow: /beacon', type: 'text/plain' },
      '/courier': articlePage('Ferry crash', courierArticle),
      '/beacon': articlePage(
        'Ferry crash',
        'Only subscribers may read this text about the ferry and its long history.',
      ),
    },
  });
  const wikimedia = await startWikimediaStandIn({
    pages: [{ title: 'Rudder', extract: 'A rudder is a hinged blade at the stern, by which a vessel is turned.' }],
  });
  const linked = (publisher: keyof typeof sampleNews, path: string) =>
    sampleNews[publisher].map((item, place) => (place === 0 ? { ...item, link: web.url + path } : item));
  const feeds = await startFeedStandIn({
    ...sampleNews,
    'Coast Courier': linked('Coast Courier', '/courier'),
    'Daily Beacon': linked('Daily Beacon', '/beacon'),
    ...moreFeeds,
  });
  return {
    web,
    feeds,
    settings: { ...feeds.settings, ...wikimedia.settings, SEARXNG_URL: web.url },
    close: () => Promise.all([web, wikimedia, feeds].map((each) => each.close())),
  };
}
