@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
@font-face {
  font-family: Pretendard-Regular;
  src: url('../assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../assets/fonts/Pretendard-Bold.otf');
}

html {
  height: 100%;
  background: #dfe2e6;
}

/* The transform keeps fixed-position sheets inside the phone-width column. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translate(0);
  word-break: keep-all;
}

#root {
  display: flex;
  height: 100%;
}

/* On a phone, a multiline field grows with its text and the app draws the focus border. */
textarea {
  field-sizing: content;
}
textarea,
input[inputmode] {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}
