/* A phone draws no outline around a focused input, and its caret takes the accent colour. */
input,
textarea {
  outline: none;
  caret-color: var(--color-primary);
}
