@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    scrollbar-color: theme('colors.plannedRoute') transparent;
  }

  * {
    @apply border-border;
    scrollbar-width: thin;
  }

  body {
    @apply bg-background text-body tabular-nums text-text antialiased;
    overflow-wrap: break-word;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accentLight;
  }

  input {
    @apply accent-accent;
  }
}

@layer components {
  .card {
    @apply rounded-card border bg-gradient-to-b from-surfaceRaised to-surface;
  }

  .control {
    @apply min-h-11 w-full rounded-input border border-white/15 bg-surfaceRaised px-3.5 py-2.5 text-body text-text;
    @apply placeholder:text-textSecondary focus:border-accent focus:outline focus:outline-1 focus:outline-offset-0 focus:outline-accent;
    @apply aria-[invalid=true]:border-danger;
  }

  .section-label {
    @apply text-overline uppercase text-textSecondary;
  }

  .text-link {
    @apply rounded font-medium text-accent underline-offset-4 hover:underline;
  }

  /* Makes its whole table row clickable. Other controls of the row must be positioned. */
  .row-action {
    @apply rounded after:absolute after:inset-0;
  }

  .selected-row {
    @apply bg-white/5 shadow-[inset_3px_0_0] shadow-accent;
  }

  .data-table {
    @apply w-full table-fixed border-separate border-spacing-0 text-left text-[14px];
  }

  .data-table th {
    @apply section-label sticky top-0 z-10 h-11 border-b bg-surfaceRaised;
  }

  .data-table td {
    @apply h-[51px] text-pretty border-b py-1.5;
  }

  .data-table :is(th, td) {
    @apply px-2 first:pl-5 last:pr-5;
  }

  .data-table tbody tr:last-child td {
    @apply border-b-0;
  }
}

/* The SVG markup of Ionicons expects these classes from its host. */
.ionicon {
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 32px;
}
