import { clsx } from 'clsx';

import { getInitials } from '../../../../src/utils/getInitials';

export default function DriverAvatar({ name, className = 'size-12' }) {
  return (
    <span
      aria-hidden="true"
      className={clsx(
        'grid shrink-0 place-items-center rounded-full bg-accentTint font-bold text-accent',
        className,
      )}
    >
      {getInitials(name)}
    </span>
  );
}
