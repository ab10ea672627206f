/* A phone draws neither scroll bars that take up width nor a focus ring inside a field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` on a switch that is on, and draws its own teal. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: #fff !important;
}
