import { clsx } from 'clsx';

import { TONES } from '../../styles/tones';
import Icon from './Icon';

/** Fills its parent. The compact form, for a short panel, is one row. */
export default function EmptyState({ icon, tone = 'accent', title, message, action, isCompact }) {
  return (
    <div
      className={clsx(
        'flex flex-1 items-center justify-center gap-4 p-5',
        isCompact ? 'flex-wrap' : 'flex-col text-center',
      )}
    >
      <span
        className={clsx(
          'grid shrink-0 place-items-center rounded-full border bg-surfaceRaised',
          isCompact ? 'size-12' : 'size-[72px]',
          TONES[tone].text,
        )}
      >
        <Icon icon={icon} className={isCompact ? 'size-6' : 'size-8'} />
      </span>
      <div className="max-w-sm">
        <h2 className={isCompact ? 'text-emphasis' : 'text-figure'}>{title}</h2>
        <p className="mt-1 text-balance text-textSecondary">{message}</p>
      </div>
      {action}
    </div>
  );
}
