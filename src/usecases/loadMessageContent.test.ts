import type { PartSpec } from '../../dev/fakeGoogle/mailbox/types';
import { createTestRuntime } from '../../test/createTestRuntime';
import type { TestRuntimeOptions } from '../../test/TestRuntime';
import { selectActiveAccountId } from '../store/selectors/accountSelectors';
import { loadMessageContent, MAX_BODY_BYTES } from './loadMessageContent';

const buildHtml = (content: string) => ({ mimeType: 'text/html', content });
const buildText = (content: string) => ({ mimeType: 'text/plain', content });
const buildMultipart = (subtype: string, ...parts: PartSpec[]) => ({
  mimeType: `multipart/${subtype}`,
  parts,
});

const LOGO_TAG = '<img src="cid:logo%40shop">';
const LOGO_PART: PartSpec = {
  mimeType: 'image/png',
  filename: 'logo.png',
  content: Uint8Array.of(0xfb, 0xff),
  headers: { 'Content-Id': '<logo@shop>' },
};

const loadMessage = async (body: PartSpec, options?: TestRuntimeOptions) => {
  const app = await createTestRuntime({
    messages: [{ id: 'a1', from: 'news@shop.example', body }],
    ...options,
  });
  const accountId = selectActiveAccountId(app.store.getState())!;
  const content = await app.advanceUntilSettled(
    app.store.dispatch(loadMessageContent(accountId, 'a1')),
  );
  const markup = content.body.kind === 'html' && content.body.html.markup;
  return { ...content, markup, app };
};

describe('body', () => {
  test('prefers the HTML part of a nested multipart', async () => {
    const { markup } = await loadMessage(
      buildMultipart(
        'mixed',
        buildMultipart(
          'alternative',
          buildText('Plain'),
          buildMultipart('related', buildHtml('<b>Rich</b>')),
        ),
      ),
    );

    expect(markup).toBe('<b>Rich</b>');
  });

  test.each(['', '<html><body>&nbsp;</body></html>'])(
    'uses the text part when the HTML part is %p',
    async html => {
      const { markup } = await loadMessage(
        buildMultipart('alternative', buildText('Plain'), buildHtml(html)),
      );

      expect(markup).toContain('Plain');
    },
  );

  test('joins the text around an attachment', async () => {
    const { markup } = await loadMessage(
      buildMultipart(
        'mixed',
        buildHtml('Before '),
        { ...buildHtml('Attached'), filename: 'page.html' },
        buildHtml('after'),
      ),
    );

    expect(markup).toBe('Before after');
  });

  test('loads a body that Gmail serves by attachment id', async () => {
    const { markup } = await loadMessage({
      ...buildHtml('お知らせ'),
      hasAttachmentId: true,
    });

    expect(markup).toBe('お知らせ');
  });

  test('decodes a body in its declared charset', async () => {
    const { markup } = await loadMessage({
      mimeType: 'text/html',
      charset: 'ISO-8859-1',
      content: Buffer.from('Café', 'latin1'),
    });

    expect(markup).toBe('Café');
  });

  test('is empty when it holds only whitespace', async () => {
    const { body } = await loadMessage(buildText(' \r\n'));

    expect(body.kind).toBe('empty');
  });

  test('is not downloaded when it exceeds the limit', async () => {
    const { app, body } = await loadMessage({
      mimeType: 'text/html',
      sizeBytes: MAX_BODY_BYTES + 1,
      hasAttachmentId: true,
    });

    expect(body.kind).toBe('tooLarge');
    expect(app.google.getRequests('attachments.get')).toEqual([]);
  });
});

describe('inline image', () => {
  const bodyWithLogo = buildMultipart(
    'related',
    buildHtml(LOGO_TAG),
    LOGO_PART,
  );

  test('is embedded instead of listed', async () => {
    const { markup, attachments } = await loadMessage(bodyWithLogo);

    expect(markup).toBe('<img src="data:image/png;base64,+/8=">');
    expect(attachments).toEqual([]);
  });

  test('is listed when the body does not refer to it', async () => {
    const { attachments } = await loadMessage(
      buildMultipart('related', buildHtml('Hi'), LOGO_PART),
    );

    expect(attachments).toMatchObject([{ filename: 'logo.png' }]);
  });

  test('is listed when it fails to load', async () => {
    const { attachments } = await loadMessage(bodyWithLogo, {
      beforeLaunch: ({ google }) => {
        google.faults.add({ kind: 'forbidden', method: 'attachments.get' });
      },
    });

    expect(attachments).toMatchObject([{ filename: 'logo.png' }]);
  });

  test('is not embedded when its copies would exceed the limit', async () => {
    const { markup } = await loadMessage(
      buildMultipart('related', buildHtml(LOGO_TAG.repeat(1000)), {
        ...LOGO_PART,
        content: new Uint8Array(10_000),
      }),
    );

    expect(markup).not.toContain('data:');
  });
});
