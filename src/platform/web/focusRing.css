/* No specificity, so that a component's own classes can move or replace the ring. */
:where(:focus-visible) {
  outline: 2px solid var(--color-action, Highlight);
  outline-offset: 2px;
}
