import { clsx } from 'clsx';
import { chevronDown, chevronUp } from 'ionicons/icons';
import { useState } from 'react';

import IconButton from '../common/IconButton';
import QueryBoundary from '../common/QueryBoundary';
import BoardTable from './BoardTable';

/** The table below the map, which can take more of the page's height. */
export default function BoardTripPanel({ boardQuery, ...tableProps }) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <div
      className={clsx('card relative flex shrink-0 flex-col', isEnlarged ? 'h-[55%]' : 'h-[30%]')}
    >
      {(isEnlarged || boardQuery.data?.trips.length > 0) && (
        <div className="absolute right-3 top-1 z-20">
          <IconButton
            icon={isEnlarged ? chevronDown : chevronUp}
            label={isEnlarged ? 'Shrink the trip list' : 'Enlarge the trip list'}
            onClick={() => setIsEnlarged(!isEnlarged)}
          />
        </div>
      )}
      <QueryBoundary query={boardQuery} subject="today’s trips" isCompact>
        {(board) => <BoardTable board={board} {...tableProps} />}
      </QueryBoundary>
    </div>
  );
}
