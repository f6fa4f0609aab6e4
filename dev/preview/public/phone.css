/* The insets of a phone with a notch, and of a small one with a home button. */
:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  #home-indicator {
    display: none;
  }
}
:root.frameless {
  --inset-top: 0px;
  --inset-bottom: 0px;
  #status-bar,
  #home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
}

/* Phones draw neither scroll bars that take up width nor a focus ring around text or a sheet. */
* {
  scrollbar-width: none;
}
input,
textarea,
[aria-modal] :focus {
  outline: none;
}

/* Chromium clips an input's text to its line box, which cuts stacked Thai marks. */
input {
  line-height: 1.6 !important;
}

/* The native projects tint the caret and the selection with the theme's `primary`. */
:root {
  --primary: #14665d;
  caret-color: var(--primary);
  @media (prefers-color-scheme: dark) {
    --primary: #6fd0be;
  }
}
::selection {
  background: color-mix(in srgb, var(--primary) 30%, transparent);
}

/* A covered screen keeps its layout on a phone. Without one, FlashList measures every row as 0 and goes blank. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#splash,
#system,
#status-bar {
  font:
    15px/22px Figtree-Regular,
    Anuphan-Regular,
    sans-serif;
}
#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 32px;
  background: #14665d;
  color: #ffffff;
  text-align: center;
}

#status-bar,
#home-indicator {
  position: fixed;
  z-index: 10001;
  color: #ffffff;
  mix-blend-mode: difference;
  pointer-events: none;
}
#status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.65);
  font-family: Figtree-SemiBold, sans-serif;
}
/* A light sheet's scrim is mid-grey, and so is its inverse. The title's colour identifies the theme. */
body:has([aria-modal] [role='heading'][style*='color: rgb(24, 35, 32)'])
  #status-bar {
  color: #000000;
  mix-blend-mode: normal;
}
#status-bar::before {
  content: '9:41';
}
#home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.banner,
.share-sheet {
  position: fixed;
  z-index: 10000;
  padding: 14px 18px;
  border: 0;
  border-radius: 22px;
  background: #2c2c2e;
  box-shadow: 0 8px 32px #0005;
  color: #ffffff;
  font: inherit;
  text-align: left;
}
.banner {
  top: calc(var(--inset-top) + 4px);
  left: 8px;
  width: calc(100% - 16px);
  cursor: pointer;
}
.notification-list summary {
  position: fixed;
  top: calc(var(--inset-top) / 2 - 5px);
  left: calc(var(--inset-top) * 0.65 + 38px);
  z-index: 10001;
  display: block;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: #e9ae4b;
  cursor: pointer;
}
.share-sheet {
  inset: auto 8px calc(var(--inset-bottom) + 8px);
}
#system strong {
  display: block;
  font:
    15px/22px Figtree-SemiBold,
    Anuphan-SemiBold,
    sans-serif;
}
.share-sheet pre {
  max-height: 45vh;
  overflow: auto;
  padding: 12px;
  border-radius: 12px;
  background: #1c1c1e;
  font: inherit;
  white-space: pre-wrap;
}
.share-sheet footer {
  display: flex;
  justify-content: flex-end;
  gap: 16px;
}
.share-sheet footer > * {
  padding: 8px;
  border: 0;
  background: none;
  color: #6cb4ff;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
