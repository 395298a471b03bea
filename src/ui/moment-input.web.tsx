import { useInputStyle, type InputProps } from './input';

export function MomentInput({
  mode,
  label,
  value,
  onChange,
  required,
}: InputProps<string> & { mode: 'date' | 'time'; required?: boolean }) {
  const style = {
    ...useInputStyle(),
    borderStyle: 'solid',
    boxSizing: 'border-box',
    fontFamily: 'system-ui',
    width: '100%',
  } as const;
  return (
    <input
      type={mode}
      required={required}
      aria-label={label}
      value={value ?? ''}
      style={style}
      onChange={(event) => onChange(event.target.value || null)}
    />
  );
}
