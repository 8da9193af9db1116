/* Shows the app at phone size in a larger window. The transform also confines modals. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #1b2630;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh);
    border-radius: 24px;
    clip-path: border-box;
    transform: translateZ(0);
  }
}

/* Phones draw no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  background-color: light-dark(#fff, #000) !important;
}

/* The track of a switch encloses its thumb, as on iOS. */
div:has(> input[role='switch']) > div:first-child {
  inset: -3px;
  width: auto;
  height: auto;
  border-radius: 13px !important;
}

/* A phone's alerts follow the app's color scheme. */
html[style*='dark'] [data-testid='dialog'] {
  filter: invert(0.88) hue-rotate(180deg);
}

/* On a phone, SVG text has the system font. */
svg text {
  font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
}
