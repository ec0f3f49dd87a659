import { useQuery } from '@tanstack/react-query';

import { listSmsMessages } from './panelApi';

const VISIBLE_MESSAGE_COUNT = 2;

export default function SmsSection() {
  const { data: messages = [], isError } = useQuery({
    queryKey: ['sms'],
    queryFn: listSmsMessages,
    refetchInterval: 1000,
    retry: false,
  });

  return (
    <section aria-label="Text messages">
      <h2>Text messages</h2>
      {isError && <p role="alert">The dev server does not answer. Is npm run dev running?</p>}
      {!isError && messages.length === 0 && <p>None yet.</p>}
      <ul>
        {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, text, sentAt }) => (
          <li key={`${to}${sentAt}`}>
            <strong>{text}</strong>
            <small>
              To {to} at {new Date(sentAt).toLocaleTimeString()}
            </small>
          </li>
        ))}
      </ul>
    </section>
  );
}
