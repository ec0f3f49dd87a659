import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import SearchInput from './SearchInput';

const DEBOUNCE_MS = 250;

/** Reports its trimmed text after a pause in typing, and follows outside changes of `value`. */
export default function DebouncedSearchInput({ value, onChange, ...props }) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const reportText = useDebouncedCallback(onChange, DEBOUNCE_MS);
  useEffect(() => reportText.cancel, [reportText]);

  if (value !== previousValue) {
    setPreviousValue(value);
    if (!reportText.isPending() && value !== text.trim()) setText(value);
  }

  function handleChange(newText) {
    setText(newText);
    reportText(newText.trim());
  }

  return <SearchInput value={text} onChange={handleChange} {...props} />;
}
