import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  children: ReactNode;
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Checkbox({
  label,
  value,
  onChange,
}: FieldProps<boolean>): ReactElement {
  return (
    <label className="checkbox">
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: Record<Value, string> }): ReactElement {
  return (
    <label className="field">
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
