import { currencyNames } from '@visual-ai-answer/contract';
import { PickerSheet } from '../../ui';

const mostUsed = ['USD', 'EUR', 'GBP', 'JPY', 'CNY', 'INR', 'CAD', 'AUD', 'CHF'];
const rankOf = (code: string) => (mostUsed.includes(code) ? mostUsed.indexOf(code) : mostUsed.length);

const options = Object.entries(currencyNames)
  .map(([code, name]) => ({ value: code, label: name, detail: code }))
  .sort((a, b) => rankOf(a.value) - rankOf(b.value) || (a.label < b.label ? -1 : 1));

interface Props {
  visible: boolean;
  onClose: () => void;
  selected: string;
  onSelect: (code: string) => void;
}

export function CurrencyPicker(props: Props) {
  return <PickerSheet title="Currency" options={options} {...props} />;
}
