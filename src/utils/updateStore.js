import { shallow } from 'zustand/vanilla/shallow';

/** Merges `changes` into `store`, and notifies its subscribers only if a value differs. */
export function updateStore(store, changes) {
  const state = store.getState();
  if (!shallow(state, { ...state, ...changes })) store.setState(changes);
}

/** Returns `previous` if `next` is shallowly equal to it, so that React can skip a render. */
export function reuseIfEqual(previous, next) {
  return shallow(previous, next) ? previous : next;
}
