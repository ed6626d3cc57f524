@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw no focus ring or scroll bar, and grow a multiline input. */
* {
  scrollbar-width: none;
}

input[dir],
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* Simulated text size. Icons and tab labels do not scale on a phone. */
[dir='auto']:not([style*='MaterialDesignIcons'], a[role='tab'] *) {
  zoom: var(--font-scale, 1);
}

/* Display text, header titles and segments have a maxFontSizeMultiplier of 1.5. */
#root
  [dir='auto']:is(
    [style*='font-size: 28px'],
    [data-testid='header'] > *,
    [data-testid='segmented-control'] *
  ):not([style*='MaterialDesignIcons']) {
  zoom: min(var(--font-scale, 1), 1.5);
}

:is([data-testid='viewfinder'], [data-testid='header'] button)
  [dir='auto']:not([style*='MaterialDesignIcons']) {
  zoom: min(var(--font-scale, 1), 1.3);
}

/*
 * A covered screen keeps its size, as on a phone. With no height, a virtualised
 * list would mount every row.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-safe-area-context measures the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--top-inset, env(safe-area-inset-top)) !important;
  padding-bottom: var(--bottom-inset, env(safe-area-inset-bottom)) !important;
}

/* A status bar and a home indicator mark the simulated safe areas. */
html::before,
html::after {
  position: fixed;
  z-index: 10000;
  overflow: hidden;
  mix-blend-mode: difference;
  pointer-events: none;
}

html::before {
  content: '9:41';
  top: 0;
  left: 9%;
  height: var(--top-inset, 0);
  color: #fff;
  font: 700 14px / var(--top-inset, 0) Roboto, sans-serif;
}

html::after {
  content: '';
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: min(5px, var(--bottom-inset, 0px));
  border-radius: 3px;
  background: #fff;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-height: 0;
  padding: 16px;
  background: light-dark(#dadfe6, #08090b);
  color: light-dark(#14181f, #f3f5f8);
  color-scheme: light dark;
  font: 15px/1.4 Roboto, sans-serif;
}

.desktop iframe {
  flex: none;
  max-height: calc(100% - 20px);
  border: 10px solid light-dark(#14181f, #2b3038);
  border-radius: 46px;
}

.desktop aside {
  display: grid;
  gap: 12px;
  width: 250px;
}

.desktop h1,
.desktop p {
  margin: 0;
}

.desktop a {
  padding: 12px 16px;
  border-radius: 12px;
  background: light-dark(#fff, #1c1f25);
  color: light-dark(#1565d8, #74aeff);
  font-weight: 500;
  text-decoration: none;
}

.desktop small {
  display: block;
  color: light-dark(#5b6472, #a3abb8);
  font-weight: 400;
}

.desktop label {
  display: flex;
  align-items: center;
  gap: 8px;
}
