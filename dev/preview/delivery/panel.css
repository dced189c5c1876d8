.device-panel {
  --secondary-text: light-dark(#5f6b7a, #a3abb6);
  --accent: light-dark(#1565c0, #7ab8f5);
  --border: 1px solid light-dark(#e3e6ea, #3a3c40);

  color-scheme: light dark;
  display: flex;
  flex-direction: column;
  max-width: calc(100% - 16px);
  max-height: calc(100% - 16px);
  padding: 0;
  border: 0;
  border-radius: 20px;
  background: light-dark(#ffffff, #242424);
  color: light-dark(#1c2430, #eceef1);
  font:
    15px/1.45 Inter-Regular,
    sans-serif;
  overflow-wrap: anywhere;

  &::backdrop {
    background: rgb(8 16 28 / 60%);
  }

  hgroup {
    padding: 16px 16px 12px;
  }
  h2 {
    margin: 0;
    font:
      18px/1.35 Inter-SemiBold,
      sans-serif;
  }
  p,
  dt {
    margin: 0;
    color: var(--secondary-text);
    font-size: 13px;
  }

  .content {
    flex: 1 1 auto;
    overflow: auto;
    border-block: var(--border);
  }

  form {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(128px, 1fr));
    gap: 8px;
    padding: 12px 16px 16px;
  }

  button {
    min-height: 44px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#e3f2fd, #172b40);
    color: var(--accent);
    font:
      13px Inter-SemiBold,
      sans-serif;
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }
  }

  form button:first-child {
    background: #1976d2;
    color: #ffffff;
  }
}

.mail-panel {
  width: 520px;

  dl {
    margin: 12px 16px;
  }
  dd {
    margin: 0 0 12px;
    white-space: pre-line;
  }

  .attachment {
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    margin-top: 6px;
    padding: 8px 12px;
    border: var(--border);
    background: none;
    text-align: left;

    span {
      flex: 1;
      color: CanvasText;
      font-family: Inter-Medium, sans-serif;
    }
    b {
      font-weight: normal;
    }
  }
}

.pages-panel {
  width: 880px;
  height: 100%;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    color-scheme: light;
    background: #dde1e7;
  }
}
