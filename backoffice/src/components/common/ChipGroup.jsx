import { Radio, RadioGroup } from '@headlessui/react';

/** A single choice among `options`, which are `{ value, label }`. */
export default function ChipGroup({ label, options, value, onChange }) {
  return (
    <RadioGroup
      aria-label={label}
      value={value}
      onChange={onChange}
      className="flex flex-wrap gap-2"
    >
      {options.map((option) => (
        <Radio
          key={option.value}
          value={option.value}
          className="flex h-9 cursor-pointer items-center rounded-full bg-surfaceControl from-accent to-accentLight px-4 text-[14px] font-medium hover:brightness-110 data-[checked]:bg-accent data-[checked]:bg-gradient-to-r data-[checked]:text-onAccent"
        >
          {option.label}
        </Radio>
      ))}
    </RadioGroup>
  );
}
