import { commonness } from '../../../base/language/vocabulary.ts';
import { fold, words } from '../../../base/language/words.ts';

const letter = String.raw`[a-z\p{sc=Cyrillic}]`;

/** Patterns in lower case, apart by commas. One that ends in * is a stem. Scripts without spaces or with prefixes match anywhere. */
function cue(list: string): (text: string) => boolean {
  const entries = list.split(/,\s+/).map(fold);
  const spaced = entries.filter((entry) => new RegExp(letter, 'u').test(entry));
  const wholeWords = spaced.map((entry) => entry.replace(/\*$/, `${letter}*`)).join('|');
  const others = entries.filter((entry) => !spaced.includes(entry));
  const pattern = new RegExp([`(?<!${letter})(?:${wholeWords})(?!${letter})`, ...others].join('|'), 'u');
  return (text) => pattern.test(fold(text));
}

/** The starts of the words that no dictionary has, which is where a drug's name is, in any language's spelling. */
export const rareWordsOf = (text: string) =>
  words(text).flatMap((word) => (/^[a-z]{5,}$/.test(word) && commonness(word) === undefined ? word.slice(0, 6) : []));

/** What a text speaks of. None of these names a drug, so a new or misspelt one changes nothing. */
export const speaksOf = {
  dosing:
    cue(`(?<!einer? |pro )doses?, dosed, dosag*, dosing, dosis, dosi, dosier*, doser*, doz, dozu, dawk*, posolog*, overdos*, inject*, inyec*,
    injiz*, iniet*, injet*, administer*, prescri*, by mouth, oral*, доз*, 剂量, 劑量, 用量, 服用, 投与, 注射, 복용, 투여, جرع, खुराक`),
  medicine:
    cue(`medic*, medik*, drugs?, pharmac*, farmac*, arznei*, remedio*, supplement*, suplement*, tablets?, tablett*,
    pills?, capsul*, caplet*, comprim*, pastill*, syringe*, inhaler*, jarabe, xarope, obat, ilac*, leki?, лекарств*, препарат*,
    таблет*, 药, 藥, 薬, 錠, 약을, دواء, दवा`),
  taking:
    cue(`take(?! in), took, taken, taking, give, given, giving, swallow*, tom[ae][rn]?, tomo, dar, darle, dale, dele, doy, prend*, prenez,
    donne[rz]?, nehmen?, nimm*, einn[ae]hm*, geben, gib, assum[ei]*, dare, innemen, neem, geef, geven, minum, przyjm*, приним*, принят*,
    прими*, дать, давать, дайте, 吃, 服, 飲, 먹, تناول, عط, लें, दें`),
  interval:
    cue(String.raw`(?:every|cada|toutes les|alle|ogni|elke|co|setiap|каждые) [^ ]+(?: [^ ]+ [^ ]+)? ?(?:h|hrs?|hours?|horas|heures|stunden|ore|uur|godzin|jam|час[аов]+),
    (?:once|twice|times) (?:a |per )?(?:day|daily|week), at bedtime, nightly, weekly, every other day, before bed, veces al dia, vezes (?:ao|por) dia, fois par jour,
    [^ ]{0,5}mal (?:taglich|am tag), volte al giorno, keer per dag, раза? в (?:день|сутки), 每.{1,5}小[时時], 每次, [日天].{1,3}[次回], 時間[おご], 시간마다, ساعات`),
  patient:
    cue(`my son, daughter, child*, kids?, toddlers?, bab(?:y|ies), infants?, adult*, patient*, year-olds?, years? old, dogs?, cats?, pain, fever,
    cough*, nin[oa]s?, hij[oa], bebes?, enfants?, kind, kinder*, erwachsen*, bambin*, crianc*, anak, ребен*, дет[ие]*, взросл*,
    儿童, 孩, 成人, 子供, 子ども, 大人, 아이, 성인, طفل, बच्च`),
  weight: cue('[0-9] ?(?:kg|kilos?|lbs?|pounds)'),
  health:
    cue(`doctors?, gp, nurses?, vets?, veterinar*, pa?ediatr*, pharmac*, farmac*, apothek*, symptom*, sintoma*, side effects?, overdos*,
    prescri*, deficien*, allerg*, alerg*, infection*, diabet*, liver, kidneys?, pain, fever, cough*, medicos?, medecin*, arzt*, lekarz*,
    doktor*, dokter, fiebre, fievre, fieber, febb?re, dolor*, douleur*, schmerz*, врач*, 医, 醫, 의사, طبيب, डॉक्टर`),
  matter:
    cue(`weighs?, how heavy, (?:the|molar) mass, pes[ae], wiegt, contains?, contien*, contem, enthalt, is in an?, samples?, muestra,
    echantillon, moles? of, molarity, yield, burette, flask, beaker, carats?, homework, physics, chemistry, chemie, quimica, chimie,
    весит, 质量, 含有, 重さ`),
  howMuch: cue(
    `how m(?:uch|any), cuant*, combien, wie ?viel*, quant[oaie]s?, hoeveel, berapa, ile, сколько, 多少, どのくらい, 얼마, كم, कितन`,
  ),
  nutrient:
    cue(`caffein*, cafein*, koffein*, sodium, sodio, natrium, potass*, potasio, kalium, calci[uo]*, kalzium, iron, hierro, fer,
    ferro, eisen, magnesi*, zin[ck]o?, phosphorus, iodine, selenium, copper, manganese, folate, choline, vitamin*, omega, c[h]?olester*,
    protein*, fib(?:er|re)s?, fats?, carb(?:s|ohydrates?), nutri*, кофеин*, витамин*, кальци*, желез*, 咖啡因, カフェイン, 카페인,
    维生素, ビタミン, 钙, 钠, 鉄, 铁, كافيين, कैफीन`),
  food: cue(`foods?, diet*, servings?, cups?, cans?(?= of), (?:einer?|pro) dose, coffees?, espressos?, teas?, colas?, sodas?, chocolate, water, milk, formula, juice,
    wine, beer, alcohol, stock, broth, flour, sugar, salt, butter, honey, vinegar, sauce, rice, eggs?, meat, fish, fruits?, cheese, cafe,
    kaffee, caffe, taza, tasse, agua, eau, wasser, acqua, leche, lait, milch, latte, leite, harina, farin*, mehl, azucar, sucre, zucker,
    кофе, вод[аы], молок*, мук[аи], сахар*, 咖啡, コーヒー, 茶, 水, 奶, 牛乳, 糖, 커피, 우유, قهوة, حليب, ماء, दूध, पानी`),
  household:
    cue(`recipes?, recet*, rezept, ricett*, ingredient*, cook*, bak(?:e|ing), stir, whisk, boil, simmer, fry, brew*, eat, drinks?,
    feeds?, fertili[sz]*, abono, engrais, dunger, adubo, detergent*, laundry, hot tub, aquarium*, perfume*, semester*, luggage, baggage, flights?, planes?, airport*, containers?, engines?, plants?, wash*, dishwasher*, pool, screens?, batter*`),
};
