import { AppError } from '../../types/failure';
import { describeError } from './describeError';

const OWN_FRAME = '    at openCard (address at index.android.bundle:1:4821)';
const FRAME_LIKE_TEXT = 'Invoice\n    at account (secret:1234:5678)';

const buildError = ({
  name = 'Error',
  message = 'Failed',
  frames = [OWN_FRAME],
}) =>
  Object.assign(new Error(message), {
    name,
    stack: [[name, message].filter(Boolean).join(': '), ...frames].join('\n'),
  });

describe('the error class', () => {
  it.each([
    [new TypeError('x'), 'TypeError'],
    [new AppError('storage', 'x'), 'AppError'],
    [buildError({ name: 'YourInvoiceError' }), 'OtherError'],
  ])('of %p is %s', (error, expectedClass) => {
    expect(describeError(error).errorClass).toBe(expectedClass);
  });

  it.each(['Your invoice', null, undefined, { stack: OWN_FRAME }])(
    'of a thrown %p is NonError',
    value => {
      expect(describeError(value)).toEqual({
        errorClass: 'NonError',
        frames: [],
      });
    },
  );
});

describe('the frames', () => {
  it('are the bundle positions of a Hermes stack', () => {
    const error = buildError({
      frames: [
        OWN_FRAME,
        '    at forEach (native)',
        '    at tryCallOne (address at InternalBytecode.js:1:1180)',
        '    ... skipping 12 frames',
        '    at anonymous (address at /Sweepcade.app/main.jsbundle:1:977)',
      ],
    });

    expect(describeError(error).frames).toEqual([
      { line: 1, column: 4821 },
      { line: 1, column: 977 },
    ]);
  });

  it.each([
    ['message', { message: FRAME_LIKE_TEXT }],
    ['name', { name: FRAME_LIKE_TEXT, message: '' }],
  ])('exclude a line of the %s that looks like a frame', (_field, fields) => {
    expect(describeError(buildError(fields)).frames).toEqual([
      { line: 1, column: 4821 },
    ]);
  });

  it('are empty when the stack holds an earlier message', () => {
    const error = buildError({ message: FRAME_LIKE_TEXT });
    error.message = 'Replaced';

    expect(describeError(error).frames).toEqual([]);
  });

  it('are empty without a stack', () => {
    const error = Object.assign(new Error('x'), { stack: undefined });

    expect(describeError(error).frames).toEqual([]);
  });

  it('stop at the number that the server accepts', () => {
    const error = buildError({ frames: Array(100).fill(OWN_FRAME) });

    expect(describeError(error).frames).toHaveLength(30);
  });
});
