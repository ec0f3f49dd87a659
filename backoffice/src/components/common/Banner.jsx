import { clsx } from 'clsx';

import { TONES } from '../../styles/tones';
import Icon from './Icon';

export default function Banner({ tone, icon, title, actions, trailing, children, ...props }) {
  return (
    <div className={clsx('flex gap-3 rounded-card p-4', TONES[tone].background)} {...props}>
      <Icon icon={icon} className={clsx('size-[22px]', TONES[tone].text)} />
      <div className="min-w-0 flex-1">
        <p className={children ? 'text-emphasis' : 'font-medium'}>{title}</p>
        {children && <div className="mt-0.5 text-textSecondary">{children}</div>}
        {actions && (
          <div className={clsx('mt-2 flex flex-wrap items-center gap-x-4', TONES[tone].text)}>
            {actions}
          </div>
        )}
      </div>
      {trailing}
    </div>
  );
}
