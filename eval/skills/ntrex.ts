/** The data set's column for each language tag. */
export const ntrexColumns = {
  es: 'spa',
  fr: 'fra',
  de: 'deu',
  pt: 'por',
  ja: 'jpn',
  'zh-Hans': 'zho-CN',
  ar: 'arb',
  hi: 'hin',
};
