import { clsx } from 'clsx';

import Icon from './Icon';

export default function IconButton({
  as: Component = 'button',
  icon,
  label,
  className = 'size-9 text-textSecondary hover:bg-white/10 hover:text-text',
  ...props
}) {
  return (
    <Component
      type={Component === 'button' ? 'button' : undefined}
      aria-label={label}
      title={label}
      className={clsx('grid shrink-0 place-items-center rounded-full transition', className)}
      {...props}
    >
      <Icon icon={icon} />
    </Component>
  );
}
