import { add } from 'ionicons/icons';
import { Link } from 'react-router';

import Button from '../common/Button';

export default function NewTripButtons() {
  return (
    <>
      <Button as={Link} to="/trips/import">
        Import CSV
      </Button>
      <Button as={Link} to="/trips/new" variant="primary" icon={add}>
        New trip
      </Button>
    </>
  );
}
