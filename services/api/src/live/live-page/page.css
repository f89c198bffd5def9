@font-face {
  font-family: 'Barlow Condensed';
  font-style: italic;
  font-weight: 700;
  font-display: swap;
  src: url(display.woff2);
}
@font-face {
  font-family: 'Work Sans';
  font-display: swap;
  src: url(text.woff2);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f4f6f9;
  color: #000;
  font:
    1rem/1.4 'Work Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.display,
li b {
  font-family: 'Barlow Condensed', 'Arial Narrow', sans-serif;
  font-style: italic;
  font-weight: 700;
  text-transform: uppercase;
}
header {
  padding: 8px;
  border-bottom: 1px solid #e3e8ef;
  background: #fff;
  color: #1d6423;
  font-size: 1.6rem;
  text-align: center;
}
main {
  display: grid;
  gap: 12px;
  max-width: 560px;
  margin: auto;
  padding: 16px;
}
section {
  padding: 16px;
  border: 1px solid #e3e8ef;
  border-radius: 12px;
  background: #fff;
  color: #4a4f57;
  text-align: center;
}
section > * + * {
  margin-top: 8px;
}
h1 {
  color: #000;
  font-size: 1.3rem;
}
h2 {
  font-size: 1rem;
  text-align: left;
}
[data-status='live'] #status,
[data-status='halftime'] #status {
  color: #991b1b;
}
.board {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
  padding: 0 8px;
}
.board p {
  display: flex;
  flex-direction: column-reverse;
  justify-content: flex-end;
  gap: 4px;
}
.board b {
  border-radius: 12px;
  background: #e9edf2;
  font-size: 4.25rem;
  transform: skewX(-8deg);
}
.board .leads {
  background: #2f323a;
  color: #fff;
}
#clock {
  color: #000;
  font-size: 2.75rem;
  font-variant-numeric: tabular-nums;
}
#dropped {
  padding: 4px;
  border-radius: 12px;
  background: #fef3c7;
  color: #7c3a08;
}
ol {
  padding: 0;
}
li {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 0;
  border-top: 1px solid #e3e8ef;
  color: #000;
  text-align: left;
}
li b {
  flex: none;
  min-width: 2.6em;
  font-size: 1.125rem;
  color: #4a4f57;
}
li span {
  flex: 1;
}
li .us,
li .them {
  padding-left: 12px;
  border-left: 4px solid #1d6423;
}
li .them {
  border-color: #c3cad4;
}
li .running {
  color: #000;
  text-align: right;
}
