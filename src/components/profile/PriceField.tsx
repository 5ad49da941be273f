import { type ReactElement, useState } from 'react';

import type { Currency } from '../../generated';
import { maskPrice } from '../../utils/price';
import { Chip, type Option } from '../Chip';
import { TextField } from '../form/TextField';
import { ChoiceSheet } from '../overlays/ChoiceSheet';

const CURRENCY_OPTIONS: Option<Currency>[] = [
  { value: 'USD', label: 'US dollar (USD)' },
  { value: 'EUR', label: 'Euro (EUR)' },
  { value: 'GBP', label: 'British pound (GBP)' },
  { value: 'CAD', label: 'Canadian dollar (CAD)' },
  { value: 'AUD', label: 'Australian dollar (AUD)' },
];

interface PriceFieldProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  currency: Currency;
  onCurrencyChange(currency: Currency): void;
}

export function PriceField(props: PriceFieldProps): ReactElement {
  const { value, error, onChangeText, currency, onCurrencyChange } = props;
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  return (
    <>
      <TextField
        label="Price per session"
        inputMode="decimal"
        hint="From 5 to 500."
        value={value}
        error={error}
        onChangeText={text => onChangeText(maskPrice(text))}
        trailing={
          <Chip label={currency} icon="chevron-down" onPress={() => setIsChoosingCurrency(true)} />
        }
      />
      <ChoiceSheet
        isVisible={isChoosingCurrency}
        title="Currency"
        options={CURRENCY_OPTIONS}
        value={currency}
        onChange={onCurrencyChange}
        onClose={() => setIsChoosingCurrency(false)}
      />
    </>
  );
}
