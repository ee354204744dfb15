import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  colors: string[];
  direction: 'vertical' | 'horizontal';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fills its parent with a sanitized document. Scripts and navigation are off. */
export interface MailBodyViewProps {
  html: string;
  accessibilityLabel: string;
  onLinkPress: (url: string) => void;
}

/** Fills its parent with an incognito web page. */
export interface BrowserViewProps {
  url: string;
  /** Receives the address of each page that finishes loading. */
  onLoad: (url: string) => void;
  onError: () => void;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** A control that shows `value` and opens the system time picker on a tap. */
export interface TimePickerProps {
  value: TimeOfDay;
  /** `value` as the user reads it. */
  label: string;
  accessibilityLabel: string;
  onChange: (value: TimeOfDay) => void;
}

export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
  MailBodyView: ComponentType<MailBodyViewProps>;
  BrowserView: ComponentType<BrowserViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
