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

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* The field's pill shows the focus. */
input,
textarea,
select {
  outline: none;
}

select {
  min-width: 0;
  margin: 0 10px !important;
  border: none;
  background: transparent;
  font: 16px Inter-Regular !important;
}

option {
  color: black;
}
