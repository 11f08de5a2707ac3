:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

/* Focusing a field while its sheet slides in must not scroll the sheet's container. */
div[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

/* A sheet or a dialog takes the focus as it opens, but is not a control. */
:is([role='dialog'], [role='alertdialog']):focus-visible {
  outline: none;
}

@media (hover: hover) {
  :is(button, [role='checkbox'], [role='radio'], [role='tab']):not([aria-disabled='true']):hover {
    opacity: 0.86;
  }
}

/* A scroll view fills its screen, so a ring outside it would be clipped. */
div[tabindex='0']:not([role]):focus-visible {
  outline-offset: -2px;
}
