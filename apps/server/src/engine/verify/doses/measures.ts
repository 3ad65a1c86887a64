/**
 * `clinical`: seldom anything but a dose or a nutrient. `form`: tablets and the like. `common`: as in any kitchen.
 * `bulk`: more grams or millilitres than medicines are taken in. `other`: any other word, as in "4 Advil".
 */
export type Use = 'clinical' | 'form' | 'common' | 'bulk' | 'other';

/** Spellings are patterns, apart by commas, in the languages of `wording.ts`. One that ends in * is a stem. */
const table: [use: Use, measure: string, size: number, spellings: string][] = [
  ['clinical', 'mg', 1, 'mgs?, mill?igram*, мг, миллиграмм*, 毫克, ミリグラム, 밀리그램, ملغم?, ملي?جم, مجم, मिलीग्राम'],
  ['clinical', 'mg', 1e-3, 'mcg, [µμu]g, mi[ck]rogram*, мкг, 微克, マイクログラム, 마이크로그램, ميكروغرام'],
  ['clinical', 'unit', 1, String.raw`iu, ui, i\.?e, j\.m, international units?, ме`],
  ['clinical', 'meq', 1, 'meq'],
  ['common', 'mg', 1e3, 'g, gram(?:m?[eo]?s?|as?|mi|y|ów), г, грамм*, 克, グラム, 그램, [غج]رام, ग्राम'],
  [
    'common',
    'unit',
    1,
    String.raw`u(?!\.\p{L}), units?, unidades, unités, unità, einheiten, eenheden, jednost[ek]*, ünite, ед, единиц*, 单位, 単位, 단위, وحدات, وحدة, यूनिट`,
  ],
  ['common', 'ml', 1, 'mls?, cc, mill?ilit*, мл, миллилитр*, 毫升, ミリリットル, 밀리리터, ملي?, मिली'],
  ['common', 'ml', 30, '(?:fl )?oz'],
  [
    'common',
    'ml',
    5,
    `tsps?, teaspoon*, cucharaditas?, colher(?:es)? de chá, cuillères? à café, teelöffel, tl, cucchiain[oi], theelepel*,
    łyżecz*, çay kaşığı, sendok teh, чайн* лож*, 茶匙, 작은술`,
  ],
  [
    'common',
    'ml',
    15,
    `tbsps?, tablespoon*, cucharadas?, colher(?:es)? de sopa, cuillères? à soupe, esslöffel, cucchiai[o]?, eetlepel*,
    łyż[ek]*, yemek kaşığı, sendok makan, столов* лож*, 汤匙, 큰술`,
  ],
  [
    'common',
    'spoon',
    1,
    `spoon(?:ful)?s?, scoops?, capfuls?, dropper(?:ful)?s?, cacitos?, colher(?:es)?, cuillères?, (?:mess)?löffel, misurin[oi],
    schep(?:jes?|pen)?, miark[aię], ölçek, kaşık, sendok, лож[ек]*, 勺, 스푼, ملعق*, ملاعق, चम्मच`,
  ],
  [
    'common',
    'drop',
    1,
    'drops?, gotas?, gouttes?, tropfen, gocc(?:e|ia), druppels?, kropl[aei], damla, tetes, капл[иья], капель, 滴, 방울, قطر[ةا]ت?, बूं[दँ]*',
  ],
  [
    'form',
    'puff',
    1,
    `puffs?, sprays?, squirts?, pumps?, inhala[tc]ion*, jatos?, bouffées?, pulvérisations?, hübe?, sprühst[oö]ße?, spruzz[oi], pufjes?,
    wziew*, fıs, semprot*, впрыск*, 喷, 噴霧, بخ[ةا]ت?`,
  ],
  [
    'form',
    'tablet',
    1,
    `tablet*, pills?, caplets?, c[aá]psul[ae]s?, softgels?, gumm(?:y|ies), chews?, lozenges?, patch(?:es)?,
    comprim(?:é|ido)s?, pastillas?, gélules?, kapseln?, compress[ae], pil(?:len)?, kapsu[lł]*, kapsül, hap, butir, таблет*, капсул*,
    片, 粒, 錠, カプセル, 정(?!도), 알, 캡슐, أقراص, قرص, حب[ةا]ت?, गोली, गोलियां, टैबलेट`,
  ],
  [
    'form',
    'sachet',
    1,
    'sachets?, sobres, sachês?, beutel, bustin[ae], zakjes?, saszet*, saşe, poşet, пакетик*, 袋, 包, 포(?!인), كيس, أكياس, पाउच',
  ],
  [
    'form',
    'suppository',
    1,
    'suppositor*, supositori*, suppositoires?, zäpfchen, suppost[ae], zetpil*, czop[ek]*, fitil, свеч[аие]й?',
  ],
];

export const measures = table.map(([use, measure, size, list]) => {
  const spellings = list
    .split(/,\s+/)
    .join('|')
    .replaceAll('*', String.raw`\p{L}*`);
  return { use, measure, size, spellings, pattern: new RegExp(`^(?:${spellings})$`, 'iu') };
});

/** English number words are read as figures are. */
export const smallNumbers = new Map(
  Object.entries({
    0.5: 'medio media demi halbe meio meia mezza mezzo halve pół yarım setengah 半 반 نصف आधा आधी',
    1: 'a an un una une um uma ein eine einen een één jedną bir satu одну 一 한 एक',
    2: 'dos deux zwei due dois duas twee dwie dwa iki dua две два 二 两 두 दो',
    3: 'tres trois drei tre três drie trzy üç tiga три 三 세 ثلاث तीन',
    4: 'cuatro quatre vier quattro quatro cztery dört empat четыре 四 네 أربع चार',
    5: 'cinco cinq fünf cinque vijf pięć beş lima пять 五 다섯 خمس पांच',
    10: 'diez dix zehn dieci dez tien dziesięć sepuluh десять 十 열 عشر दस',
    15: 'quince quinze fünfzehn quindici vijftien piętnaście пятнадцать 十五',
    20: 'veinte vingt zwanzig venti vinte twintig dwadzieścia yirmi двадцать 二十',
    30: 'treinta trente dreißig trenta trinta dertig trzydzieści otuz тридцать 三十',
  }).flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const)),
);
