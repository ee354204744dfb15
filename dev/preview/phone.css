:root {
  --status-bar-height: 20px;
  --home-bar-height: 0px;
  color-scheme: dark;
  background: #0b0820;
}

/* A tall phone has a camera cut-out and a home indicator. */
@media (min-height: 780px) {
  :root {
    --status-bar-height: 47px;
    --home-bar-height: 34px;
  }
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

.phone-frame {
  width: 390px;
  height: clamp(568px, 100% - 48px, 844px);
  margin: auto;
  border: 10px solid #000;
  border-radius: 44px;
  outline: 2px solid #3d3288;
}

.phone-screen {
  overflow: hidden;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
.phone-screen > [style*='safe-area-inset'] {
  padding: var(--status-bar-height) 0 var(--home-bar-height) !important;
}

/* The clock and the home indicator show where content would collide with the system bars. */
.phone-screen::before,
.phone-screen::after {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.phone-screen::before {
  content: '9:41';
  top: 0;
  left: 32px;
  color: #fff;
  font: 14px / var(--status-bar-height) SpaceGrotesk-Bold;
}

.phone-screen::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--home-bar-height));
  border-radius: 3px;
  background: #fff;
}
