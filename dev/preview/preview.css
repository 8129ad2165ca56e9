@font-face {
  font-family: MaterialDesignIcons;
  src: url('/icons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  font-family: Roboto, system-ui, sans-serif;
}

/* The phone */

.phone {
  --inset-top: 47px;
  --inset-bottom: 34px;
  overflow: hidden;
}

@media (max-height: 700px) {
  .phone {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

.phone #root {
  display: flex;
}

.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
}

/* react-native-web ignores `thumbColor` on a switch that is on, and paints it teal. */
.phone div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.phone > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* With `display: none`, FlashList measures its rows as 0 and mounts them all. */
.phone #root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The status bar's clock and the home indicator. */
.phone::before,
.phone::after {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  mix-blend-mode: difference;
}

.phone::before {
  content: '9:41';
  top: 0;
  left: 32px;
  color: #fff;
  font-size: 15px;
  font-weight: 500;
  line-height: var(--inset-top);
}

.phone::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: #fff;
}

/* The frame and the panel */

.workbench {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-height: 100%;
  padding: 16px;
  background: #e4e7ec;
  color: #1d2433;
  font-size: 14px;
}

.workbench iframe {
  width: 390px;
  height: clamp(568px, 100vh - 56px, 844px);
  border: 12px solid #0d0d1a;
  border-radius: 48px;
  background: #fff;
}

.panel {
  display: grid;
  gap: 10px;
  width: 340px;
}

.panel h1 {
  margin: 0;
  font-size: 20px;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
}

.panel :is(h2, p) {
  margin: 0;
  font-size: inherit;
}

.panel .row {
  display: flex;
  gap: 8px;
  align-items: center;
}

.panel :is(button, select, input:not([type='checkbox'])) {
  flex: 1;
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  padding: 8px;
  border: 1px solid #8a8a8a;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

.panel button {
  background: #eceff1;
  cursor: pointer;
}

.panel [role='alert'] {
  color: #c62828;
}

/* React Navigation asks for `system-ui`, which a desktop maps to its own font. */
.phone [style*='system-ui'] {
  font-family: Roboto, system-ui, sans-serif !important;
}
