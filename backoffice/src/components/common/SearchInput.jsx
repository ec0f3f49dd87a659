import { clsx } from 'clsx';
import { searchOutline } from 'ionicons/icons';

import Icon from './Icon';

const MAX_SEARCH_LENGTH = 100;

export default function SearchInput({ label, placeholder, value, onChange, className }) {
  return (
    <div className={clsx('relative', className)}>
      <Icon icon={searchOutline} className="absolute left-3.5 top-3 size-5 text-textSecondary" />
      <input
        type="search"
        aria-label={label}
        placeholder={placeholder}
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="control pl-11"
      />
    </div>
  );
}
