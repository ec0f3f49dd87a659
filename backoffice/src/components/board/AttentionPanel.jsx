import { clsx } from 'clsx';
import { checkmarkCircleOutline } from 'ionicons/icons';

import { useAttention } from '../../hooks/useAttention';
import { useNow } from '../../hooks/useNow';
import EmptyState from '../common/EmptyState';
import QueryBoundary from '../common/QueryBoundary';
import AttentionCard from './AttentionCard';

export default function AttentionPanel({ onSelect, onAssign }) {
  const attention = useAttention();
  const now = useNow();

  function renderItems({ items, itemCount }) {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={checkmarkCircleOutline}
          tone="success"
          title="All clear"
          message="Late trips, lost signals and new drivers show up here."
        />
      );
    }
    return (
      <ul className="space-y-3">
        {items.map((item) => (
          <li key={item.id}>
            <AttentionCard item={item} now={now} onSelect={onSelect} onAssign={onAssign} />
          </li>
        ))}
        {itemCount > items.length && (
          <li className="pb-2 text-center text-caption text-textSecondary">
            {itemCount - items.length} less urgent items follow once these are resolved.
          </li>
        )}
      </ul>
    );
  }

  return (
    <section aria-label="Needs attention" className="flex min-h-0 flex-1 flex-col gap-3">
      <h2 className="section-label flex justify-between">
        Needs attention
        {attention.data?.itemCount > 0 && <span> {attention.data.itemCount}</span>}
      </h2>
      <div
        className={clsx(
          'flex min-h-0 flex-1 flex-col overflow-y-auto rounded-card',
          !attention.data?.items.length && 'border',
        )}
      >
        <QueryBoundary query={attention} subject="this list">
          {renderItems}
        </QueryBoundary>
      </div>
    </section>
  );
}
