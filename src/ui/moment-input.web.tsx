import { use } from 'react';
import { OnEnter, useInputStyle, type InputProps } from './input';

export function MomentInput({
  mode,
  label,
  value,
  onChange,
  required,
}: InputProps<string> & { mode: 'date' | 'time'; required?: boolean }) {
  const onEnter = use(OnEnter);
  const style = {
    ...useInputStyle(),
    borderStyle: 'solid',
    boxSizing: 'border-box',
    fontFamily:
      '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    width: '100%',
    minWidth: 0,
    paddingBlock: 8,
  } as const;
  return (
    <input
      type={mode}
      required={required}
      aria-label={label}
      value={value ?? ''}
      style={style}
      onKeyDown={(event) => event.key === 'Enter' && onEnter?.()}
      onChange={(event) => onChange(event.target.value || null)}
    />
  );
}
