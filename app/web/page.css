@font-face {
  font-family: Roboto;
  font-weight: 300;
  src: url('@expo-google-fonts/roboto/300Light/Roboto_300Light.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');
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
}

/* A phone's multi-line input grows with its text. */
textarea {
  field-sizing: content;
}
