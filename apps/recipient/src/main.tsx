import './no-eval';
import { pathOfLink, readDeliveryLink } from '@sealpost/client/recipient';
import { shieldFromDoubleTaps } from '@sealpost/client/taps';
import { render, type FunctionComponent } from 'preact';
import { DeliveryPage } from './delivery/DeliveryPage';
import { StopPage } from './StopPage';
import { AlivePage } from './verifier/AlivePage';
import { ReportPage } from './verifier/ReportPage';
import { TrustedPage } from './trusted/TrustedPage';
import { CheckInPage, HoldPage } from './events/OwnerPages';

const PAGES: Record<string, FunctionComponent> = {
  r: DeliveryPage,
  v: TrustedPage,
  alive: AlivePage,
  hold: HoldPage,
  here: CheckInPage,
  stop: StopPage,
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
