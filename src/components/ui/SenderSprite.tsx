import { memo, type ReactElement } from 'react';
import sprites from '../../assets/sprites.json';
import { colors } from '../../theme/tokens';
import { Sprite } from './Sprite';

const HASH_MULTIPLIER = 48271;
const HASH_MODULUS = 2 ** 31 - 1;

const hashText = (text: string): number =>
  [...text].reduce(
    (hash, character) =>
      ((hash + character.charCodeAt(0)) * HASH_MULTIPLIER) % HASH_MODULUS,
    0,
  );

/** `leftHalf` includes the centre column, which is not repeated. */
const mirrorRow = (leftHalf: string): string =>
  leftHalf + [...leftHalf].reverse().slice(1).join('');

interface SenderSpriteProps {
  /** The sender's address, or its name when it has no address. */
  address: string;
  /** The sprite is 11 by 10 pixels. */
  scale: number;
}

export const SenderSprite = memo(
  ({ address, scale }: SenderSpriteProps): ReactElement => {
    const selectVariant = <Variant,>(
      salt: string,
      variants: Variant[],
    ): Variant =>
      variants[hashText(salt + address) % variants.length] as Variant;
    const rows = [
      ...selectVariant('head', sprites.sender.heads),
      ...selectVariant('face', sprites.sender.faces),
      ...selectVariant('base', sprites.sender.bases),
    ].map(mirrorRow);
    const palette = {
      X: selectVariant('color', sprites.sender.colors),
      W: colors.text,
      E: colors.background,
    };
    return <Sprite rows={rows} palette={palette} scale={scale} />;
  },
);
