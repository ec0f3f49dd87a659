import Field from './Field';

export default function TextField({
  as: Control = 'input',
  label,
  isOptional,
  hint,
  error,
  className,
  ...props
}) {
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} className={className}>
      {(attributes) => (
        <Control className="control block" autoComplete="off" {...attributes} {...props} />
      )}
    </Field>
  );
}
