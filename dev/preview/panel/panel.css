@font-face {
  font-family: 'CMUSerif-Roman';
  src: url('../../../assets/fonts/CMUSerif-Roman.ttf');
}
:root {
  color-scheme: light dark;
  accent-color: CanvasText;
  font: 12px/18px monospace;
}
body {
  margin: 0;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  padding: 24px;
}
h1 {
  margin: 0 0 8px;
  font: 26px/32px 'CMUSerif-Roman';
  column-span: all;
}
iframe {
  display: block;
  border: 0;
}
.phone {
  padding: 24px 0;
  border: 2px solid CanvasText;
  border-radius: 32px;
  background: light-dark(#fff, #000);
}
.panel {
  width: 600px;
  max-width: 100%;
  columns: 260px;
  column-gap: 32px;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 8px 0 16px;
  border: 0;
  border-top: 1px solid GrayText;
  break-inside: avoid;
}
legend {
  padding: 0 8px 0 0;
  letter-spacing: 1.4px;
  text-transform: uppercase;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 28px;
}
p {
  margin: 4px 0;
  color: GrayText;
}
button,
select {
  margin: 2px 4px 2px 0;
  padding: 4px 8px;
  border: 1px solid GrayText;
  border-radius: 0;
  background: Canvas;
  color: inherit;
  font: inherit;
}
