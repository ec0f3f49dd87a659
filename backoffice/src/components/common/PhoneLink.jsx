import { formatPhoneNumber } from '../../../../src/utils/phoneNumber';

export default function PhoneLink({ phone }) {
  if (!phone) return null;
  return (
    <a href={`tel:${phone}`} className="text-link inline-block whitespace-nowrap py-0.5">
      {formatPhoneNumber(phone)}
    </a>
  );
}
