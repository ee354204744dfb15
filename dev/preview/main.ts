const MAX_PHONE_WIDTH = 600;

/** A frame gives the app a phone-sized window of its own to measure. */
const showPhoneFrame = (root: HTMLElement): void => {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Sweepcade';
  frame.src = window.location.href;
  root.append(frame);
  // The frame consumes the query; a reload must not apply it again.
  window.history.replaceState(null, '', window.location.pathname);
};

const root = document.getElementById('root')!;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  showPhoneFrame(root);
} else {
  document.body.classList.add('phone-screen');
  const { startApp } = await import('./startApp');
  await startApp(root);
}

export {};
