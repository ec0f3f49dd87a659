import {
  Combobox,
  ComboboxButton,
  ComboboxInput,
  ComboboxOption,
  ComboboxOptions,
} from '@headlessui/react';
import { chevronDown } from 'ionicons/icons';

import Icon from './Icon';

const MAX_OPTION_COUNT = 50;

/**
 * A text input with suggestions. `options` are `{ key, value, icon, title, detail }`, and `notes`
 * are lines of text below them. Clearing the input selects null.
 */
export default function SearchSelect({
  value,
  onChange,
  getDisplayText,
  onSearch,
  options,
  notes,
  ...inputProps
}) {
  const allNotes =
    options.length > MAX_OPTION_COUNT ? ['Keep typing to narrow the list.', ...notes] : notes;
  return (
    <Combobox value={value} onChange={onChange} onClose={() => onSearch('')}>
      <div className="relative min-w-0 flex-1">
        <ComboboxInput
          autoComplete="off"
          displayValue={getDisplayText}
          onChange={(event) => onSearch(event.target.value.trim())}
          className="control truncate pr-10"
          {...inputProps}
        />
        <ComboboxButton
          aria-label="Show suggestions"
          className="absolute inset-y-0 right-0 flex items-center px-3 text-textSecondary"
        >
          <Icon icon={chevronDown} className="size-4" />
        </ComboboxButton>
        <ComboboxOptions
          modal={false}
          className="absolute inset-x-0 top-full z-30 mt-1.5 max-h-64 min-w-64 overflow-y-auto rounded-input border bg-surfaceControl p-1.5 shadow-2xl shadow-black"
        >
          {options.slice(0, MAX_OPTION_COUNT).map((option) => (
            <ComboboxOption
              key={option.key}
              value={option.value}
              className="flex cursor-pointer items-center gap-3 rounded-xl px-3 py-2 data-[focus]:bg-accentTint data-[focus]:ring-1 data-[focus]:ring-accent"
            >
              <Icon icon={option.icon} className="size-[18px] text-accent" />
              <span className="min-w-0">
                <span className="block">{option.title}</span>
                <span className="block text-caption text-textSecondary">{option.detail}</span>
              </span>
            </ComboboxOption>
          ))}
          {allNotes.map((note) => (
            <ComboboxOption
              key={note}
              value={note}
              disabled
              className="px-3 py-2 text-caption text-textSecondary"
            >
              {note}
            </ComboboxOption>
          ))}
        </ComboboxOptions>
      </div>
    </Combobox>
  );
}
