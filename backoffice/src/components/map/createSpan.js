/** Leaflet renders strings as HTML, so users' text must reach it as an element. */
export function createSpan(className, ...children) {
  const span = document.createElement('span');
  span.className = className;
  span.append(...children);
  return span;
}
