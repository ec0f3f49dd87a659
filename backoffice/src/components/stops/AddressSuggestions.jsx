import { getStopName } from '../../../../src/utils/tripSelectors';
import { useAddressSearch } from '../../hooks/useAddressSearch';

const MAX_SUGGESTION_COUNT = 3;

/** The geocoder's best matches for `text`. It renders nothing without a match. */
export default function AddressSuggestions({ text, location, onChoose }) {
  const { matches } = useAddressSearch(text);
  if (matches.length === 0) return null;

  return (
    <section aria-label="Suggested locations" className="space-y-2">
      <h3 className="section-label">Is it here?</h3>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((match, index) => (
        <button
          key={index}
          type="button"
          aria-pressed={match.lat === location?.lat && match.lng === location?.lng}
          className="block w-full rounded-input border bg-surfaceControl px-3.5 py-2 text-left hover:brightness-110 aria-pressed:border-accent aria-pressed:bg-accentTint"
          onClick={() => onChoose(match)}
        >
          <span className="block">{getStopName(match)}</span>
          {match.label && (
            <span className="block text-caption text-textSecondary">{match.address}</span>
          )}
        </button>
      ))}
      <p className="text-caption text-textSecondary">Addresses © OpenStreetMap contributors</p>
    </section>
  );
}
