import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { newAnswer, type Answer, type SkillInput } from '@visual-ai-answer/contract';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'node:crypto';
import { createTestData, sampleAnswer, TestData } from '../../data/testing/TestData';
import type { Routes } from '../../navigation/routes';
import { SkillScreen } from './SkillScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const Stack = createNativeStackNavigator<Routes>();

async function openStored(input: SkillInput, result: string, turned?: number[]) {
  const { blocks, status } = sampleAnswer('', result);
  const answer: Answer = { ...newAnswer({ id: randomUUID(), kind: 'skill', ...input }, new Date()), blocks, status };
  const data = await createTestData({ history: [answer] });
  if (turned) data.store.values.set(`draft:edits:${answer.id}`, turned);
  await render(
    <TestData data={data}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="Skill"
            component={SkillScreen}
            initialParams={{ skill: input.skill, answerId: answer.id }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </TestData>,
  );
  await screen.findByRole('button', { name: 'Copy' });
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

it('copies a proofread text with the edits that stand', async () => {
  await openStored(
    { skill: 'proofread', text: 'We recieved 1,450 euros from Ms Okafor.' },
    'We received 1,450 euros from Ms Okafor.',
  );
  await press('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith('We received 1,450 euros from Ms Okafor.');
  await press('Reject: “recieved” to “received”');
  await screen.findByText('0 of 1 applied');
  await press('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith('We recieved 1,450 euros from Ms Okafor.');
});

it('shows a stored translation with its language, from right to left', async () => {
  await openStored({ skill: 'translate', text: 'Good morning', targetLang: 'he' }, 'בוקר טוב');
  expect(screen.getByRole('button', { name: 'Target language: Hebrew' })).toBeOnTheScreen();
  expect(screen.getByText('בוקר טוב')).toHaveStyle({ direction: 'rtl' });
});

it('offers a new run once the text changes, and keeps a text that is too long', async () => {
  await openStored({ skill: 'summarize', text: 'A long report' }, 'Short.');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Your text'), 'x'.repeat(8_001));
  expect(screen.getByRole('button', { name: 'Summarize' })).toBeOnTheScreen();
  expect(screen.getByText(/up to 8,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your text')).toHaveDisplayValue('x'.repeat(8_001));
});

it('keeps a rejection that the first release stored on the device', async () => {
  await openStored({ skill: 'proofread', text: 'Teh colour' }, 'The color', [4]);
  expect(await screen.findByRole('button', { name: 'Accept: “colour” to “color”' })).toBeOnTheScreen();
});

it('copies a draft without its Markdown, and with its own brackets and lines', async () => {
  await openStored(
    { skill: 'write', text: 'A note' },
    'Read *Middlemarch* [1] for $5 or $8.\n\n**Thanks**,\n[Your name]',
  );
  await press('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith('Read Middlemarch [1] for $5 or $8.\n\nThanks,\n[Your name]');
});

it('saves an edit as a version, and offers to rewrite what was selected in it', async () => {
  await openStored({ skill: 'write', text: 'A note' }, 'Hello there.');
  await press('Edit');
  const editor = screen.getByLabelText('Edit the result');
  await fireEvent.changeText(editor, 'Hello Sam. Come soon.');
  await fireEvent(editor, 'selectionChange', { nativeEvent: { selection: { start: 11, end: 21 } } });
  await press('Rewrite selection');
  expect(await screen.findByLabelText('Change this passage')).toBeOnTheScreen();
  expect(screen.getByText('“Come soon.”')).toBeOnTheScreen();

  await press('1 · First');
  await press('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith('Hello there.');
});
