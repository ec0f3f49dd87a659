/** Marks each of `fieldNames` that the ApiError `error` reports as invalid. */
export function setServerFieldErrors(error, fieldNames, setError) {
  for (const name of fieldNames.filter((fieldName) => error.fields?.[fieldName])) {
    setError(name, { message: 'This wasn’t accepted. Check it and try again.' });
  }
}
