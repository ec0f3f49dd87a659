import { useState } from 'react';

import Button from '../common/Button';
import DataTable from '../common/DataTable';

const PAGE_SIZE = 200;

/** A titled table that renders `items` a page at a time, since a file has up to 5,000 rows. */
export default function PreviewTable({ title, columns, items, renderRow }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const footer = items.length > visibleCount && (
    <div className="border-t p-3 text-center">
      <Button size="small" onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
        Show more
      </Button>
    </div>
  );

  return (
    <section className="flex max-h-fit min-h-32 flex-1 flex-col gap-2.5">
      <h2 className="section-label">
        {title} · {items.length}
      </h2>
      <div className="card flex min-h-0 flex-col">
        <DataTable label={title} columns={columns} footer={footer}>
          {items.slice(0, visibleCount).map(renderRow)}
        </DataTable>
      </div>
    </section>
  );
}
