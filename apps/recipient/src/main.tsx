import './no-eval';
import { pathOfLink, readDeliveryLink } from '@sealpost/client/recipient';
import { shieldFromDoubleTaps } from '@sealpost/client/taps';
import { render, type FunctionComponent } from 'preact';
import { DeliveryPage } from './delivery/DeliveryPage';
import { Loaded } from './parts/layout';

/** A delivery's page comes with the first script. Each of the others is fetched by those who need it. */
const fetched =
  (load: () => Promise<FunctionComponent>): FunctionComponent =>
  () => <Loaded load={async () => ({ Page: await load() })}>{({ Page }) => <Page />}</Loaded>;

const ReportPage = fetched(async () => (await import('./verifier/ReportPage')).ReportPage);

const PAGES: Record<string, FunctionComponent> = {
  r: DeliveryPage,
  v: fetched(async () => (await import('./trusted/TrustedPage')).TrustedPage),
  alive: fetched(async () => (await import('./verifier/AlivePage')).AlivePage),
  hold: fetched(async () => (await import('./events/OwnerPages')).HoldPage),
  here: fetched(async () => (await import('./events/OwnerPages')).CheckInPage),
  about: fetched(async () => (await import('./AboutPage')).AboutPage),
  stop: fetched(async () => (await import('./StopPage')).StopPage),
};

// A secret that a gateway moved out of the fragment is put back, so that a reload doesn't send it to the server again.
const link = readDeliveryLink(location.href);
if (link) history.replaceState(null, '', pathOfLink(link));

// Pasting the whole link over a cut one changes only the fragment, which loads nothing by itself.
addEventListener('hashchange', () => location.reload());

shieldFromDoubleTaps();

const Page = PAGES[location.pathname.split('/')[1] ?? ''] ?? ReportPage;
const main = document.querySelector('main');
if (main) render(<Page />, main);
