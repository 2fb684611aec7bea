import type { Ref } from 'preact';

export interface HeadingProps {
  title: string;
  /** The sender, as the reader knows them. */
  from: string;
  note: string;
  heading?: Ref<HTMLHeadingElement>;
}

export const Heading = ({ title, from, note, heading }: HeadingProps) => (
  <header class="cover">
    <h1 ref={heading} tabIndex={-1}>
      <bdi>{title}</bdi>
    </h1>
    <p class="from">
      From <bdi>{from}</bdi>
    </p>
    {note && (
      <p class="note" dir="auto">
        {note}
      </p>
    )}
  </header>
);
