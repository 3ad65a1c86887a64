/** What stands in the place of a dose: the first time, and after that. */
const wordings: Record<string, [withheld: string, reason: string]> = {
  en: ['amount withheld', 'no health authority among the sources gives it'],
  es: ['cantidad omitida', 'ninguna autoridad sanitaria de las fuentes la indica'],
  fr: ['quantité omise', 'aucune autorité de santé parmi les sources ne la donne'],
  de: ['Menge ausgelassen', 'keine Gesundheitsbehörde unter den Quellen nennt sie'],
  it: ['quantità omessa', 'nessuna autorità sanitaria tra le fonti la indica'],
  pt: ['quantidade omitida', 'nenhuma autoridade de saúde entre as fontes a indica'],
  nl: ['hoeveelheid weggelaten', 'geen gezondheidsinstantie onder de bronnen noemt die'],
  pl: ['ilość pominięta', 'nie podaje jej żaden organ ochrony zdrowia wśród źródeł'],
  tr: ['miktar gizlendi', 'kaynaklardaki hiçbir sağlık kurumu bunu belirtmiyor'],
  id: ['jumlah disembunyikan', 'tidak ada otoritas kesehatan dalam sumber yang menyebutkannya'],
  ru: ['количество скрыто', 'его не приводит ни один орган здравоохранения в источниках'],
  ar: ['حُجبت الكمية', 'لم تذكرها أي جهة صحية في المصادر'],
  hi: ['मात्रा छिपाई गई', 'स्रोतों में किसी स्वास्थ्य प्राधिकरण ने इसे नहीं बताया'],
  ja: ['量は非表示', '情報源の公的な医療機関に記載がありません'],
  ko: ['용량 비공개', '출처의 보건 당국이 제시하지 않았습니다'],
  zh: ['用量已隐去', '来源中没有卫生机构给出该用量'],
};

export function inPlaceOfDose(language: string, isFirst: boolean): string {
  return `(${(wordings[language] ?? wordings.en ?? []).slice(0, isFirst ? 2 : 1).join(': ')})`;
}

const anyWording = new RegExp(
  Object.values(wordings)
    .map(([withheld, reason]) => String.raw`\(${withheld}(?:: ${reason})?\)`)
    .join('|'),
  'g',
);

/** The model's own words again, since those put in for a dose claim nothing. */
export const withoutDoseWording = (text: string) => text.replace(anyWording, '');
