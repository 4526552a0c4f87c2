import type { FakeNotification, FakeNotifier } from '../fake-notifier';
import { createElement } from './create-element';

const DATABASE_LINKS = {
  'Your records': '/',
  'Sample records': '/?sample=demo',
  '10,000 records': '/?recordCount=10000',
};

/** Loads the page again in an iframe, so that modals and window dimensions are phone-sized too. */
export function showPhoneFrame(): void {
  const frame = createElement('iframe', { src: location.href, title: 'Daystrand' });
  const links = Object.entries(DATABASE_LINKS).map(([name, href]) =>
    createElement('a', { href }, name),
  );
  document.body.append(
    createElement('main', { className: 'backdrop' }, frame, createElement('nav', {}, ...links)),
  );
}

/** Shows the phone while the app is closed. Returns a function that hides it. */
export function showHomeScreen(onLaunch: () => void): () => void {
  const launcher = createElement(
    'button',
    { className: 'launcher', onclick: onLaunch },
    'Open Daystrand',
  );
  const homeScreen = createElement('main', { className: 'backdrop' }, launcher);
  document.body.append(homeScreen);
  return () => homeScreen.remove();
}

export function showNotificationBanners(notifier: FakeNotifier, onTap: (id: string) => void): void {
  const list = createElement('section', { className: 'notifications', ariaLabel: 'Notifications' });
  document.body.append(list);

  function createBanner({ id, title, body }: FakeNotification): HTMLElement {
    const heading = createElement('strong', {}, title);
    const dismiss = { ariaLabel: 'Dismiss notification', onclick: () => notifier.dismiss(id) };
    return createElement(
      'div',
      {},
      createElement('button', { onclick: () => onTap(id) }, heading, body),
      createElement('button', dismiss, '×'),
    );
  }

  function renderBanners(): void {
    list.replaceChildren(...[...notifier.delivered.values()].map(createBanner));
  }

  notifier.changes.addListener(renderBanners);
  renderBanners();
}
