import { clsx } from 'clsx';
import { chevronDown } from 'ionicons/icons';

import Icon from './Icon';

/** A native select with the same arrow as SearchSelect. */
export default function Select({ className, ...props }) {
  return (
    <div className={clsx('relative', className)}>
      <select className="control appearance-none pr-10" {...props} />
      <Icon
        icon={chevronDown}
        className="pointer-events-none absolute right-3 top-3.5 size-4 text-textSecondary"
      />
    </div>
  );
}
