html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #131313;
  color-scheme: dark;
}
#root {
  display: flex;
}
body:not([data-page='panel']) {
  overflow: hidden;
}
/* A phone draws neither scroll bars that take space nor a focus ring on a field. */
body:not([data-page='panel']) * {
  scrollbar-width: none;
}
body:not([data-page='panel']) :is(input, textarea):focus {
  outline: none;
}
/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.workspace {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 28px;
  align-items: flex-start;
  justify-content: center;
  padding: 24px;
  overflow: auto;
  background: #050505;
}
.phone {
  width: 390px;
  height: min(844px, calc(100vh - 64px));
  border: 8px solid #2e2e2e;
  border-radius: 40px;
}
.panel {
  width: 300px;
  max-height: calc(100vh - 48px);
  overflow: auto;
  color: #fff;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.panel h1 {
  margin: 0;
  font:
    26px Georgia,
    serif;
}
.panel h2 {
  margin: 20px 0 8px;
  color: #b3b3b3;
  font-size: 13px;
}
.panel p {
  margin: 4px 0;
  color: #9e9e9e;
  overflow-wrap: anywhere;
}
.panel :is(button, label) {
  display: inline-flex;
  gap: 4px;
  margin: 0 6px 6px 0;
  padding: 7px 12px;
  border: 0;
  border-radius: 99px;
  background: #2e2e2e;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button.primary {
  background: linear-gradient(90deg, #ff6b9d, #ff6b35);
  color: #1f0710;
  font-weight: 600;
}
