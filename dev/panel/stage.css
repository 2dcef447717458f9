.stage {
  display: flex;
  flex: 1;
  min-width: 0;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: var(--mutedTint);
  color: var(--text);
  color-scheme: light dark;
  font:
    14px/1.4 Inter_400Regular,
    sans-serif;
}
.phone {
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100% - 32px);
  border-radius: 24px;
  outline: 1px solid var(--outline);
  overflow: hidden;
  background: var(--page);
}
.waiting {
  margin: auto;
  padding: 32px;
  text-align: center;
}
.panel {
  box-sizing: border-box;
  width: 360px;
  max-height: 100%;
  padding: 16px 0;
  overflow-y: auto;
}
.panel fieldset {
  min-width: 0;
  margin: 12px 0 0;
  border: 1px solid var(--outline);
  border-radius: 12px;
}
.panel label {
  display: flex;
  min-height: 30px;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.panel select {
  max-width: 55%;
  font: inherit;
}
:is(.panel, dialog) :is(h2, legend, button) {
  margin: 0;
  font-family: Inter_600SemiBold, sans-serif;
  font-weight: normal;
}
:is(.panel, dialog) h2 {
  font-size: 17px;
}
:is(.panel, dialog) button {
  min-height: 36px;
  padding: 0 16px;
  border: 1px solid var(--hairline);
  border-radius: 10px;
  background: var(--card);
  color: var(--brand);
  font-size: 14px;
  cursor: pointer;
}
.panel button:disabled {
  color: var(--muted);
  cursor: default;
}
.remark {
  color: var(--muted);
  font-size: 13px;
}
.unfold {
  display: none;
}
dialog {
  box-sizing: border-box;
  width: 350px;
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  overflow-wrap: anywhere;
}
dialog::backdrop {
  background: #0008;
}
dialog a {
  color: var(--brand);
}
dialog pre {
  font: inherit;
  white-space: pre-wrap;
}
dialog footer {
  display: flex;
  gap: 8px;
  justify-content: flex-end;
  margin-top: 16px;
}
dialog footer button {
  height: 44px;
}

@media (max-width: 859px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    outline: none;
  }
  .panel {
    position: fixed;
    inset: 0;
    display: none;
    width: auto;
    padding: 16px 24px;
    background: var(--page);
  }
  [data-unfolded='true'] .panel {
    display: block;
  }
  .unfold {
    position: fixed;
    top: 42%;
    right: 0;
    display: block;
    width: 15px;
    padding: 8px 0;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: var(--muted);
    color: var(--card);
    font-size: 10px;
    writing-mode: vertical-rl;
  }
}
