import { useId } from 'react';

/** A label, hint and error around a control. `children` receives the control's attributes. */
export default function Field({ label, isOptional, hint, error, className, children }) {
  const id = useId();
  const description = error ?? hint;
  return (
    <div className={className}>
      <label htmlFor={id} className="section-label mb-2 block">
        {label}
        {isOptional && <span className="font-normal normal-case tracking-normal"> (optional)</span>}
      </label>
      {children({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': description ? `${id}-description` : undefined,
      })}
      {description && (
        <p
          id={`${id}-description`}
          role={error ? 'alert' : undefined}
          className={`mt-1.5 text-caption ${error ? 'text-danger' : 'text-textSecondary'}`}
        >
          {description}
        </p>
      )}
    </div>
  );
}
