.leaflet-container {
  @apply bg-mapGround font-sans -outline-offset-2;
}

.leaflet-container .leaflet-control-attribution {
  @apply rounded-tl-lg bg-surface py-0.5 pl-2 pr-4 text-[12px] text-textSecondary;
}

.leaflet-container .leaflet-control-attribution a {
  @apply text-textSecondary underline;
}

.leaflet-container .leaflet-tooltip {
  @apply max-w-80 truncate rounded-full border-0 bg-surfaceControl px-3 py-1 text-caption font-medium text-text before:hidden;
}

.is-picking .leaflet-container {
  @apply cursor-crosshair;
}

/* Chromium focuses a clicked SVG shape that has a tooltip. */
path.leaflet-interactive:focus:not(:focus-visible) {
  outline: none;
}

.dropoff-marker {
  @apply rounded-md border-2 border-background bg-accentLight;
}

.vehicle-disc {
  @apply grid size-full place-items-center rounded-full border-[3px] border-background bg-accentLight;
  @apply shadow-[0_0_0_10px] shadow-accent/15;
}

.vehicle-arrow {
  @apply h-3.5 w-3 bg-onAccent;
  clip-path: polygon(50% 0, 100% 100%, 50% 75%, 0 100%);
}

.vehicle:not(.has-heading) .vehicle-arrow {
  clip-path: circle(4px);
}

.vehicle-label {
  @apply pointer-events-none absolute left-11 top-1 whitespace-nowrap rounded-full bg-surfaceControl px-3 py-1 text-caption font-medium text-text;
}

.vehicle.is-selected .vehicle-disc {
  @apply shadow-accent/35;
}

.vehicle.is-stale .vehicle-disc {
  @apply bg-danger shadow-danger/20;
}

.vehicle.is-stale .vehicle-label {
  @apply bg-dangerTint text-danger;
}
