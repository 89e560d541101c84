@font-face {
  font-family: Geist-Regular;
  src: url('../../mobile/assets/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: Geist-Medium;
  src: url('../../mobile/assets/fonts/Geist-Medium.ttf');
}
@font-face {
  font-family: Geist-SemiBold;
  src: url('../../mobile/assets/fonts/Geist-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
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

/* A translucent scrollbar stays dim in red-light mode, whatever the system's colour scheme. */
* {
  scrollbar-width: thin;
  scrollbar-color: #80808066 transparent;
}
