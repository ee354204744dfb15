@font-face {
  font-family: PressStart2P-Regular;
  src: url('../../src/assets/fonts/PressStart2P-Regular.ttf');
}

@font-face {
  font-family: SpaceGrotesk-Regular;
  src: url('../../src/assets/fonts/SpaceGrotesk-Regular.ttf');
}

@font-face {
  font-family: SpaceGrotesk-Bold;
  src: url('../../src/assets/fonts/SpaceGrotesk-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
