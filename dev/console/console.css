:root {
  color-scheme: light dark;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
body {
  margin: 0;
}
body:has(main) {
  background: light-dark(#f2f7fd, #0b1019);
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
  gap: 20px;
  max-width: 1160px;
  margin: auto;
  padding: 32px 20px;
}
header {
  grid-column: 1 / -1;
}
section {
  padding: 20px;
  border-radius: 18px;
  background: light-dark(#fff, #161e2c);
}
h1,
h2,
p,
pre {
  margin: 0 0 6px;
}
h2 {
  font-size: 17px;
}
p,
dt {
  color: light-dark(#59616d, #a3b0c2);
}
dd,
code {
  font-family: ui-monospace, monospace;
  user-select: all;
}
dd {
  margin: 0 0 12px;
  font-size: 13px;
  overflow-wrap: anywhere;
}
code {
  font-size: 28px;
  letter-spacing: 0.12em;
}
pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
article {
  margin-bottom: 16px;
}
iframe {
  width: 100%;
  height: 380px;
  border: 0;
}
svg {
  width: 180px;
  margin-top: 8px;
  border-radius: 10px;
  background: #fff;
}
