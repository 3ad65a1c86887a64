import { useEntries } from '../../data';
import { Suggestions } from '../answer/Suggestions';

// A map, a table and a computed card. Only the table needs a model.
const questions = ['Where is Tbilisi?', 'Compare Chile and Norway', 'What is 68 °F in Celsius?'];

/** Shows what the app can do, until something has been asked. */
export function FirstQuestions() {
  const { entries } = useEntries('history', '');
  return entries?.length === 0 ? <Suggestions title="Good places to start" questions={questions} /> : null;
}
