/* An opened delivery. A keepsake's page carries this file too. */
:root {
  --serif: Charter, 'Iowan Old Style', Georgia, 'Noto Serif', serif;
}

.reading {
  display: flex;
  flex-direction: column;
  gap: 40px;
}

.cover {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding-top: 8px;
  font-family: var(--serif);
  text-align: center;
}

.envelope {
  display: grid;
  gap: 16px;
  padding-block: 24px;
  text-align: center;
}

.envelope::before {
  justify-self: center;
  width: 4.5rem;
  height: 3.25rem;
  background: var(--primaryInk);
  content: '';
  mask: url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 52" fill="none" stroke="black" stroke-width="1.6" stroke-linejoin="round"><rect x="1" y="1" width="70" height="50" rx="4"/><path d="M2 3l28 22M70 3L42 25"/><circle cx="36" cy="29" r="6.5" fill="black"/></svg>');
}

.colophon {
  display: grid;
  gap: 8px;
  font-size: 1rem;
  text-align: center;
}

.cover h1 {
  font-weight: 400;
}

.from {
  color: var(--neutralInk);
  font-size: 1.3125rem;
  font-style: italic;
}

.note,
.writing {
  white-space: pre-wrap;
  /* Each paragraph takes its own direction. */
  unicode-bidi: plaintext;
}

.note {
  align-self: center;
  max-width: 34rem;
  margin-top: 8px;
  text-align: start;
}

.letter {
  margin-top: -12px;
  padding: 24px 8px 0;
  border-top: 1px solid var(--border);
}

.letter > :is(h2, p),
.part > h2,
.keeping h2,
figcaption,
.recording h3,
.lightbox header {
  font-family: var(--serif);
}

.dateline {
  margin-bottom: 16px;
  color: var(--neutralInk);
  font-size: 1.0625rem;
  font-style: italic;
}

.letter h2 {
  font-size: 1.375rem;
}

.writing {
  margin-top: 16px;
  font-size: 1.25rem;
  line-height: 1.6;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 0 4px;
}

.actions > .quiet {
  padding-inline: 12px;
  font-size: 1.0625rem;
}

.actions > :is(.notice, .waiting) {
  width: 100%;
  margin-block: 8px;
}

.letter .actions {
  margin-top: 12px;
}

.part > h2 {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-bottom: 20px;
  font-size: 1.3125rem;
  font-style: italic;
  font-weight: 400;
}

.part > h2::before,
.part > h2::after {
  flex: 1;
  border-top: 1px solid var(--border);
  content: '';
}

.reading h3 {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.3;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}

/* The first photo is shown whole where that fills the rows. */
.gallery > :first-child:nth-last-child(odd):nth-last-child(-n + 7) {
  --shape: auto;
  --fit: contain;
  grid-column: 1 / -1;
}

.frame,
.poster,
.voice {
  display: grid;
  place-items: center;
  width: 100%;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 8px;
  background: var(--surface);
  color: var(--neutralInk);
  font: inherit;
  cursor: pointer;
}

:is(.frame, .poster, .voice, .round):active {
  opacity: 0.7;
}

.frame {
  aspect-ratio: var(--shape, 1);
  min-height: 8rem;
}

.frame img {
  width: 100%;
  max-height: 80vh;
  aspect-ratio: var(--shape, 1);
  object-fit: var(--fit, cover);
}

figcaption {
  margin-block: 6px 4px;
  color: var(--neutralInk);
  font-size: 1rem;
  font-style: italic;
  line-height: 1.3;
  text-align: center;
}

.poster {
  aspect-ratio: 16 / 9;
}

.poster > * {
  grid-area: 1 / 1;
}

.poster img {
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: cover;
}

.voice {
  display: flex;
  gap: 16px;
  padding: 12px 16px;
  color: var(--text);
  font-weight: 600;
}

.play,
.round {
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border: 0;
  border-radius: 50%;
}

.play {
  padding-left: 3px;
  background: var(--primaryFill);
  color: var(--onFill);
}

.play .icon {
  fill: currentColor;
}

.poster .play {
  width: 4rem;
  height: 4rem;
}

.recording h3 {
  flex: 1 1 8rem;
  padding-block: 12px;
  font-size: 1.1875rem;
  font-weight: 400;
}

.recording h3 a {
  color: inherit;
  text-decoration-color: var(--outline);
}

.reading :is(video, audio, iframe) {
  display: block;
  width: 100%;
  max-height: 80vh;
  border: 0;
  border-radius: 8px;
}

.reading :is(video, audio)[hidden] {
  display: none;
}

.reading iframe {
  height: 70vh;
}

.enclosure {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
}

.enclosure > * {
  flex: 1 1 100%;
}

.enclosure > .actions {
  flex: 1 1 auto;
}

.enclosure > .file {
  display: flex;
  flex: 99 1 14rem;
  align-items: center;
  gap: 12px;
}

.reading article {
  /* A long package draws only what is near the screen. */
  content-visibility: auto;
  contain-intrinsic-size: auto 12rem;
}

/* That clips, so a ring around what touches the edge goes inside it. */
.reading article :focus-visible {
  outline-offset: -3px;
}

.lightbox {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--background);
  color: inherit;
}

.lightbox[open] {
  display: flex;
  flex-direction: column;
}

html:has(.lightbox[open]) {
  overflow: hidden;
}

.lightbox > :is(header, footer),
.paging {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.lightbox > :is(header, footer) {
  padding: 12px 16px;
}

.lightbox > footer {
  flex-wrap: wrap;
}

.lightbox .actions {
  justify-content: start;
}

.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 0;
}

.stage > img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.stage > .stack {
  width: min(100%, 28rem);
  padding: 16px;
}

.round {
  background: var(--neutralSoft);
  color: var(--text);
  cursor: pointer;
}

@media screen and (min-width: 840px) {
  .reading {
    gap: 48px;
  }

  .letter {
    padding: 56px 64px 32px;
    border: 1px solid var(--border);
    border-radius: 12px;
  }

  .letter .writing {
    font-size: 1.3125rem;
  }

  .gallery:has(> :nth-child(9)) {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
}

@page {
  margin: 22mm 24mm;
}

@media print {
  .masthead,
  .button,
  .keeping,
  .on-screen,
  .progress,
  .notice,
  .poster,
  .voice,
  .reading :is(video, audio, iframe),
  .reading:has(> .printing) > :not(.printing, .cover),
  .reading:has(> .printing) .note {
    display: none;
  }

  main {
    width: auto;
    padding: 0;
  }

  .reading {
    display: block;
  }

  .reading > * + * {
    margin-top: 24pt;
  }

  .reading article {
    content-visibility: visible;
  }

  .letter {
    padding: 24pt 0 0;
  }

  .letter + .letter:not(.printing) {
    margin-top: 0;
    padding: 0;
    border: 0;
    break-before: page;
  }

  .writing {
    font-size: 13pt;
    orphans: 3;
    widows: 3;
  }

  .reading h2,
  .dateline {
    break-after: avoid;
  }

  figure,
  .enclosure {
    break-inside: avoid;
  }
}
