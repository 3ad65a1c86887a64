import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { sampleAnswer } from '../data/testing/TestData';
import { renderApp } from '../testing/render-app';

it('opens the screen that a link names', async () => {
  const answer = sampleAnswer('Why is the sea salty?', 'Rivers carry salt to it.');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`visualaianswer://answer/${answer.id}`);
  await renderApp({ history: [answer] });
  expect(await screen.findByText('Rivers carry salt to it.')).toBeOnTheScreen();
});
