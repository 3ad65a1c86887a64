const email = /[\p{sc=Latin}\d._%+'-]{1,64}[@＠](?:[\p{sc=Latin}\d-]{1,63}\.){1,8}\p{sc=Latin}{2,24}/gu;
/** Digits that are joined to Latin letters or a currency sign are a code or an amount: 0x80070005, CVE-2024-30078. */
const digitRun =
  /(?<![a-z\p{Nd}\p{Sc}#]|\b[A-Z]{2,5}-\d{0,4}-?|[A-Z])[+＋]?\(?\p{Nd}[\p{Nd}\p{Zs}()./\p{Pd}]{5,60}\p{Nd}/gu;
const otherFigures = [
  /^(?:(?:1\d|20)\d\d[ /\p{Pd}]*){2,}$/u,
  /^(?:19|20)\d\d[-./]\d\d?[-./]\d\d?$|^\d\d?[-./ ]\d\d?[-./ ](?:19|20)\d\d$/,
  /^\d{1,2}\.\d+$|^\d+\.\d{1,3}$/,
  /^[1-9]\d{0,2}(?:[ .]?000)+$/,
  /^[1-9]\d*00 ?\p{Pd} ?[1-9]\d*00$/u,
  // Network addresses and versions.
  /^[1-9]\d{0,2}(?:\.\d{1,3}){3}(?:\/\d\d?)?$|^[1-9]\d{0,2}\.\d\.\d[\d.]*$/,
  // Books.
  /^97[89](?:-?\d){10}$/,
];

function isPhoneNumber(run: string): boolean {
  return run.replace(/\P{Nd}/gu, '').length >= 7 && !otherFigures.some((figure) => figure.test(run));
}

/** The text without email addresses, and without any number that could be a phone's. */
export function withoutContactDetails(text: string): string {
  return text.replace(email, ' ').replace(digitRun, (run) => (isPhoneNumber(run) ? ' ' : run));
}
