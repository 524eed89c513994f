/* A phone draws no focus ring; the fields draw their own border. */
input:focus,
textarea:focus {
  outline: none;
}
