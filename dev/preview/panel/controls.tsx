import type { PropsWithChildren } from 'react';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface PanelCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function PanelCheckbox({ label, isChecked, onChange }: PanelCheckboxProps) {
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}
