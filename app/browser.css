:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

/* Focusing a field while its sheet slides in must not scroll the sheet's container. */
div[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}
