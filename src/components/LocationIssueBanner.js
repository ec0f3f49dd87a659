import useLocationRemedies from '../hooks/useLocationRemedies';
import useServiceStore from '../hooks/useServiceStore';
import { LOCATION_ISSUE_TEXTS } from '../utils/locationTexts';
import Banner from './Banner';

/** Names the condition that blocks tracking, with its remedy. Renders nothing when there is none. */
export default function LocationIssueBanner({ className }) {
  const issue = useServiceStore('readiness', (state) => state.locationIssue);
  const remedies = useLocationRemedies();
  if (!issue) return null;

  return (
    <Banner
      tone={issue === 'undetermined' ? 'accent' : 'danger'}
      icon="location-outline"
      className={className}
      {...LOCATION_ISSUE_TEXTS[issue]}
      {...remedies[issue]}
    />
  );
}
