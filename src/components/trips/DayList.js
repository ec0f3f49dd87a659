import { SectionList } from 'react-native';

import { sizes } from '../../styles/tokens';
import SectionHeading from '../SectionHeading';
import ListRefreshControl from './ListRefreshControl';

const CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: sizes.screenMargin,
  paddingBottom: sizes.screenMargin,
};

const renderDayHeading = ({ section }) => <SectionHeading title={section.title} />;

/** A virtualized list of trips under day headings, with pull to refresh. */
export default function DayList({ isRefreshing, onRefresh, ...listProps }) {
  return (
    <SectionList
      contentContainerStyle={CONTENT_STYLE}
      keyExtractor={(trip) => trip.id}
      renderSectionHeader={renderDayHeading}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      refreshControl={<ListRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      {...listProps}
    />
  );
}
