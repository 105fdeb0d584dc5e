@font-face {
  font-family: CommitMono-Regular;
  src: url('../../android/app/src/main/assets/fonts/CommitMono-Regular.otf');
}

@font-face {
  font-family: CommitMono-SemiBold;
  src: url('../../android/app/src/main/assets/fonts/CommitMono-SemiBold.otf');
}

@font-face {
  font-family: DepartureMono-Regular;
  src: url('../../android/app/src/main/assets/fonts/DepartureMono-Regular.otf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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

/* Android draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}
