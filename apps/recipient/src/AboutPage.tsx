import { operatorOf } from '@sealpost/client/roles';
import { Loaded, Screen } from './parts/layout';

const Operator = () => (
  <Loaded load={() => operatorOf(location.origin)}>
    {(operator) =>
      operator ? (
        <p>
          This one, at <strong>{location.host}</strong>, is run by{' '}
          <strong>
            <bdi>{operator.name}</bdi>
          </strong>
          . You can write to them at <a href={`mailto:${operator.email}`}>{operator.email}</a>.
        </p>
      ) : (
        <p>
          Whoever runs this one, at <strong>{location.host}</strong>, has not given a name. Ask the sender, or
          someone close to them, whether they used it.
        </p>
      )
    }
  </Loaded>
);

/** For someone who has had an email out of the blue, and wants to know whether to believe it. */
export const AboutPage = () => (
  <Screen icon="letter" title="What is Sealpost?">
    <p>
      People use Sealpost to write now for a day still to come: a birthday, a wedding, or years from now.
      Their letters, photos and recordings are sealed on their own phone or computer, and kept until that day.
      Then we send an email with a link.
    </p>
    <section class="card stack">
      <h2>Who runs this server</h2>
      <p>Sealpost is software, and anyone can run a server with it.</p>
      <Operator />
    </section>
    <h2>Is my email real?</h2>
    <ul class="points">
      <li>It names someone you know, and often begins with a line in their own words.</li>
      <li>
        Its link leads to <strong>{location.host}</strong>. If they gave you or your family an “expect this”
        card, the same address is printed on it.
      </li>
      <li>
        It never asks for money, a password or a download. If one does, it is not from Sealpost, whatever name
        it bears.
      </li>
    </ul>
    <h2>What happens when I open it?</h2>
    <ul class="points">
      <li>The page emails you a 6-digit code, so that a forwarded link is of no use to anyone else.</li>
      <li>If the sender gave you a key card, the page asks for its 12 words.</li>
      <li>You read, look and listen in your browser, and can save it all to keep.</li>
    </ul>
    <p class="muted">
      The sender can see that it was opened. There is no hurry: a link that has run out offers you a new one.
    </p>
  </Screen>
);
