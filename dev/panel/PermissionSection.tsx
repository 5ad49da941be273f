import { type ReactElement, useEffect, useState } from 'react';

import { getDeniedPermissions } from '../standIns/permissions';
import { DENIED_PERMISSIONS_KEY } from '../storageKeys';

const PERMISSION_NAMES = ['camera', 'microphone', 'photos', 'notifications'];

export function PermissionSection(): ReactElement {
  const [deniedNames, setDeniedNames] = useState(getDeniedPermissions);

  useEffect(() => {
    const reload = (): void => setDeniedNames(getDeniedPermissions());
    window.addEventListener('storage', reload);
    return () => window.removeEventListener('storage', reload);
  }, []);

  function setDenied(name: string, isDenied: boolean): void {
    const names = isDenied ? [...deniedNames, name] : deniedNames.filter(other => other !== name);
    localStorage.setItem(DENIED_PERMISSIONS_KEY, names.join());
    setDeniedNames(names);
  }

  return (
    <section>
      <h2>Deny a permission</h2>
      {PERMISSION_NAMES.map(name => (
        <label key={name}>
          <input
            type="checkbox"
            checked={deniedNames.includes(name)}
            onChange={event => setDenied(name, event.target.checked)}
          />
          {name}
        </label>
      ))}
    </section>
  );
}
