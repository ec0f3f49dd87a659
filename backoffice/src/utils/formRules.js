import { countCharacters } from '../../../src/utils/formRules';

/** react-hook-form rules for a trimmed text with `limits` from apiConstraints.json. */
export function getTextRules(limits, requiredMessage) {
  return {
    setValueAs: (value) => value.trim(),
    validate: (value) => getTextError(value, limits, requiredMessage) ?? true,
  };
}

export function getTextError(value, { minLength = 0, maxLength }, requiredMessage) {
  const length = countCharacters(value);
  if (length < minLength) return requiredMessage;
  if (length > maxLength) return `Use at most ${maxLength} characters. This has ${length}.`;
  return undefined;
}

export function getIntegerRules({ minimum, maximum }) {
  return {
    valueAsNumber: true,
    validate: (value) =>
      (Number.isInteger(value) && value >= minimum && value <= maximum) ||
      `Enter a number from ${minimum} to ${maximum}.`,
  };
}
