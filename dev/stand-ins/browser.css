/* A phone draws no focus ring; the fields draw their own border. */
input:focus,
textarea:focus {
  outline: none;
}

/* A phone keeps the layout and scroll position of a covered screen; `display: none` would not. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
