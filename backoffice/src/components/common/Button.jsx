import { clsx } from 'clsx';

import { isRepeatedClick } from '../../utils/doubleClick';
import Icon from './Icon';
import Spinner from './Spinner';

const VARIANT_CLASSES = {
  primary: 'bg-accent bg-gradient-to-r from-accent to-accentLight text-onAccent',
  secondary: 'bg-surfaceControl text-text',
  danger: 'bg-dangerTint text-danger',
};

const SIZE_CLASSES = {
  regular: 'h-11 px-5',
  small: 'h-9 px-4 text-[14px]',
};

/** A pill button, or with `as` a link. It ignores a repeated click, and any while `isBusy`. */
export default function Button({
  as: Component = 'button',
  variant = 'secondary',
  size = 'regular',
  icon,
  isBusy = false,
  className,
  children,
  onClick,
  ...props
}) {
  function handleClick(event) {
    if (isBusy || isRepeatedClick(event)) event.preventDefault();
    else onClick?.(event);
  }

  return (
    <Component
      type={Component === 'button' ? 'button' : undefined}
      // Unlike `disabled`, this keeps the keyboard focus on the button.
      aria-disabled={isBusy || undefined}
      onClick={handleClick}
      className={clsx(
        'inline-flex shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-full font-bold transition',
        'hover:brightness-110 disabled:pointer-events-none disabled:opacity-50 motion-safe:active:scale-[0.97]',
        VARIANT_CLASSES[variant],
        SIZE_CLASSES[size],
        className,
      )}
      {...props}
    >
      {isBusy ? <Spinner /> : icon && <Icon icon={icon} className="size-[18px]" />}
      {children}
    </Component>
  );
}
