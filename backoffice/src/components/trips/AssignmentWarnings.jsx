import { warningOutline } from 'ionicons/icons';

import Banner from '../common/Banner';

export default function AssignmentWarnings({ warnings }) {
  if (warnings.length === 0) return null;
  return (
    <Banner role="alert" tone="accent" icon={warningOutline} title="Check this assignment">
      <ul className="space-y-1">
        {warnings.map((warning, index) => (
          <li key={index}>{warning}</li>
        ))}
      </ul>
    </Banner>
  );
}
