/*
 * A covered screen keeps its layout on a phone. The browser navigator gives it `display: none`,
 * where FlashList measures rows of zero height and can stay blank afterwards.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline input starts at one line and grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
