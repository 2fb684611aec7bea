@import '@fontsource-variable/inter/wght.css';
@import './page.css';
@import './controls.css';
@import './contents.css';
