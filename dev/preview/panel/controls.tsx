import type { ReactElement } from 'react';

interface SwitchProps {
  label: string;
  isInitiallyOn?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isInitiallyOn = false, onChange }: SwitchProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={isInitiallyOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectProps<Option> {
  label: string;
  /** The first option is the initial one, unless `initialOption` is given. */
  options: readonly Option[];
  initialOption?: Option;
  onChange: (option: Option) => void;
}

export function Select<const Option extends string | number>({
  label,
  options,
  initialOption,
  onChange,
}: SelectProps<Option>): ReactElement {
  return (
    <label>
      {label}
      <select
        defaultValue={initialOption}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface RangeProps {
  label: string;
  maximum: number;
  initialValue: number;
  onChange: (value: number) => void;
}

export function Range({ label, maximum, initialValue, onChange }: RangeProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="range"
        max={maximum}
        defaultValue={initialValue}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}
