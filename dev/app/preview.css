/*
 * On a phone, a covered screen keeps its layout, and so its lists keep their scroll position.
 * The web navigator would take it out of the layout instead.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
