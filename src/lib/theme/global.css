@tailwind base;
@tailwind utilities;

/* A browser scrolls even a hidden overflow to show a focused field, which would displace a rising sheet. */
[role='dialog'],
[role='dialog'] > div {
  overflow: clip !important;
}
