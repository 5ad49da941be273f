import { type ReactElement, useEffect, useReducer } from 'react';

import { FAIL_NEXT_UPLOAD_KEY, SLOW_UPLOADS_KEY } from '../standIns/media';

const OPTIONS = [
  { storageKey: FAIL_NEXT_UPLOAD_KEY, label: 'Fail the next upload' },
  { storageKey: SLOW_UPLOADS_KEY, label: 'Slow connection' },
];

export function UploadSection(): ReactElement {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    window.addEventListener('storage', rerender);
    return () => window.removeEventListener('storage', rerender);
  }, []);

  return (
    <section>
      <h2>Uploads</h2>
      {OPTIONS.map(({ storageKey, label }) => (
        <label key={storageKey}>
          <input
            type="checkbox"
            checked={Boolean(localStorage.getItem(storageKey))}
            onChange={event => {
              localStorage.setItem(storageKey, event.target.checked ? 'true' : '');
              rerender();
            }}
          />
          {label}
        </label>
      ))}
    </section>
  );
}
