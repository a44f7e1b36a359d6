/* What `Text` and `Pressable` start from. `:where` lets any style of the app's win. */

:where(.plain-text) {
  box-sizing: border-box;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.plain-pressable) {
  position: relative;
  /* Without it, dimming would lay the page out again. */
  z-index: 0;
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-items: stretch;
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  border-radius: 0;
  background: none;
  touch-action: manipulation;
}

.plain-pressable:enabled {
  cursor: pointer;
}

.plain-pressable:enabled:active {
  opacity: 0.6;
}
