import { Text, View } from 'react-native';
import type { NativeViews } from '../src/types/nativeViews';

/**
 * Each view keeps its props on the host element, so that a test can read them
 * (`props.html`) and fire their events (`fireEvent(view, 'linkPress', url)`).
 */
export const FAKE_VIEWS: NativeViews = {
  Gradient: ({ style, children }) => <View style={style}>{children}</View>,
  MailBodyView: props => <View testID="mail-body-view" {...props} />,
  BrowserView: props => <View testID="browser-view" {...props} />,
  TimePicker: props => (
    <View testID="time-picker" {...props}>
      <Text>{props.label}</Text>
    </View>
  ),
};
