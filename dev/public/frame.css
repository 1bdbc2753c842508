/* The page around the app: the phone frame and the control panel. */

.preview-page {
  overflow: auto;
  color-scheme: light dark;
  background: light-dark(#e8e8ea, #1f1f23);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.preview-page > #root {
  display: none;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px 0;

  iframe {
    width: min(390px, 100vw - 16px);
    height: clamp(568px, 100vh - 48px, 844px);
    border: 8px solid #000;
    border-radius: 48px;
    box-shadow: 0 16px 48px #0003;
  }

  aside,
  form {
    display: grid;
    gap: 6px;
    width: 260px;
  }

  h1,
  h2,
  p {
    margin: 0;
  }

  h1 {
    font-size: 20px;
  }

  h2 {
    margin-top: 12px;
    font-size: 15px;
  }

  [role='status'] {
    min-height: 1lh;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 24px;
  }

  button,
  input:not([type='checkbox']) {
    padding: 6px 10px;
    border: 1px solid light-dark(#c9c9cf, #45454d);
    border-radius: 8px;
    background: light-dark(#fff, #2a2a2f);
    font: inherit;
  }

  button:enabled {
    cursor: pointer;
  }
}
