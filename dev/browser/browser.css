/* A phone draws no outline around a focused input, and its caret takes the accent colour. */
input,
textarea {
  outline: none;
  caret-color: var(--color-primary);
}

::selection {
  background: var(--color-primary-border);
}

/* On a phone, a multiline input grows with its text, and text shrinks below the width of its longest word. */
textarea {
  field-sizing: content;
}
:where([dir='auto']) {
  min-width: 0;
}
