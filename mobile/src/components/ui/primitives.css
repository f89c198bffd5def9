/* React Native's defaults. :where() gives them no weight, so that any style overrides them. */
:where(.box) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
}

:where(.words) {
  box-sizing: border-box;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .few-lines) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

:where(.touchable) {
  touch-action: manipulation;
}

:where(.touchable:enabled) {
  cursor: pointer;
}

/* As opacity.pressed in constants/metrics.ts. */
.touchable:enabled:active {
  opacity: 0.65;
}
