import { compassOutline } from 'ionicons/icons';
import { Link } from 'react-router';

import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Page from '../components/layout/Page';

export default function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={compassOutline}
        title="There’s nothing at this address"
        message="Check the link, or start from the live board."
        action={
          <Button as={Link} to="/">
            Go to the live board
          </Button>
        }
      />
    </Page>
  );
}
