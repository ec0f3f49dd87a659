import AppText from './AppText';

export default function SectionHeading({ title, className = 'mb-3 mt-5' }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="overline"
      color="textSecondary"
      className={className}
    >
      {title}
    </AppText>
  );
}
