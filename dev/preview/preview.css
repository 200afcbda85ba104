@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font-family: Inter-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}
/* A phone draws no permanent scroll bars. */
* {
  scrollbar-width: none;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 64px;
  min-height: 0;
  background: #e9eceb;
  color: #14201f;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 0;
  border-radius: 42px;
  outline: 10px solid #14201f;
  background: #fff;
}
.workbench aside {
  width: clamp(360px, 40vw, 500px);
  max-height: calc(100vh - 40px);
  overflow-y: auto;
  font-size: 14px;
  line-height: 20px;
}
.workbench h2 {
  margin: 24px 0 8px;
  color: #5c6867;
  font: 11px/16px Inter-SemiBold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.workbench ul {
  margin: 0;
  padding-left: 18px;
}
.workbench li {
  margin-bottom: 4px;
}
.workbench a {
  display: inline-block;
  margin-right: 16px;
  color: #00706a;
  font-family: Inter-SemiBold;
}
.workbench button {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  padding: 12px 14px;
  border: 1px solid #c9d1d0;
  border-radius: 12px;
  background: #fff;
  color: #5c6867;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.workbench button:hover {
  border-color: #00706a;
}
.workbench button strong {
  display: block;
  color: #14201f;
  font: 16px/22px Inter-SemiBold;
}

/* Black on a light screen and white on a dark one. */
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  mask: url('./statusBar.svg') center / contain no-repeat;
  backdrop-filter: grayscale(1) brightness(0.8) invert(1) contrast(10);
  pointer-events: none;
}
