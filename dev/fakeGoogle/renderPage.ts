import { html, raw } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; padding: 16px; background: #f0f3f9; color: #1d2025;
    font: 15px/1.4 system-ui, -apple-system, Roboto, sans-serif; }
  main { max-width: 440px; margin: 0 auto; padding: 24px 20px;
    background: #fff; border-radius: 24px; overflow-wrap: anywhere; }
  h1 { margin: 8px 0 4px; font-size: 24px; font-weight: 500; }
  p { margin: 0; color: #4d535c; }
  small { display: block; color: #4d535c; font-size: 13px; }
  .overline { color: #0b57d0; font-size: 12px; font-weight: 700;
    letter-spacing: 0.08em; text-transform: uppercase; }
  fieldset { min-width: 0; margin: 16px 0 0; padding: 0; border: 0; }
  legend { padding: 0 0 4px; font-weight: 600; }
  label { display: flex; align-items: center; gap: 12px; min-height: 44px;
    padding: 6px 10px; border-radius: 14px; cursor: pointer; }
  label:hover { background: #f4f6fb; }
  label:has([type='radio']:checked) { background: #e4edfd; }
  label > div { flex: 1; }
  input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: #0b57d0; }
  .avatar { flex: none; width: 36px; border-radius: 50%; color: #fff;
    font-weight: 600; line-height: 36px; text-align: center; }
  .buttons { display: flex; flex-direction: row-reverse; gap: 12px; margin-top: 20px; }
  button { flex: 1; min-height: 44px; border: 1px solid #747a85; border-radius: 22px;
    background: #fff; color: #0b57d0; font: inherit; font-weight: 600; cursor: pointer; }
  button.primary { border-color: #0b57d0; background: #0b57d0; color: #fff; }
  button:active { filter: brightness(0.9); }
`;

export const renderPage = (title: string, content: Markup): string =>
  String(
    html`<!DOCTYPE html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <link rel="icon" href="data:," />
          <title>${title}</title>
          ${raw(`<style>${STYLES}</style>`)}
        </head>
        <body>
          <main>${content}</main>
        </body>
      </html>`,
  );
