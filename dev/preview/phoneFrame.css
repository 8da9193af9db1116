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
