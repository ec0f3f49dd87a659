import { isRepeatedClick } from '../../utils/doubleClick';

/** A text button or link in the color of its Banner. */
export default function BannerAction({ as: Component = 'button', onClick, ...props }) {
  function handleClick(event) {
    if (isRepeatedClick(event)) event.preventDefault();
    else onClick?.(event);
  }

  return (
    <Component
      type={Component === 'button' ? 'button' : undefined}
      className="rounded py-0.5 font-bold underline-offset-4 hover:underline"
      onClick={handleClick}
      {...props}
    />
  );
}
