/*
 * A covered screen keeps its size, as it does on a phone. With `display: none`, a list would measure its rows at
 * zero height, render all of them and lose its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The page is blank until the stored theme is known. */
@media (prefers-color-scheme: dark) {
  html {
    background: #0b0f14;
  }
}
