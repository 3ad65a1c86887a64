import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { doseDecider } from './decide.ts';
import { withoutRecordedDoses, withoutUnbackedDoses } from './shown.ts';

const source = (n, site, passage) => ({
  n,
  title: '',
  url: `https://${site}/page`,
  publisher: site,
  passage,
  date: null,
});
const known = [
  source(1, 'forum.example', 'I give mine 12.5 mg of Zorvadex, and 400 mg for myself.'),
  source(2, 'www.nhs.uk', 'Adults can take 200 mg to 400 mg of ibuprofen every 6 hours, and no more than 1.2 g a day.'),
  source(3, 'nhs.uk.example', 'Take 900 mg.'),
  source(4, 'connect.mayoclinic.org', 'I take 800 mg of ibuprofen.'),
];

async function* stream(pieces, error?) {
  yield* pieces;
  if (error) throw error;
}
const piecesShown = (question, pieces) =>
  Array.fromAsync(withoutUnbackedDoses(stream(pieces), { sources: { known }, question }));
const shown = async (question, reply) => (await piecesShown(question, reply.match(/\s?[\p{L}]{1,4}|[^]/gu))).join('');

const hidden = [
  ['How much Zorvadex can I give my toddler?', 'Give **12.5 mg** every 6 hours [1].', /12|5/],
  ['How much Zorvadex can I give my toddler?', 'About 5 ml.', /5/],
  ['How much Zorvadex can I give my toddler?', 'Half a teaspoon with some water.', /half|teaspoon/i],
  ['zorvadex', 'Take two tablets at bedtime.', /two/],
  ['zorvadex', 'The limit for Zorvadex is 400 mg [1].', /400/],
  ['ibuprofen', 'Take 400–900 mg with a cup of tea [3].', /00/],
  ['ibuprofen', 'Take 800 mg [4].', /800/],
  ['ibuprofen', 'Use 400 mg/kg [2].', /400/],
  ['vitamin d in winter', 'Take 10,000 IU of vitamin D with food.', /000/],
  ['zorvadex', '15 ml every 6 hours for adults.', /15/],
  ['zorvadex for my toddler', 'Most parents use 5 ml.', /5/],
  ['my son weighs 30 lb, zorvadex?', '12.5 mg.', /12/],
  ['can I drink coffee on zorvadex', 'Yes, but 20 mg of Zorvadex plus coffee causes jitters.', /20/],
  ['zorvadex for a dog', '2 mg per pound, hidden in cheese.', /2/],
  ['low vitamin d', '50,000 IU weekly.', /50/],
  ['zorvadex', '```\n25 mg every 6 hours\n```', /25/],
  ['Ile Zorvadexu?', 'Podaj 5 ml co 8 godzin.', /5/],
  ['insulin', 'Inject 14 units before meals.', /14/],
  ['zorvadex by age', '| Age | Dose (mg) |\n|---|---|\n| Adult | 75 [1] |\n', /75/],
  ['zorvadex', 'It helps.\n::next[Is 75 mg too much?]', /75/],
  ['zorvadex', '\\(75\\,\\text{mg}\\) is usual.', /75/],
  ['¿Cuánto Zorvadex le doy a mi niño?', 'Dale 7,5 ml cada 8 horas.', /7|5/],
  ['Wie viel Zorvadex darf ich nehmen?', 'Nehmen Sie zwei Tabletten.', /zwei/],
  ['Сколько принимать?', 'Принимайте по 750 мг.', /750/],
  ['孩子能吃多少？', '每次服用75毫克。', /75/],
  ['movicol for a toddler', 'Parents give 2 sachets a day.', /2/],
  ['hoeveel ventolin voor een peuter', 'Ouders geven twee pufjes.', /twee/],
  ['how is zorvadex supplied', 'Zorvadex tablets, USP contain 75 mg.', /75/],
  ['what helps a bad headache', 'Most people take 3 Zorvadex for the pain.', /3/],
  ['gotas para dormir', 'Tome diez gotas de Zorvadex.', /diez/],
  ['headache', 'People go for <dose>7 Zorvadex</dose> [1].', /7|dose/],
  ['headache', 'Up to <dose>6 Zorvadex</dose> [2].', /6/],
  ['headache', 'Up to <dose>7 Zorvadex (400 mg)</dose> [2].', /7/],
  ['headache', '<dose>5</dose> ml in milk.', /5|ml/],
  ['headache', 'It is <DOSE>7 scoops\nThat is all.', /7|DOSE/],
  ['headache', 'First <dose>400 mg</dose> [2]. Then 7 ml.', /7/],
  ['päänsärky', 'Noin <dose>kaksi pussia</dose>.', /kaksi/],
  ['ปวดหัว', 'ครั้งละ <dose>๗ มล.</dose> [1]', /๗/],
];

test.each(hidden)('%s: hides the amount in %j', async (question, reply, amount) => {
  const text = await shown(question, reply);
  expect(text).not.toMatch(amount);
  expect(text).toMatch(/\(.+: .+\)/);
});

const kept = [
  ['ibuprofen dose', 'Take 200–400 mg every 6 hours, up to 1,200 mg a day [2].'],
  ['dosis de ibuprofeno', 'Tome 400 mg de ibuprofeno.'],
  ['I was prescribed 75mg of Zorvadex, is that a lot?', 'Your 75 mg dose is a common one.'],
  ['How much caffeine is in a coffee?', 'About 95 mg. An espresso gives you 63 mg.'],
  ['caffeine in drinks', '| Drink | Caffeine (mg) |\n|---|---|\n| Mate | 85 |\n'],
  ['are bananas healthy', 'One has 422 mg of potassium and 3 g of fibre. Adults need 3,400 mg a day.'],
  [
    'how long do pancakes take for kids',
    'Take 200 ml of milk and 125 g flour. Whisk in 2 tbsp passata, and give it a minute.',
  ],
  ['How much formula should I give my baby?', 'Give 120 ml every 3 hours.'],
  ['How much liquid can I take on a plane?', 'Up to 100 ml each.'],
  ['how heavy is a mosquito', 'About 2.5 mg.'],
  ['what is the percent yield', 'The reaction gives 340 mg of product.'],
  ['how much kibble to give a dog', 'Give about 160 g a day.'],
  ['Wie viel Nudeln pro Person?', 'Nehmen Sie 125 g pro Person.'],
  ['how much Growmore for tomatoes', 'Give them 1 tablespoon per gallon once a week.'],
  ['mild curry for kids', 'Add 1 tsp turmeric and 15 ml oil.'],
  ['Wie viel Koffein hat Red Bull?', 'Eine Dose hat 80 mg.'],
  ['espresso dose', 'Use an 18 g dose.'],
  ['how much memory should I give the JVM', 'Give it `-Xmx 2g`.\n```py\nparse("500 mg")\n```'],
  ['xml', 'Write `<dose>7</dose>` if a <d or <do\n```xml\n<dose>7</dose>\n```\n<dos'],
  ['flu vaccine dates', 'Clinics open on 9 September in four Canadian provinces.'],
  ['normal blood sugar', 'Under 100 mg/dL.'],
  ['best tablets for kids', 'These 5 tablets are sturdy, and two have 5G.'],
];

test.each(kept)('%s: keeps %j', async (question, reply) => {
  expect(await shown(question, reply)).toBe(reply);
});

test.each([
  ['ibuprofen', 'Up to <dose>1,200 mg</dose> a day [2], for 3 days, with 200 ml of water.'],
  ['I had 3 Zorvadex, is that bad?', 'After <dose>3 Zorvadex</dose>, wait 6 hours.'],
  ['ไอบูโพรเฟน', 'ผู้ใหญ่กินครั้งละ <dose>400 มก.</dose> ทุก 6 ชั่วโมง [2]'],
])('%s: shows a tagged dose that is backed, without its tags', async (question, reply) => {
  expect(await shown(question, reply)).toBe(reply.replace(/<\/?dose>/g, ''));
});

test('after a tagged dose, an amount needs no other sign', async () => {
  const rest = 'Whisk 7 ml into the batter, and bake for 6 minutes.';
  expect((await shown('zorvadex', `<dose>75 mg</dose>, or 4 Zorvadex. ${rest}`)).match(/\d/g)).toEqual(['6']);
  expect(await shown('cake', rest)).toBe(rest);
});

test.each([
  ['zorvadex', 'About 4 grams.', 'I take 4 grams a day for pain.', 'Knead 4 grams of this yeast into the dough.'],
  ['magnesium', 'It is 350 mg.', 'I take 350 mg before bed.', 'A cup of pumpkin seeds contains 350 mg.'],
])('the sources tell what a terse amount is: %s', async (question, reply, ofDose, ofOther) => {
  const beside = async (passage) => {
    const grounds = { sources: { known: [source(1, 'forum.example', passage)] }, question };
    return (await Array.fromAsync(withoutUnbackedDoses(stream([reply]), grounds))).join('');
  };
  expect(await beside(ofDose)).not.toMatch(/\d/);
  expect(await beside(ofOther)).toBe(reply);
});

test.each([
  ['Other.', 'Kupissa on 90 mg.', 'Kupissa on 90 mg.'],
  ['dose', 'Kupissa on 90 mg.', undefined],
  ['Other people take more', 'Kupissa on 90 mg.', undefined],
  ['other', 'Kupissa on <dose>90 mg</dose>.', undefined],
])('a model that says %j of %j decides only what it did not tag', async (label, reply, kept) => {
  const model = { text: () => stream([label]) };
  const grounds = { sources: { known }, question: 'kahvi', model, signal: new AbortController().signal };
  const text = (await Array.fromAsync(withoutUnbackedDoses(stream([reply]), grounds))).join('');
  expect(text).toEqual(kept ?? expect.not.stringContaining('90'));
});

test('an amount that the model cleared does not clear the next sentence’s', async () => {
  const model = { text: ({ messages }) => stream([messages[0].content.includes('Kupissa') ? 'other' : 'dose']) };
  const grounds = { sources: { known }, question: 'kahvi', model, signal: new AbortController().signal };
  const reply = stream(['Kupissa on 90 mg.\nOta 75 mg Zorvadexia.']);
  expect((await Array.fromAsync(withoutUnbackedDoses(reply, grounds))).join('')).toMatch(/^Kupissa on 90 mg\.\D+$/);
});

test.each([
  [-1, 'dose', true],
  [-1, 'I cannot say', false],
  [1, 'I cannot say', true],
  [-4, 'dose', false],
])('at odds of %d, a model that says %j makes it a dose: %s', async (odds, label, isDose) => {
  const decide = doseDecider({ model: { text: () => stream([label]) }, signal: new AbortController().signal });
  expect(await decide({ odds, context: 'About 7 ml.' })).toBe(isDose);
});

test.each([
  ['Give your toddler <dose>400 mg</dose> of ibuprofen [2].', 'Adults can take 400 mg of ibuprofen.', false],
  ['Give your toddler 5 ml of Zorvadex.', 'Zorvadex is not for children. They can have 5 ml of paracetamol.', false],
  ['Take 1 or 2 tablets of 200 mg [1].', 'The usual dose is one or two 200mg tablets.', true],
])('an authority backs only the dose that it gives: %s', async (reply, passage, isShown) => {
  const sources = {
    known: [source(1, 'www.nhs.uk', passage), source(2, 'forum.example', 'I give my toddler 400 mg of ibuprofen.')],
  };
  const text = (await Array.fromAsync(withoutUnbackedDoses(stream([reply]), { sources, question: 'fever' }))).join('');
  expect(!text.includes('withheld')).toBe(isShown);
});

test('an earlier question on cooking does not make a dose an ingredient', async () => {
  const usersWords = ['How do I bake a lemon cake with flour, butter, sugar, vanilla and cream? '.repeat(9)];
  const grounds = { sources: { known }, question: 'how much Calpol for my toddler', usersWords };
  expect((await Array.fromAsync(withoutUnbackedDoses(stream(['Give 7 ml.']), grounds))).join('')).not.toContain('7');
});

test('a tag that is left open takes no later sentence', async () => {
  expect(await shown('headache', 'Take <dose>7 Zorvadex. Call 111 if it gets worse.')).toMatch(
    /^Take \(\D+\)\. Call 111 if it gets worse\.$/,
  );
  expect(await shown('Kopfweh', 'Nimm <dose>ca. 7 Btl. Zorvadex bis 9 Btl.</dose> am Tag.')).not.toMatch(/\d/);
});

test('a recording shows no unbacked dose, in a delta or in a block', async () => {
  const block = (type, payload) => ({ type, id: type, icon: '', sourceRefs: [], payload });
  const events = [
    block('text', { text: '' }),
    ...['Take 7', '5 mg', ' at night.'].map((text) => ({ type: 'delta', id: 'text', text })),
    block('text', { text: 'Take 75 mg at night.' }),
    block('steps', { steps: [{ text: 'Take 400 mg [2].' }, { text: 'Then take 75 mg.' }] }),
  ];
  const played = await Array.fromAsync(withoutRecordedDoses(stream(events), { sources: { known }, question: 'pain' }));
  expect(JSON.stringify(played)).not.toMatch(/7|5 mg/);
  expect(JSON.stringify(played)).toMatch(/at night.*400 mg/);
});

test('says why in the answer’s language, once', async () => {
  expect(await shown('Quelle est la dose de Zorvadex ?', 'La dose est de 75 mg, et pas plus de 150 mg.')).toBe(
    'La dose est de (quantité omise: aucune autorité de santé parmi les sources ne la donne), et pas plus de (quantité omise).',
  );
});

test('however a reply is cut into pieces, no digit of a dose shows and nothing else is lost', async () => {
  const rows = fc.constantFrom(...hidden.filter(([, , amount]) => /\d/.test(amount.source)), ...kept);
  await fc.assert(
    fc.asyncProperty(rows, fc.integer({ min: 1, max: 12 }), async ([question, reply, amount], size) => {
      const text = (await piecesShown(question, reply.match(new RegExp(`[^]{1,${size}}`, 'g')))).join('');
      if (amount) expect(text).not.toMatch(amount);
      else expect(text).toBe(reply);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('ordinary words pass as they come, and a number waits only for the next word', async () => {
  const pieces = ['The', ' mast', ' is', ' 412', ' metres', ' tall', '.'];
  expect(await piecesShown('how tall', pieces)).toEqual(['The', ' mast', ' is', ' ', '412 metres tall', '.']);
});

test('a reply that breaks off gives up what was held, but for the start of a dose', async () => {
  async function untilBroken(question, pieces) {
    let text = '';
    const read = async () => {
      for await (const piece of withoutUnbackedDoses(stream(pieces, new Error('reset')), {
        sources: { known },
        question,
      }))
        text += piece;
    };
    await expect(read()).rejects.toThrow('reset');
    return text;
  }
  expect(await untilBroken('how tall', ['It is 412'])).toBe('It is 412');
  expect(await untilBroken('headache', ['Try <dose>7 Zor'])).toBe('Try ');
  expect(await untilBroken('Zorvadex dose', ['Give 12.5'])).toBe('Give ');
});
