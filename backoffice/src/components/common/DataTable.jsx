import { clsx } from 'clsx';

/**
 * A scrolling table with a sticky header. `children` are the rows, and `columns` are
 * `{ title, shortTitle, className, isTitleHidden }`. A narrow window shows `shortTitle`.
 */
export default function DataTable({ label, columns, footer, children }) {
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="relative min-h-0 flex-1 scroll-pt-11 overflow-y-auto rounded-[inherit] -outline-offset-2"
    >
      <table aria-label={label} className="data-table">
        <thead>
          <tr>
            {columns.map(({ title, shortTitle, className, isTitleHidden }) => (
              <th key={title} scope="col" className={className}>
                <span className={clsx(isTitleHidden && 'sr-only', shortTitle && 'max-xl:sr-only')}>
                  {title}
                </span>
                {shortTitle && (
                  <span aria-hidden="true" className="xl:hidden">
                    {shortTitle}
                  </span>
                )}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
      {footer}
    </div>
  );
}
