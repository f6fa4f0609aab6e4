import type { ReactElement } from 'react';

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  /** Must return a different label for each option. */
  getOptionLabel?(option: Value): string;
  onChange(value: Value): void;
}

export function Select<Value>({
  label,
  value,
  options,
  getOptionLabel = String,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={getOptionLabel(value)}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(option => (
          <option key={getOptionLabel(option)}>{getOptionLabel(option)}</option>
        ))}
      </select>
    </label>
  );
}
