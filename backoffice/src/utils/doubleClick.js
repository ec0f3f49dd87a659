/**
 * Whether `event` is the second click of a double click. By then the first may have put another
 * item's button under the pointer, such as Approve of the next driver.
 */
export const isRepeatedClick = (event) => event.detail > 1;
