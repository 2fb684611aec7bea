@import '../styles/page.css';
@import '../styles/controls.css';
@import '../styles/contents.css';

.copy-notices:not(:empty) {
  margin-bottom: 24px;
}
