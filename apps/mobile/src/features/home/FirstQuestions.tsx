import { useEntries } from '../../data';
import { useServerConfig } from '../../server-config';
import { Suggestions } from '../answer/Suggestions';

const starters = [
  { text: 'Where is Tbilisi?' },
  { text: 'Compare Chile and Norway', needsModel: true },
  { text: 'What is 68 °F in Celsius?' },
];

/** Shows what the app can do, until something has been asked. */
export function FirstQuestions() {
  const { entries } = useEntries('history', '');
  const hasModel = useServerConfig()?.model.ready;
  const questions = starters.filter(({ needsModel }) => hasModel || !needsModel).map(({ text }) => text);
  return entries?.length === 0 ? <Suggestions title="Good places to start" questions={questions} /> : null;
}
