import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { BodyText, LINE_HEIGHTS } from '../ui/BodyText';
import type { CardLayout } from './cardLayout';

interface SnippetProps {
  text: string;
  layout: CardLayout;
}

/** Fills the card's free height with as many whole lines of `text` as fit. */
export const Snippet = ({ text, layout }: SnippetProps): ReactElement => {
  const [height, setHeight] = useState(layout.height);
  const size = layout.isShort ? 13 : 16;
  const lineCount = Math.floor(
    height / (LINE_HEIGHTS[size] * layout.fontScale),
  );
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      {lineCount > 0 && (
        <BodyText
          size={size}
          color={colors.textMediumEmphasis}
          numberOfLines={lineCount}
        >
          {text}
        </BodyText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
