.letter {
  padding: 24px 20px 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.letter h2,
.writing {
  font-family: Charter, 'Iowan Old Style', Georgia, 'Noto Serif', serif;
}

.letter h2 {
  font-size: 1.5rem;
}

.writing {
  font-size: 1.3125rem;
  line-height: 1.6;
  white-space: pre-wrap;
  /* Each paragraph takes its own direction. */
  unicode-bidi: plaintext;
}

.file {
  display: flex;
  align-items: center;
  gap: 12px;
}

.keeping .muted {
  margin-top: -8px;
  text-align: center;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.actions > .button {
  flex: 1 1 7rem;
}

.actions > .notice {
  width: 100%;
}

article {
  /* A long package draws only what is near the screen. */
  content-visibility: auto;
  contain-intrinsic-size: auto 24rem;
}

div.picture {
  display: flex;
  align-items: center;
  aspect-ratio: 4 / 3;
  padding: 16px;
  border-radius: 8px;
  background: var(--neutralSoft);
}

article :is(img, video, audio, iframe) {
  display: block;
  max-width: 100%;
  max-height: 80vh;
  margin-inline: auto;
  border: 0;
  border-radius: 8px;
}

article :is(video, audio, iframe) {
  width: 100%;
}

article iframe {
  height: 70vh;
}

@media (min-width: 840px) {
  .letter {
    padding: 40px 48px 32px;
  }

  .actions > .button {
    flex: 0 1 10rem;
  }
}

@media print {
  .masthead,
  .tile,
  .button,
  .actions,
  .keeping,
  .progress,
  article :is(video, audio, iframe),
  .screen:has(> .printing) > article:not(.printing) {
    display: none;
  }

  .screen,
  article.stack {
    display: block;
  }

  article.stack {
    margin-top: 32px;
    padding: 0;
    border: 0;
    content-visibility: visible;
  }

  .card {
    break-inside: avoid;
  }

  .writing {
    margin-top: 16px;
    font-size: 14pt;
  }
}
