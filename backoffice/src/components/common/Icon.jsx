import { clsx } from 'clsx';

/** A decorative icon. `icon` must be an export of `ionicons/icons`: a data URL of SVG markup. */
export default function Icon({ icon, className = 'size-5' }) {
  return (
    <span
      aria-hidden="true"
      className={clsx('inline-block shrink-0', className)}
      dangerouslySetInnerHTML={{ __html: icon.slice(icon.indexOf('<svg')) }}
    />
  );
}
