/* What the preview draws around the app: the phone's frame, home screen and notifications. */
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
  resize: none;
}

.backdrop,
.notifications button {
  color: #e9edf3;
  font:
    14px/20px system-ui,
    sans-serif;
}

.backdrop {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  background: #3a4250;
}

.backdrop iframe {
  width: min(390px, 100vw);
  height: min(844px, 100vh - 80px);
  border: 8px solid #101318;
  border-radius: 32px;
  background: #171a20;
}

.backdrop a {
  margin: 0 8px;
  color: inherit;
}

.launcher {
  padding: 12px 20px;
  border: 0;
  border-radius: 999px;
  background: #171a20;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

.notifications {
  position: fixed;
  /* react-native-web draws a Modal at 9999. */
  z-index: 10000;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  display: grid;
  gap: 8px;
}

.notifications div {
  display: flex;
  min-width: 0;
  border-radius: 18px;
  background: #2a303a;
  box-shadow: 0 6px 24px rgb(0 0 0 / 35%);
}

.notifications button {
  padding: 12px 16px;
  border: 0;
  background: none;
  text-align: left;
  cursor: pointer;
}

.notifications button:first-child {
  flex: 1;
  overflow-wrap: anywhere;
}

.notifications strong {
  display: block;
}

/* A covered screen keeps its size on a phone. Without one, a virtual list mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
