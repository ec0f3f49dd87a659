import AppText from '../AppText';

export default function TripReference({ reference }) {
  if (!reference) return null;
  return (
    <AppText variant="caption" color="textSecondary" selectable>
      Booking {reference}
    </AppText>
  );
}
