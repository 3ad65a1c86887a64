import { fireEvent, screen } from '@testing-library/react-native';
import type { AnswerEvent, NewsStory } from '@visual-ai-answer/contract';
import { eventReply, jsonReply } from '../../data/testing/TestData';
import { openPage } from '../../platform/browser';
import { renderApp } from '../../testing/render-app';

jest.mock('../../platform/browser');

const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

function story(title: string): NewsStory {
  return { id: title, title, imageUrl: null, publisher: 'Harbour Times', publishedAt: minutesAgo(40), outlets: 3 };
}

function article(title: string, syndicated?: boolean) {
  return { title, url: `https://news.example/${title}`, publishedAt: minutesAgo(130), extract: '', syndicated };
}

async function openStory(reply: () => Response) {
  await renderApp({
    reply: ({ path }) =>
      path.startsWith('/news?') ? jsonReply([story('Ferry hits pier')]) : path === '/answers' ? reply() : undefined,
  });
  await fireEvent.press(await screen.findByText('Ferry hits pier'));
}

it('lists stories with source, outlets and age, ten at a time', async () => {
  const stories = Array.from({ length: 12 }, (_, n) => story(`Story ${n}`));
  await renderApp({ reply: ({ path }) => (path.startsWith('/news?') ? jsonReply(stories) : undefined) });
  expect(await screen.findAllByText('3 outlets · 40 min ago')).toHaveLength(10);
  await fireEvent.press(screen.getByRole('button', { name: 'More stories' }));
  expect(screen.getAllByText('Harbour Times')).toHaveLength(12);
});

it('says when the stories could not be loaded, and loads them on request', async () => {
  const replies = [jsonReply({ code: 'bad', message: 'No' }, 400), jsonReply([story('Ferry hits pier')])];
  await renderApp({ reply: ({ path }) => (path.startsWith('/news?') ? replies.shift() : undefined) });
  await screen.findByText('The latest stories could not be loaded.');
  expect(screen.getByText('No stories right now')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Refresh stories' }));
  expect(await screen.findByText('Ferry hits pier')).toBeOnTheScreen();
});

it('folds a busy outlet’s coverage, marks a copy without counting it, and links out', async () => {
  const outlets = [
    { publisher: 'Wire', articles: ['One', 'Two', 'Three'].map((title) => article(title)) },
    { publisher: 'Echo', articles: [article('Copy', true)] },
  ];
  const events: AnswerEvent[] = [
    { type: 'title', title: 'Ferry crash' },
    { type: 'coverage', id: 'coverage', icon: '', payload: { outlets }, sourceRefs: [] },
    { type: 'done', status: 'complete' },
  ];
  await openStory(() => eventReply(events));
  expect(await screen.findByText('Wire · Latest report 2 h ago')).toBeOnTheScreen();
  expect(screen.getByText('2 h ago · Syndicated copy')).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('1 more from Wire'));
  await fireEvent.press(screen.getByText('Three'));
  expect(openPage).toHaveBeenCalledWith('https://news.example/Three');
});

it('says when a story has left the news', async () => {
  await openStory(() => jsonReply({ code: 'not_found', message: 'That story is no longer in the news.' }, 404));
  expect(await screen.findByText('That story is no longer in the news.')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

it('opens a page from the phone’s cache only until its card has changed', async () => {
  let [version, asked] = ['first', 0];
  const page = () =>
    eventReply([
      { type: 'title', title: `Page ${++asked}` },
      { type: 'coverage', id: 'coverage', icon: '', payload: { outlets: [] }, sourceRefs: [] },
      { type: 'done', status: 'complete', expiresAt: minutesAgo(-60) },
    ]);
  await renderApp({
    reply: ({ path }) =>
      path.startsWith('/news?')
        ? jsonReply([{ ...story('Ferry'), version }])
        : path === '/answers'
          ? page()
          : undefined,
  });
  for (const title of ['Page 1', 'Page 1', 'Page 2']) {
    if (title === 'Page 2') version = 'second';
    await fireEvent.press(await screen.findByRole('button', { name: 'Refresh stories' }));
    await screen.findByRole('button', { name: 'Refresh stories', busy: false });
    await fireEvent.press(screen.getByText('Ferry'));
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'Copy' });
    await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  }
});
