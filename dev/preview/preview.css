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

/* A phone draws the system's switch. The browser's smaller one gets the dimensions of iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

/* The track. */
div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

/* The thumb. */
div:has(> input[role='switch']) > :nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 20px;
}
