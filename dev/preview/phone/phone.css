@font-face {
  font-family: Literata-Regular;
  src: url('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf');
}

@font-face {
  font-family: Literata-SemiBold;
  src: url('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf');
}

@font-face {
  font-family: Literata-Bold;
  src: url('@expo-google-fonts/literata/700Bold/Literata_700Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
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

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

/* A phone marks the focused field with its caret only. */
input,
textarea {
  outline: none;
}
