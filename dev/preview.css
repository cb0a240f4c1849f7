html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

#tools {
  font: 13px/1.4 BlinkMacSystemFont, sans-serif;
  color: #1a1f27;
}

.panel {
  display: none;
}

.banner {
  position: fixed;
  z-index: 10000;
  inset: 10px 10px auto;
  display: grid;
  gap: 2px;
  padding: 14px 16px;
  border: 0;
  border-radius: 20px;
  font: inherit;
  text-align: start;
  white-space: pre-line;
  color: #fff;
  background: #282c31;
  box-shadow: 0 8px 24px #0005;
  cursor: pointer;
  max-height: 40%;
  overflow: hidden;
}

/* A wide window: the body becomes the phone, and its transform keeps sheets inside it. */
@media (min-width: 900px) and (orientation: landscape) {
  html {
    display: grid;
    place-items: center;
    background: #dde4ef;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin-right: 400px;
    border-radius: 24px;
    box-shadow: 0 0 0 8px #14181e, 0 24px 60px #0004;
    transform: translateZ(0);
  }

  #app,
  [aria-modal] {
    border-radius: 24px;
    overflow: hidden;
  }

  .panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 40px);
    display: block;
    box-sizing: border-box;
    width: 360px;
    padding: 4px 20px 20px;
    border-radius: 20px;
    background: #fff;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

.panel h2,
.panel summary {
  margin: 16px 0 6px;
  font-size: 13px;
  font-weight: 700;
  color: #117262;
}

.panel summary,
.panel button {
  cursor: pointer;
}

.panel p {
  margin: 0 0 6px;
  font-variant-numeric: tabular-nums;
}

.panel label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 32px;
}

.panel button,
.panel select,
.panel input[type='text'] {
  margin: 2px 4px 2px 0;
  padding: 5px 10px;
  border: 0;
  border-radius: 10px;
  font: inherit;
  color: inherit;
  background: #ebeff6;
}

.panel ol {
  margin: 0;
  padding: 0;
  list-style: none;
}

.panel li {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 4px 0;
  border-top: 1px solid #e1e5ec;
}

.panel small {
  color: #5e5e64;
  text-align: end;
}
