/* Makes the browser behave like a phone in the window that runs the app. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

body:not(.preview-page) :is(input, textarea) {
  min-width: 0;
  outline: none;
  resize: none;
}

/* An iframe has no safe area, and env() cannot be set. These are the insets of a 390 x 844 iPhone. */
.preview-framed > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}
