import { type ReactElement, useEffect, useState } from 'react';

import { createDevApi } from '../devApi';

const POLL_INTERVAL_MS = 2000;

interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

export function MailSection(): ReactElement {
  const [allMail, setAllMail] = useState<Mail[]>([]);

  useEffect(() => {
    // A request fails while the server restarts; the next poll recovers.
    const loadMail = (): Promise<void> =>
      createDevApi()
        .get<Mail[]>('/mail')
        .then(response => setAllMail(response.data))
        .catch(() => undefined);
    void loadMail();
    const timer = setInterval(loadMail, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section aria-label="Sent e-mail">
      <h2>Sent e-mail</h2>
      {allMail.length === 0 && <p>Reset codes and fallback e-mails appear here.</p>}
      {allMail.map((mail, index) => (
        <details key={index} open={index === 0}>
          <summary>
            {mail.subject} (to {mail.recipient})
          </summary>
          <p style={{ whiteSpace: 'pre-line' }}>{mail.text}</p>
        </details>
      ))}
    </section>
  );
}
