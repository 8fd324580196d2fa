@tailwind base;
@tailwind utilities;

/* A browser scrolls even a hidden overflow to show a focused field, which would displace a rising sheet. */
[role='dialog'],
[role='dialog'] > div {
  overflow: clip !important;
}

/* A browser clips a field's text to its line, which would cut the dots off a final ي. */
input {
  line-height: 1.75 !important;
}
input::placeholder {
  overflow: visible;
}
