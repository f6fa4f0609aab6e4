:root {
  color-scheme: light dark;
  --primary: light-dark(#14665d, #6fd0be);
  --surface: light-dark(#ffffff, #18231f);
  --field: light-dark(#f4f3ef, #24312c);
  --muted: light-dark(#525c57, #a0ada7);
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: light-dark(#deded6, #070b0a);
  color: light-dark(#182320, #eef2ef);
  font:
    14px/20px Figtree-Regular,
    Anuphan-Regular,
    sans-serif;
}
#phone {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 10px solid light-dark(#182320, #2a3833);
  border-radius: 56px;
  box-shadow: 0 24px 60px #0003;
}
#controls {
  width: 300px;
  max-height: calc(100dvh - 32px);
  overflow-y: auto;
}
h1 {
  margin: 0;
  font:
    20px/28px Sora-Bold,
    sans-serif;
}
h2 {
  margin: 16px 4px 6px;
  color: var(--muted);
  font:
    13px/18px Figtree-SemiBold,
    sans-serif;
}
p {
  margin: 4px 0 0;
  color: var(--muted);
}
.group {
  padding: 4px 14px;
  border-radius: 16px;
  background: var(--surface);
}
.actions {
  display: flex;
  gap: 8px;
  margin: 16px 0 8px;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 42px;
}
label + label {
  border-top: 1px solid var(--field);
}
input {
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
select {
  width: 128px;
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--field);
  color: inherit;
  font: inherit;
}
button {
  flex: auto;
  height: 44px;
  border: 0;
  border-radius: 22px;
  background: var(--surface);
  color: var(--primary);
  font:
    14px Figtree-SemiBold,
    sans-serif;
  cursor: pointer;
}
button:hover {
  background: var(--field);
}

@media (max-width: 779px) {
  #phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  #controls {
    display: none;
  }
}
