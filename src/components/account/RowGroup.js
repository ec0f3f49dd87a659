import { Children } from 'react';

import Card from '../Card';
import Divider from '../Divider';
import SectionHeading from '../SectionHeading';

/** A titled card with a divider between its rows. */
export default function RowGroup({ title, children }) {
  return (
    <>
      <SectionHeading title={title} />
      <Card className="">
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider className="mx-4" />}
            {row}
          </>
        ))}
      </Card>
    </>
  );
}
