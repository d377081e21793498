/** The phone without the app, on which a browser test sets the state for the first start. */
import { BrowserPhone } from './BrowserPhone';

window.phone = new BrowserPhone();
window.phone.createBilling();
