// Open.html, which every copy holds. It is opened from a disk, and can make no request.
import '../no-eval';
import { render } from 'preact';
import { CopyPage } from './CopyPage';

const main = document.querySelector('main');
if (main) render(<CopyPage />, main);
