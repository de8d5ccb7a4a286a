import type { DatePickerProps } from '@vtc/mobile/src/ports/date-picker';
import type { ReactNode } from 'react';

/** The browser's own input lies unseen over the app's box, which keeps the date in French. */
export function BrowserDatePicker({
  mode,
  label,
  value,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  return (
    <div style={{ position: 'relative' }}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </div>
  );
}

export function BrowserPdfView({ url, title }: { url: string; title: string }): ReactNode {
  return (
    <iframe
      title={title}
      src={`${url}#toolbar=0&view=FitH`}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
