import { clsx } from 'clsx';

import { TONES } from '../../styles/tones';
import Icon from './Icon';

export default function Badge({ tone, icon, label }) {
  return (
    <span
      className={clsx(
        'inline-flex h-7 shrink-0 items-center gap-1.5 whitespace-nowrap rounded-full px-2.5 text-caption font-medium',
        TONES[tone].text,
        TONES[tone].background,
      )}
    >
      {icon ? (
        <Icon icon={icon} className="size-3.5" />
      ) : (
        <span className="size-2 rounded-full bg-current" />
      )}
      {label}
    </span>
  );
}
